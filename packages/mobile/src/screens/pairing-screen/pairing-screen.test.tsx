import { AppError } from '@regnal/core';
import { FakeClock } from '@regnal/dev/fakes';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createFakeClient, TEST_NOW } from '../../testing/fake-client';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { PairingScreen } from '.';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const pairedAt = new Date(2027, 0, 9).toISOString();
const device = { id: 'device-1', name: 'Studio iMac', pairedAt, lastSeenAt: pairedAt };

describe('the code', () => {
  it('is spelled out for screen readers', async () => {
    await renderScreen(<PairingScreen />);

    expect(await screen.findByLabelText('Pairing code: K 7 W Q 4')).toBeOnTheScreen();
  });

  it('is copied', async () => {
    await renderScreen(<PairingScreen />);

    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('K7WQ4');
  });

  it("counts down from its lifetime, whatever the device's date", async () => {
    const clock = new FakeClock();
    clock.setTime(0);
    await renderScreen(<PairingScreen />, { services: { clock } });

    await act(() => clock.advance(1_000));

    expect(screen.getByText('Expires in 9:59')).toBeOnTheScreen();
  });

  it('is replaced when it expires', async () => {
    const clock = new FakeClock();
    const client = createFakeClient();
    client.account.createPairingCode.mockResolvedValueOnce({ code: 'AAAAA', expiresInSeconds: 1 });
    await renderScreen(<PairingScreen />, { client, services: { clock } });

    await act(() => clock.advance(1_000));

    expect(await screen.findByLabelText('Pairing code: K 7 W Q 4')).toBeOnTheScreen();
  });

  it('is requested again after a failure', async () => {
    const client = createFakeClient();
    client.account.createPairingCode.mockRejectedValueOnce(
      new AppError('network_unavailable', 'Timeout.'),
    );
    await renderScreen(<PairingScreen />, { client });

    await pressButton('Try again');

    expect(await screen.findByLabelText(/^Pairing code/)).toBeOnTheScreen();
  });

  it('is not requested for a locked account', async () => {
    const { client } = await renderScreen(<PairingScreen />, { account: { isUnlocked: false } });

    expect(screen.getByText('Pairing needs the unlock')).toBeOnTheScreen();
    expect(client.account.createPairingCode).not.toHaveBeenCalled();
  });
});

describe('devices', () => {
  it('replaces the code with a confirmation when a Mac pairs', async () => {
    const { client } = await renderScreen(<PairingScreen />);

    await act(() => client.account.store.setState({ devices: [device] }));

    expect(screen.getByText('Studio iMac is paired')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Pairing code/)).toBeNull();
  });

  it('keeps the code when a paired Mac is merely seen again', async () => {
    const { client } = await renderScreen(<PairingScreen />, { devices: [device] });
    const lastSeenAt = new Date(TEST_NOW).toISOString();

    await act(() => client.account.store.setState({ devices: [{ ...device, lastSeenAt }] }));

    expect(screen.getByLabelText(/^Pairing code/)).toBeOnTheScreen();
  });

  it('unpairs a Mac after confirmation', async () => {
    const { client } = await renderScreen(<PairingScreen />, { devices: [device] });

    await pressButton('Unpair Studio iMac');
    await pressButton('Unpair');

    expect(client.account.deleteDevice).toHaveBeenCalledWith('device-1');
  });
});

it("copies the companion's download address", async () => {
  await renderScreen(<PairingScreen />);

  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith('https://regnal.example/mac');
});
