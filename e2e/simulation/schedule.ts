import { checkConvergence } from './convergence';
import * as environment from './environment-actions';
import { openActions, type ListenerActions } from './listener-actions';
import type { ListenerDevice } from './listener-device';
import { formatError } from './log-format';
import { executeQueue, openQueue } from './mac-actions';
import { Simulation } from './simulation';
import type { World } from './world';

type Action = (simulation: Simulation, device: ListenerDevice) => unknown;

const STEP_COUNT = 30;
/** The wait after an action is usually too short for its sync to finish. */
const MAX_WAIT_TIMES_MS = [0, 200, 1_000, 8_000];

function createAppAction(act: (actions: ListenerActions) => Promise<unknown>): Action {
  return async (simulation, device) => {
    const actions = await openActions(simulation, device);
    if (actions) await act(actions);
  };
}

const createSentence = createAppAction((actions) => actions.createSentence());
const revokeSentence = createAppAction((actions) => actions.revokeSentence());
const scanLibrary = createAppAction((actions) => actions.scanLibrary());

async function editAndScanLibrary(simulation: Simulation, device: ListenerDevice): Promise<void> {
  environment.editLibrary(simulation);
  if (simulation.world.random.getBoolean(0.4)) await scanLibrary(simulation, device);
}

/** Runs from a sentence to its deletion, often with a revocation before or during the execution. */
async function sendWarrantToMac(simulation: Simulation, device: ListenerDevice): Promise<void> {
  const { world, devices } = simulation;
  const { random, scheduler } = world;
  const revokeOnAnyDevice = async (): Promise<void> => {
    await revokeSentence(simulation, random.pickItem(devices));
    await scheduler.advance(random.getInteger(0, 1_000));
  };
  await createSentence(simulation, device);
  const actions = await openActions(simulation, device);
  const isSubmitted = await actions?.submitWarrant();
  if (!isSubmitted) return;
  await scheduler.advance(1_500);
  await openQueue(simulation);
  if (random.getBoolean(0.2)) environment.editLibrary(simulation);
  if (random.getBoolean(0.25)) await revokeOnAnyDevice();
  await executeQueue(simulation);
  await scheduler.advance(random.getInteger(0, 3_000));
  if (random.getBoolean(0.5)) await revokeOnAnyDevice();
}

const WEIGHTED_ACTIONS: [weight: number, Action][] = [
  [14, createAppAction((actions) => actions.play())],
  [4, createAppAction((actions) => actions.pause())],
  [12, createAppAction((actions) => actions.skipSongs(2))],
  [6, createAppAction((actions) => actions.skipSongs(12))],
  [4, createAppAction((actions) => actions.beginNextReign())],
  [16, createSentence],
  [10, revokeSentence],
  [10, createAppAction((actions) => actions.togglePardon())],
  [2, createAppAction((actions) => actions.submitWarrant())],
  [2, createAppAction((actions) => actions.resolveFailedChanges(0.5))],
  [2, scanLibrary],
  [6, createAppAction((actions) => actions.buyUnlock(0.3))],
  [10, sendWarrantToMac],
  [10, editAndScanLibrary],
  [12, environment.advanceTime],
  [2, environment.skipTime],
  [8, environment.lockScreen],
  [16, environment.toggleConnection],
  [8, environment.changeFaultRate],
  [8, environment.scheduleCrash],
  [2, environment.forceQuit],
  [2, environment.skewClock],
  [2, environment.expireSessions],
  [1, environment.refundPurchase],
  [2, environment.injectAppleFault],
];

/** Each schedule leaves some actions out, which makes long runs of the others more likely. */
function selectActions(world: World): Action[] {
  return WEIGHTED_ACTIONS.filter(() => world.random.getBoolean(0.75)).flatMap(([weight, action]) =>
    new Array<Action>(weight).fill(action),
  );
}

async function runSteps(simulation: Simulation): Promise<void> {
  const { world, mainPhone, devices } = simulation;
  const { random, scheduler } = world;
  if (random.getBoolean(0.2)) await environment.scheduleCrash(simulation, mainPhone);
  const firstActions = await openActions(simulation, mainPhone);
  if (random.getBoolean(0.9)) await firstActions?.buyUnlock(0);

  const actions = selectActions(world);
  let device = mainPhone;
  for (let step = 0; step < STEP_COUNT && world.violations.length === 0; step++) {
    if (random.getBoolean(0.4)) device = random.pickItem(devices);
    await random.pickItem(actions)(simulation, device);
    await scheduler.advance(random.getInteger(0, random.pickItem(MAX_WAIT_TIMES_MS)));
  }
}

/** Runs the schedule of `world`'s seed. The outcome is in `world.violations`. */
export async function runSchedule(world: World): Promise<void> {
  try {
    const simulation = new Simulation(world);
    await runSteps(simulation);
    if (world.violations.length === 0) await checkConvergence(simulation);
  } catch (error) {
    world.checkInvariant(false, `Exception: ${formatError(error)}`);
  }
}
