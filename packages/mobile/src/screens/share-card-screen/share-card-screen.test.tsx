import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useUnlockStore } from '../../stores/unlock-store';
import { pressButton } from '../../testing/press-button';
import { renderScreen } from '../../testing/render-screen';
import { buildSentence } from '../../testing/sentence-factory';
import { ShareCardScreen } from '.';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const startedAt = new Date(2027, 0, 1).toISOString();

function renderComposer(params, options = {}) {
  return renderScreen(<ShareCardScreen />, {
    params,
    sentences: { sentences: [buildSentence('Harbor')] },
    reign: {
      current: { number: 2, startedAt, endedAt: null, position: 12, totalEntryCount: 50 },
      pastReigns: [{ number: 1, startedAt, endedAt: startedAt, songCount: 48 }],
    },
    ...options,
  });
}

beforeEach(() => {
  captureRef.mockReset().mockResolvedValue('file:///card.png');
});

it('opens with song names in neither the preview nor the captured view', async () => {
  await renderComposer();

  expect(screen.getByText('Sealed #1')).toBeOnTheScreen();
  expect(screen.queryByText(/Harbor|Night Ferries/, { includeHiddenElements: true })).toBeNull();
});

it('reveals song names on request', async () => {
  await renderComposer();

  await fireEvent(screen.getByRole('switch'), 'valueChange', true);

  expect(screen.getByText('Harbor')).toBeOnTheScreen();
});

it('shows the progress of the running reign', async () => {
  await renderComposer({ reignNumber: 2 });

  expect(screen.getByText('12 of 50 songs, no repeats')).toBeOnTheScreen();
});

it('steps to an earlier reign', async () => {
  await renderComposer({ reignNumber: 2 });

  await pressButton('Previous reign');

  expect(screen.getByText('48 songs, each exactly once')).toBeOnTheScreen();
});

it('shows the latest reign for an unknown number', async () => {
  await renderComposer({ reignNumber: 99 });

  expect(screen.getByRole('tab', { name: 'Reign 2' })).toBeSelected();
});

it('shares the captured image under the name of its source', async () => {
  const { services } = await renderComposer({ reignNumber: 1 });

  await pressButton('Share');

  expect(services.sharing.shareImage).toHaveBeenCalledWith(
    'file:///card.png',
    'regnal-reign-1.png',
  );
});

it.each([2, 3])('captures 1080 × 1350 pixels at pixel ratio %i', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  await renderComposer();

  await pressButton('Share');

  const [, { width, height }] = captureRef.mock.calls[0];
  expect([width * pixelRatio, height * pixelRatio]).toEqual([1080, 1350]);
});

it('shows a failed capture', async () => {
  captureRef.mockRejectedValue(new Error('The view cannot be captured.'));
  await renderComposer();

  await pressButton('Share');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

it('captures nothing for a locked account', async () => {
  await renderComposer(undefined, { account: { isUnlocked: false } });

  await pressButton('Share');

  expect(useUnlockStore.getState().request.feature).toBe('shareCard');
  expect(captureRef).not.toHaveBeenCalled();
});
