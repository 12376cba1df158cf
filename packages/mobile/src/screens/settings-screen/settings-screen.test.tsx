import { AppError } from '@regnal/core';
import { screen } from '@testing-library/react-native';

import { useUnlockStore } from '../../stores/unlock-store';
import { TEST_NOW } from '../../testing/fake-client';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { SettingsScreen } from '.';

const locked = { account: { isUnlocked: false } };
const networkError = new AppError('network_unavailable', 'Timeout.');

describe('the unlock card', () => {
  it("buys at the store's price", async () => {
    const { client } = await renderScreen(<SettingsScreen />, locked);

    await pressButton('Unlock for $4.99');

    expect(client.purchases.buy).toHaveBeenCalledTimes(1);
  });

  it('offers no purchase to an unlocked account', async () => {
    await renderScreen(<SettingsScreen />);

    expect(screen.getByText('The crown is yours')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Unlock/ })).toBeNull();
  });
});

describe('a library scan', () => {
  async function scanWithResult(libraryState) {
    const { client } = await renderScreen(<SettingsScreen />);
    client.library.scanLibrary.mockImplementation(async () =>
      client.library.store.setState(libraryState),
    );
    await pressButton(/^Re-scan library/);
  }

  it('reports what changed', async () => {
    await scanWithResult({
      lastScan: { completedAt: TEST_NOW, songCount: 52, addedCount: 3, removedCount: 1 },
    });

    expect(
      screen.getByText('3 added, 1 removed. Your library has 52 playable songs.'),
    ).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    await scanWithResult({ scan: { type: 'scanning', readCount: 100, totalCount: 5000 } });

    expect(screen.getByText('100 of 5,000')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    await scanWithResult({ scan: { type: 'failed', errorCode: 'library_incomplete' } });

    expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
  });

  it("does not present an earlier scan's summary as its result", async () => {
    await scanWithResult({ scan: { type: 'idle' } });

    expect(screen.queryByText(/Your library has/)).toBeNull();
  });
});

describe('the account', () => {
  it('exports as a JSON file', async () => {
    const { services } = await renderScreen(<SettingsScreen />);

    await pressButton('Export my data');

    expect(services.sharing.shareJson).toHaveBeenCalledWith('{}', 'regnal-export.json');
  });

  it('warns of unsent changes before signing out', async () => {
    const { app } = await renderScreen(<SettingsScreen />, { sync: { unsentChangeCount: 2 } });

    await pressButton('Sign out');

    expect(screen.getByText(/2 changes haven’t reached your account/)).toBeOnTheScreen();
    expect(app.signOut).not.toHaveBeenCalled();
  });

  it('signs out after confirmation', async () => {
    const { app } = await renderScreen(<SettingsScreen />, { sync: { unsentChangeCount: 2 } });

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    expect(app.signOut).toHaveBeenCalledTimes(1);
  });

  it('is not deleted when the confirmation is cancelled', async () => {
    const { app } = await renderScreen(<SettingsScreen />);

    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(app.deleteAccount).not.toHaveBeenCalled();
  });

  it('shows why deletion failed', async () => {
    const { app } = await renderScreen(<SettingsScreen />);
    app.deleteAccount.mockRejectedValue(networkError);

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByText(/can’t reach its server/)).toBeOnTheScreen();
  });

  it('offers to link an email after Sign in with Apple', async () => {
    const account = { email: null, hasAppleSignIn: true };
    const { navigation } = await renderScreen(<SettingsScreen />, { account });

    await pressButton('Link an email');

    expect(navigation.getCurrentRoute().name).toBe('LinkEmail');
  });
});

it('requests the unlock before pairing', async () => {
  await renderScreen(<SettingsScreen />, locked);

  await pressButton('Pair a Mac');

  expect(useUnlockStore.getState().request.feature).toBe('pairing');
});
