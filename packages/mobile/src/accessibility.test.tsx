import { AppError } from '@regnal/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CURRENT_SONG, TEST_NOW } from './testing/fake-client';
import { pressButton } from './testing/press-button';
import { renderSignedIn } from './testing/render-session';
import { buildPardons, buildSentence } from './testing/sentence-factory';

jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const NOW = new Date(TEST_NOW).toISOString();
const COMPLETED_REIGN = {
  reign: { current: { number: 1, startedAt: NOW, endedAt: NOW, position: 9, totalEntryCount: 9 } },
  playback: { libraryId: null, song: null },
  sentences: { pardons: buildPardons(['Harbor', 'Tide']) },
};

const pressTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));
const setFontScale = (fontScale) =>
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

/** Performs the custom action that a screen reader lists as `actionLabel` on `element`. */
function performAction(element, actionLabel) {
  const { name } = element.props.accessibilityActions.find(({ label }) => label === actionLabel);
  return fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

const requestSentence = () =>
  performAction(screen.getByRole('img', { name: 'Artwork for Harbor Lights' }), 'Banish');

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
  setFontScale(1);
});

describe('a screen reader', () => {
  test('banishes a song without the long press, and hears the result', async () => {
    const { client } = await renderSignedIn();

    await requestSentence();
    await pressButton('Banish');

    expect(client.sentences.createSentence).toHaveBeenCalledWith(CURRENT_SONG);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Banished/),
    );
  });

  test('moves to the title of a sheet that opens', async () => {
    await renderSignedIn();

    await requestSentence();

    const [[target, eventType]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
    expect([target.props.children, eventType]).toEqual(['Banish this song?', 'focus']);
  });

  test('reaches the screen behind a sheet only after the sheet closes', async () => {
    await renderSignedIn();
    await requestSentence();
    expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();

    await pressButton('Keep it');

    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  test('hears why an action in a sheet failed', async () => {
    const { client } = await renderSignedIn();
    client.sentences.createSentence.mockRejectedValue(new AppError('storage_unavailable', 'Full.'));
    await requestSentence();

    await pressButton('Banish');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/couldn’t save to this device/),
    );
  });

  test('revokes a sentence without the swipe, and hears the result', async () => {
    const { client } = await renderSignedIn({ sentences: { sentences: [buildSentence('Tide')] } });
    await pressTab('Register');

    await performAction(screen.getByRole('button', { name: /^Tide, .*Awaiting/ }), 'Show mercy');

    expect(client.sentences.revokeSentence).toHaveBeenCalledWith('sentence-Tide');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('You showed mercy');
  });

  test('reads the pairing code by character, and hears when the Mac has paired', async () => {
    const { client } = await renderSignedIn();
    await pressTab('Settings');
    await pressButton('Pair a Mac');
    expect(await screen.findByRole('img', { name: 'Pairing code: K 7 W Q 4' })).toBeOnTheScreen();

    const device = { id: 'device-1', name: 'Studio iMac', pairedAt: NOW, lastSeenAt: NOW };
    await act(() => client.account.store.setState({ devices: [device] }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Studio iMac is paired',
    );
  });
});

describe('reduced motion', () => {
  test.each([
    [false, 'Pardoned: 0'],
    [true, 'Pardoned: 2'],
  ])('when it is %p, Reign Complete first shows "%s"', async (isReduced, expected) => {
    useReducedMotion.mockReturnValue(isReduced);

    await renderSignedIn(COMPLETED_REIGN);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  test('paused artwork fades instead of shrinking', async () => {
    useReducedMotion.mockReturnValue(true);

    await renderSignedIn();

    expect(screen.getByTestId('now-playing-artwork')).toHaveStyle({
      opacity: 0.75,
      transform: [{ scale: 1 }],
    });
  });
});

describe('text size', () => {
  test.each([
    [1, '33.33%'],
    [2, '100%'],
  ])('at a scale of %i, each count of Reign Complete is %s wide', async (fontScale, width) => {
    setFontScale(fontScale);

    await renderSignedIn(COMPLETED_REIGN);

    expect(screen.getByLabelText(/^Pardoned: /)).toHaveStyle({ width });
  });

  test.each([1, 2])('at a scale of %i, the Register has one warrant button', async (fontScale) => {
    setFontScale(fontScale);
    await renderSignedIn({ sentences: { sentences: [buildSentence('Tide')] } });

    await pressTab('Register');

    expect(screen.getAllByRole('button', { name: /^Send warrant/ })).toHaveLength(1);
  });
});
