import { createTestPhone } from '@regnal/dev/test-client';

describe('a launch while offline', () => {
  test('counts the unsent changes', async () => {
    const phone = await createTestPhone();
    await phone.setOnline(false);
    await phone.client.sentences.createPardon(phone.currentSong);

    await phone.relaunch();

    expect(phone.client.sync.store.getState()).toMatchObject({
      status: 'offline',
      unsentChangeCount: 1,
    });
  });

  test('plays a downloaded song if Play is pressed before the reign has loaded', async () => {
    const phone = await createTestPhone();
    const libraryId = phone.baseOrder[10];
    phone.library.updateSettings({ downloadedLibraryIds: [libraryId] });
    await phone.setOnline(false);
    await phone.app.stop();
    await phone.app.start();

    await phone.client.playback.play();

    expect(phone.playbackState).toMatchObject({ libraryId, status: 'playing' });
  });
});
