import { describeMusicContract } from '@regnal/core/testing';
import {
  DEVELOPER_TOKEN_LIFETIME_MS,
  MusicKitHarness,
} from '@regnal/dev/mock-musickit-js/musickit-harness';

import { createMusicKitPort } from './musickit-port';

const SONG_REQUEST = { method: 'GET', path: '/v1/me/library/songs?ids=i.a' };

let harness;
let music;

beforeEach(() => {
  harness = new MusicKitHarness();
  music = createMusicKitPort(harness.context, harness.environment);
});

describeMusicContract('The MusicKit JS adapter', {
  createHarness: () => harness.createContractHarness(music),
  hasPlaylists: false,
});

describe('authorization', () => {
  it('rejects with popup_blocked when the browser blocks the popup', async () => {
    harness.popupOutcome = 'blocked';

    await expect(music.requestAuthorization()).rejects.toMatchObject({ code: 'popup_blocked' });
  });

  it('stays undetermined when the listener closes the popup', async () => {
    harness.popupOutcome = 'cancelled';

    expect(await music.requestAuthorization()).toBe('notDetermined');
  });

  it('times out when the popup never answers', async () => {
    harness.popupOutcome = 'unanswered';

    await expect(
      harness.clock.advanceUntilSettled(music.requestAuthorization()),
    ).rejects.toMatchObject({ code: 'music_unauthorized' });
  });

  it('loads the script again after a failed load', async () => {
    jest.spyOn(harness.environment, 'loadMusicKit').mockRejectedValueOnce(new Error('Offline'));
    await expect(music.getAuthorization()).rejects.toThrow('Offline');

    expect(await music.getAuthorization()).toBe('notDetermined');
  });

  it('is needed before any request reaches Apple', async () => {
    const fetch = jest.spyOn(harness.environment, 'fetch');

    expect(await music.sendRequest(SONG_REQUEST)).toMatchObject({ status: 403 });
    expect(fetch).not.toHaveBeenCalled();
  });

  it('ends when Apple revokes the user token', async () => {
    await music.requestAuthorization();
    harness.isUserTokenRevoked = true;

    expect(await music.sendRequest(SONG_REQUEST)).toMatchObject({ status: 403 });
    expect(await music.getAuthorization()).toBe('notDetermined');
  });

  it('survives a 403 that concerns one resource', async () => {
    await music.requestAuthorization();
    harness.library.injectFault({ count: 1, effect: { type: 'status', status: 403 } });

    expect(await music.sendRequest(SONG_REQUEST)).toMatchObject({ status: 403 });
    expect(await music.getAuthorization()).toBe('authorized');
  });

  it.each([
    [true, 'notDetermined'],
    [false, 'authorized'],
  ])(
    'after dispose with isSigningOut %s, is %s for the next session',
    async (isSigningOut, status) => {
      await music.requestAuthorization();

      await music.dispose({ isSigningOut });

      const nextMusic = createMusicKitPort(harness.context, harness.environment);
      expect(await nextMusic.getAuthorization()).toBe(status);
    },
  );
});

describe('the developer token', () => {
  beforeEach(() => music.requestAuthorization());

  it('is fetched once while it is valid', async () => {
    await music.sendRequest(SONG_REQUEST);
    await music.getSubscription();

    expect(harness.developerTokenExpiries.size).toBe(1);
  });

  it('is renewed when Apple refuses it', async () => {
    harness.developerTokenExpiries.clear();

    expect(await music.sendRequest(SONG_REQUEST)).toMatchObject({ status: 200 });
  });

  it('serves until it expires while the Regnal server is unreachable', async () => {
    jest.spyOn(harness.context, 'getDeveloperToken').mockRejectedValue(new Error('Unreachable'));
    await harness.clock.advance(DEVELOPER_TOKEN_LIFETIME_MS - 1_000);

    expect(await music.sendRequest(SONG_REQUEST)).toMatchObject({ status: 200 });
  });

  it('is replaced in MusicKit before the next song after it expires', async () => {
    const items = ['i.a', 'i.b'].map((libraryId) => ({ entryId: libraryId, libraryId }));
    await music.player.loadQueue(items, 0);
    await harness.clock.advance(DEVELOPER_TOKEN_LIFETIME_MS);

    await music.player.play();
    await harness.clock.advance(61_000);

    expect(harness.musicKit.startedLibraryIds).toEqual(['i.a', 'i.b']);
  });
});

it('sends a JSON body and resolves an empty response to null', async () => {
  await music.requestAuthorization();
  const path = '/v1/me/ratings/library-songs/i.a';

  await music.sendRequest({
    method: 'PUT',
    path,
    body: { type: 'rating', attributes: { value: 1 } },
  });

  expect(harness.library.getRatings()).toEqual({ 'i.a': 1 });
  expect(await music.sendRequest({ method: 'DELETE', path })).toEqual({ status: 204, body: null });
});
