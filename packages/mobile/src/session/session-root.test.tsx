import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { createFakeClient } from '../testing/fake-client';
import { pressButton } from '../testing/press-button';
import { renderSession, renderSignedIn } from '../testing/render-session';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));

const ENDED_REIGN = {
  number: 1,
  startedAt: '2027-01-01T00:00:00.000Z',
  endedAt: '2027-01-02T00:00:00.000Z',
  position: 50,
  totalEntryCount: 50,
};
const NO_SONG = { libraryId: null, song: null };

const pressTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));

function createTabLock(isAvailable) {
  return {
    tryAcquire: async () => isAvailable,
    takeOver: jest.fn(async () => {}),
    subscribeToTakeOver: jest.fn(() => () => {}),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  getLinkingURL.mockReturnValue(null);
});

describe('the session', () => {
  test('the client starts on mount', async () => {
    const { app } = await renderSession({ phase: 'loading' });

    expect(app.start).toHaveBeenCalledTimes(1);
  });

  test('an expired session leads from the player to Welcome', async () => {
    const { app } = await renderSignedIn();

    await act(() => app.store.setState({ phase: 'signedOut', isExpired: true }, true));

    expect(screen.getByText(/Your session ended/)).toBeOnTheScreen();
  });

  test('a launch by a sign-in link shows its confirmation', async () => {
    getLinkingURL.mockReturnValue('regnal://sign-in#token=abc');
    const { app } = await renderSession({ phase: 'signedOut' });

    await pressButton('Sign in');

    expect(app.verifySignInLink).toHaveBeenCalledWith('abc');
  });

  test('corrupt storage can be restored from the server', async () => {
    const { app } = await renderSession({ phase: 'storageFailed', errorCode: 'storage_corrupt' });

    await pressButton('Restore from my account');

    expect(app.resetLocalData).toHaveBeenCalledTimes(1);
  });

  test('storage that is only unavailable is never offered a reset', async () => {
    await renderSession({ phase: 'storageFailed', errorCode: 'storage_unavailable' });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('Restore from my account')).not.toBeOnTheScreen();
  });

  test('restarting after a render error replaces the client', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { app } = await renderSession({ phase: 'signedIn', client: {} });
    app.start.mockImplementation(async () =>
      app.store.setState({ phase: 'signedIn', client: createFakeClient() }, true),
    );

    await pressButton('Restart Regnal');

    expect(await screen.findByText('Harbor Lights')).toBeOnTheScreen();
    expect(app.stop).toHaveBeenCalledTimes(1);
    consoleError.mockRestore();
  });
});

describe('browser tabs', () => {
  test('a second tab starts its client only after taking the lock', async () => {
    const tabLock = createTabLock(false);
    const { app } = await renderSession({ phase: 'loading' }, { tabLock });
    expect(app.start).not.toHaveBeenCalled();

    await pressButton('Use this tab');

    expect(tabLock.takeOver).toHaveBeenCalledTimes(1);
    expect(app.start).toHaveBeenCalledTimes(1);
  });

  test('a tab that loses the lock stops its client', async () => {
    const tabLock = createTabLock(true);
    const { app } = await renderSession({ phase: 'signedOut' }, { tabLock });

    await act(tabLock.subscribeToTakeOver.mock.calls[0][0]);

    expect(app.stop).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Regnal is open in another tab')).toBeOnTheScreen();
  });
});

describe('the Playing tab', () => {
  test('onboarding hides the tab bar but still reaches Settings', async () => {
    await renderSignedIn({ reign: { current: null }, musicAccessStatus: 'notDetermined' });
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();

    await pressButton('Settings');

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  test('a lapsed subscription replaces the player and keeps the tabs', async () => {
    await renderSignedIn({ musicAccessStatus: 'noSubscription' });

    expect(screen.getByText('You need an Apple Music subscription')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Register' })).toBeOnTheScreen();
  });

  test('Reign Complete waits for the last song to end', async () => {
    const { client } = await renderSignedIn({ reign: { current: ENDED_REIGN } });
    expect(screen.queryByText('Reign 1 is complete')).not.toBeOnTheScreen();

    await act(() => client.playback.store.setState(NO_SONG));

    expect(screen.getByText('Reign 1 is complete')).toBeOnTheScreen();
  });

  test('a reign without an eligible song leads to the Register', async () => {
    await renderSignedIn({ playback: NO_SONG });

    await pressButton('Open the Register');

    expect(screen.getByRole('tab', { name: 'Register' })).toBeSelected();
  });

  test('a reign without an eligible song can scan for new songs', async () => {
    const { client } = await renderSignedIn({ playback: NO_SONG });

    await pressButton('Re-scan library');

    expect(client.library.scanLibrary).toHaveBeenCalledTimes(1);
  });
});

describe('around the tabs', () => {
  test('the mini player controls playback from another tab', async () => {
    const { client } = await renderSignedIn();
    await pressTab('Stats');

    await pressButton('Skip');

    expect(client.playback.skip).toHaveBeenCalledTimes(1);
  });

  test('the mini player opens Now Playing', async () => {
    await renderSignedIn();
    await pressTab('Stats');

    await pressButton(/Open Now Playing/);

    expect(screen.getByRole('tab', { name: 'Playing' })).toBeSelected();
  });

  test('the offline notice counts the unsent changes', async () => {
    await renderSignedIn({ sync: { status: 'offline', unsentChangeCount: 2 } });

    expect(screen.getByText('You’re offline · 2 changes will sync later')).toBeOnTheScreen();
  });

  test.each([
    ['Not now', false],
    ['Yes, I removed them', true],
  ])('"%s" answers a shrunken library with %p', async (name, expected) => {
    const { client } = await renderSignedIn({
      library: { scan: { type: 'needsConfirmation', previousCount: 5000, foundCount: 12 } },
    });

    await pressButton(name);

    expect(client.library.resolveScanConfirmation).toHaveBeenCalledWith(expected);
  });
});
