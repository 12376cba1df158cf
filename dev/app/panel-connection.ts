import type { FakePurchaseOutcome } from '../fakes';
import type { DeviceSimulator } from './device-simulator';

function createCommands(simulator: DeviceSimulator): Record<string, (value: never) => unknown> {
  return {
    reportState: () => undefined,
    isAirplaneModeOn: (isAirplaneModeOn: boolean) => simulator.store.setState({ isAirplaneModeOn }),
    isLocked: (isLocked: boolean) => simulator.setLocked(isLocked),
    purchaseOutcome: (purchaseOutcome: FakePurchaseOutcome) =>
      simulator.store.setState({ purchaseOutcome }),
    approvePendingPurchase: () => simulator.billing.approvePendingPurchase(),
    refundPurchase: () => simulator.refundPurchase(),
    advancePlayback: (seconds: string) => simulator.player.advancePlayback(Number(seconds) * 1_000),
    finishCurrentItem: () => simulator.player.finishCurrentItem(),
    pressRemoteNext: () => simulator.player.pressRemoteNext(),
    pressRemotePrevious: () => simulator.player.pressRemotePrevious(),
  };
}

/** Runs the development panel's commands, and answers each one with the simulator's state. */
export function connectToPanel(simulator: DeviceSimulator, socketUrl: string): void {
  const commands = createCommands(simulator);
  const socket = new WebSocket(socketUrl);

  function reportState(errorMessage: string | null): void {
    const { isAirplaneModeOn, purchaseOutcome } = simulator.store.getState();
    const state = { isAirplaneModeOn, purchaseOutcome, isLocked: simulator.isLocked };
    socket.send(JSON.stringify({ state, errorMessage }));
  }

  socket.addEventListener('open', () => reportState(null));
  socket.addEventListener('message', async ({ data }) => {
    const { command, value } = JSON.parse(data);
    const runCommand = commands[command];
    // The relay also delivers the replies of other phones.
    if (!runCommand) return;
    try {
      await runCommand(value as never);
      reportState(null);
    } catch (error) {
      reportState((error as Error).message);
    }
  });
}
