import { AppError } from '@regnal/core';
import { buildLibrarySong } from '@regnal/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { useUnlockStore } from '../../stores/unlock-store';
import { CURRENT_SONG } from '../../testing/fake-client';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { NowPlayingScreen } from '.';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const NEXT_SONG = buildLibrarySong({ libraryId: 'i.next', title: 'Northbound' });

const renderPlayer = (options?) => renderScreen(<NowPlayingScreen />, options);
const advanceSong = (client) =>
  act(() => client.playback.store.setState({ libraryId: NEXT_SONG.libraryId, song: NEXT_SONG }));

async function beginLongPress() {
  const gesture = createGestureController('artwork-long-press');
  await act(() => gesture.begin());
  return gesture;
}

async function completeLongPress(gesture) {
  await act(() => gesture.activate());
  await act(() => gesture.end());
}

beforeEach(() => jest.clearAllMocks());

describe('playback', () => {
  test('the screen shows the song, the reign and the counter', async () => {
    await renderPlayer();

    expect(screen.getByText('Harbor Lights')).toBeOnTheScreen();
    expect(screen.getByText('Reign 1')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: '12 of 50 songs played' })).toBeOnTheScreen();
  });

  test('missing metadata gets fallback labels', async () => {
    await renderPlayer({ playback: { song: buildLibrarySong({ title: '', artist: '' }) } });

    expect(screen.getByText('Untitled song')).toBeOnTheScreen();
    expect(screen.getByText('Unknown artist')).toBeOnTheScreen();
  });

  test.each([
    ['paused', 'Play', 'play'],
    ['playing', 'Pause', 'pause'],
    ['loading', 'Pause', 'pause'],
    ['playing', 'Skip', 'skip'],
  ])('while %s, %s calls %s', async (status, name, actionName) => {
    const { client } = await renderPlayer({ playback: { status } });

    await pressButton(name);

    expect(client.playback[actionName]).toHaveBeenCalledTimes(1);
  });

  test('Restart seeks to the beginning', async () => {
    const { client } = await renderPlayer();

    await pressButton('Restart song');

    expect(client.playback.seekTo).toHaveBeenCalledWith(0);
  });

  test('releasing the slider seeks', async () => {
    const { client } = await renderPlayer();

    await fireEvent(screen.getByLabelText('Song position'), 'slidingComplete', 84_000.4);

    expect(client.playback.seekTo).toHaveBeenCalledWith(84_000);
  });

  test('passing time renders the seek bar and not the song details', async () => {
    const { client } = await renderPlayer();
    const titleProps = screen.getByTestId('song-title').props;

    await act(() => client.playback.progressStore.setState({ offsetMs: 84_000 }));

    expect(screen.getByText('-1:56', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByTestId('song-title').props.style).toBe(titleProps.style);
  });

  test('a failed command is shown in plain words', async () => {
    const { client } = await renderPlayer();
    client.playback.skip.mockRejectedValue(new AppError('storage_unavailable', 'SQLITE_FULL'));

    await pressButton('Skip');

    expect(screen.getByText(/couldn’t save to this device/)).toBeOnTheScreen();
  });

  test('Recently played is one press away', async () => {
    const { navigation } = await renderPlayer();

    await pressButton('Recently played');

    expect(navigation.getCurrentRoute().name).toBe('RecentlyPlayed');
  });
});

describe('notices', () => {
  test.each([
    ['repeatedFailures', /None was counted/],
    ['noDownloadedSongs', /No downloaded song is left/],
    ['subscriptionRequired', /subscription isn’t active/],
    ['interactionRequired', /one more press of Play/],
  ])('%s is explained', async (notice, expected) => {
    await renderPlayer({ playback: { notice } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('playback on another client can be moved here', async () => {
    const { client } = await renderPlayer({ playback: { remoteClientType: 'web' } });

    await pressButton('Play here');

    expect(screen.getByText('Playing in a browser')).toBeOnTheScreen();
    expect(client.playback.play).toHaveBeenCalledTimes(1);
  });

  test('the first song of Reign 1 leads to the explanations', async () => {
    await renderPlayer({ reign: { current: { number: 1, position: 0, totalEntryCount: 50 } } });

    await pressButton('More');

    expect(screen.getByText(/Only your Mac deletes anything/)).toBeOnTheScreen();
  });

  test('a locked web client is read-only, with the reason', async () => {
    const { client } = await renderPlayer({ clientType: 'web', account: { isUnlocked: false } });

    await pressButton('Play');

    expect(screen.getByText(/^Read-only/)).toBeOnTheScreen();
    expect(client.playback.play).not.toHaveBeenCalled();
  });
});

describe('sentences', () => {
  test('the long press lasts 800 ms', async () => {
    await renderPlayer();

    expect(getByGestureTestId('artwork-long-press').config.minDurationMs).toBe(800);
  });

  test('a long press plays a light haptic, then a heavy one', async () => {
    await renderPlayer();

    await completeLongPress(await beginLongPress());

    expect(impactAsync.mock.calls).toEqual([['light'], ['heavy']]);
  });

  test('releasing early opens nothing', async () => {
    await renderPlayer();
    const gesture = await beginLongPress();

    await act(() => gesture.fail());

    expect(screen.queryByText('Banish this song?')).not.toBeOnTheScreen();
  });

  test('the pressed song is banished although it ended during the press', async () => {
    const { client } = await renderPlayer();
    const gesture = await beginLongPress();
    await advanceSong(client);
    await completeLongPress(gesture);

    await pressButton('Banish');

    expect(client.sentences.createSentence).toHaveBeenCalledWith(CURRENT_SONG);
  });

  test('the pressed song is banished although it ended during the confirmation', async () => {
    const { client } = await renderPlayer();
    await completeLongPress(await beginLongPress());
    await advanceSong(client);

    await pressButton('Banish');

    expect(client.sentences.createSentence).toHaveBeenCalledWith(CURRENT_SONG);
  });

  test('declining the confirmation creates no sentence', async () => {
    const { client } = await renderPlayer();
    await completeLongPress(await beginLongPress());

    await pressButton('Keep it');

    expect(screen.queryByText('Banish this song?')).not.toBeOnTheScreen();
    expect(client.sentences.createSentence).not.toHaveBeenCalled();
  });

  test('a sentence that cannot be stored keeps the confirmation open', async () => {
    const { client } = await renderPlayer();
    client.sentences.createSentence.mockRejectedValue(new AppError('storage_unavailable', 'Full.'));
    await completeLongPress(await beginLongPress());

    await pressButton('Banish');

    expect(screen.getByText('Banish this song?')).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t save to this device/)).toBeOnTheScreen();
  });

  test('a screen reader opens the confirmation without the gesture', async () => {
    await renderPlayer();

    await fireEvent(screen.getByLabelText('Artwork for Harbor Lights'), 'accessibilityAction', {
      nativeEvent: { actionName: 'createSentence' },
    });

    expect(screen.getByText('Banish this song?')).toBeOnTheScreen();
  });

  test('a free listener is offered the unlock', async () => {
    await renderPlayer({ account: { isUnlocked: false } });

    await completeLongPress(await beginLongPress());

    expect(useUnlockStore.getState().request.feature).toBe('sentence');
    expect(screen.queryByText('Banish this song?')).not.toBeOnTheScreen();
  });

  test('the web client has a visible button', async () => {
    await renderPlayer({ clientType: 'web' });

    await pressButton('Banish');

    expect(screen.getByText('Banish this song?')).toBeOnTheScreen();
  });
});

describe('pardons', () => {
  test('the heart creates a pardon', async () => {
    const { client } = await renderPlayer();

    await pressButton('Pardon');

    expect(client.sentences.createPardon).toHaveBeenCalledWith(CURRENT_SONG);
  });

  test('the first pardon says what it did', async () => {
    await renderPlayer();

    await pressButton('Pardon');

    expect(screen.getByText(/loved in Apple Music/)).toBeOnTheScreen();
  });

  test('the heart deletes an existing pardon', async () => {
    const { client } = await renderPlayer({
      sentences: { pardons: new Map([[CURRENT_SONG.libraryId, {}]]) },
    });

    await pressButton('Remove pardon');

    expect(client.sentences.deletePardon).toHaveBeenCalledWith(CURRENT_SONG.libraryId);
  });

  test('an unsent pardon has a pending mark', async () => {
    await renderPlayer({ sentences: { pendingLibraryIds: new Set([CURRENT_SONG.libraryId]) } });

    expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  });
});
