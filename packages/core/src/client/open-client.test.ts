import { createTestPhone } from '@regnal/dev/test-client';

test('closing stores the exact offset', async () => {
  const phone = await createTestPhone();
  await phone.client.playback.play();
  await phone.settle(4_000);

  await phone.app.stop();
  await phone.launch();

  expect(phone.client.playback.progressStore.getState().offsetMs).toBe(4_000);
});

test('signing out succeeds while the player does not answer', async () => {
  const phone = await createTestPhone();
  await phone.client.playback.play();
  await phone.settle();
  phone.music.player.getState = () => Promise.reject(new Error('Timeout'));
  phone.music.dispose = () => Promise.reject(new Error('Timeout'));

  await phone.app.signOut();

  expect(phone.app.store.getState().phase).toBe('signedOut');
});
