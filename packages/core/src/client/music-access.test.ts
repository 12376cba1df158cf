import { createTestPhone } from '@regnal/dev/test-client';

import { AppError } from '../errors';

test('a play that fails on a revoked Apple Music token asks for access again', async () => {
  const phone = await createTestPhone();
  phone.music.player.playErrorCode = 'subscription_required';
  phone.music.getSubscription = () => Promise.reject(new AppError('music_unauthorized', ''));

  await phone.client.playback.play();
  await phone.settle();

  expect(phone.client.musicAccess.store.getState().status).toBe('notDetermined');
});
