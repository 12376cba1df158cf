import { FakeClock, flushMicrotasks } from '@regnal/dev/fakes';
import { MockAppleMusic } from '@regnal/dev/mock-apple-music';

import { AppleMusicApiClient } from './api-client';

function setUp(options = {}) {
  const clock = new FakeClock();
  const mock = new MockAppleMusic(clock);
  const library = mock.createLibrary(options);
  const client = new AppleMusicApiClient({ transport: mock.createTransport(), clock });
  const libraryIds = library.listSongs().map((song) => song.libraryId);

  async function readAllIds() {
    const ids = [];
    await client.readSongPages(0, libraryIds.length, async (songs) => {
      ids.push(...songs.map((song) => song.libraryId));
    });
    return ids;
  }
  function failWithStatus(status, fault = {}) {
    library.injectFault({ ...fault, effect: { type: 'status', status } });
  }
  return { clock, library, client, libraryIds, readAllIds, failWithStatus };
}

describe('readSongPages', () => {
  test('delivers pages in order when a later one arrives first', async () => {
    const { clock, library, libraryIds, readAllIds } = setUp({ songCount: 250 });
    library.injectFault({ offset: 100, effect: { type: 'delay', delayMs: 5_000 } });

    expect(await clock.advanceUntilSettled(readAllIds())).toEqual(libraryIds);
  });

  test.each([404, 429, 500, 504])('retries a middle page after a %i', async (status) => {
    const { clock, libraryIds, readAllIds, failWithStatus } = setUp({ songCount: 250 });
    failWithStatus(status, { offset: 100, count: 2 });

    expect(await clock.advanceUntilSettled(readAllIds())).toEqual(libraryIds);
  });

  test('retries a page whose response never arrives', async () => {
    const { clock, library, libraryIds, readAllIds } = setUp({ songCount: 250 });
    library.injectFault({ offset: 100, count: 1, effect: { type: 'delay', delayMs: 10 ** 9 } });

    const result = readAllIds();
    await clock.advance(60_000);

    expect(await result).toEqual(libraryIds);
  });

  test('sends the next pages while slow ones are in flight', async () => {
    const { clock, library, readAllIds } = setUp({
      songCount: 5_000,
      settings: { latencyMs: 5_000 },
    });

    void readAllIds();
    await clock.advance(4_000);

    expect(library.getRequestCounts().listSongs).toBe(20);
  });

  test('stays within a limit of four requests a second', async () => {
    const { clock, library, readAllIds } = setUp({
      songCount: 10_000,
      settings: { requestsPerSecond: 4 },
    });

    await clock.advanceUntilSettled(readAllIds());

    expect(library.getRequestCounts()).toEqual({ total: 100, listSongs: 100, rateLimited: 0 });
  });

  test('sends no queued page after a failure', async () => {
    const { clock, library, readAllIds, failWithStatus } = setUp({ songCount: 10_000 });
    failWithStatus(403, { offset: 0 });

    await expect(readAllIds()).rejects.toMatchObject({ code: 'music_unauthorized' });
    await clock.advance(60_000);

    expect(library.getRequestCounts().total).toBeLessThanOrEqual(4);
  });

  test('gives up on a page that keeps failing', async () => {
    const { clock, readAllIds, failWithStatus } = setUp({ songCount: 250 });
    failWithStatus(404, { offset: 100 });

    await expect(clock.advanceUntilSettled(readAllIds())).rejects.toMatchObject({
      code: 'music_request_failed',
    });
  });

  test('does not delay a lookup or a rating', async () => {
    const { clock, client, library, libraryIds, readAllIds } = setUp({ songCount: 10_000 });
    void readAllIds();
    await clock.advance(2_000);

    const songs = await client.getSongs([libraryIds[0]]);
    await client.setRating(libraryIds[0], 1);

    expect(songs).toHaveLength(1);
    expect(library.getRatings()).toEqual({ [libraryIds[0]]: 1 });
  });
});

describe('getSongs', () => {
  test('asks for 100 IDs a request, and omits unknown ones', async () => {
    const { client, library, libraryIds } = setUp({ songCount: 250 });

    const songs = await client.getSongs([...libraryIds, 'i.unknown']);

    expect(songs.map((song) => song.libraryId)).toEqual(libraryIds);
    expect(library.getRequestCounts().total).toBe(3);
  });

  test('fails at once when offline', async () => {
    const { client, library, libraryIds } = setUp();
    library.injectFault({ effect: { type: 'disconnect' } });

    await expect(client.getSongs(libraryIds)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });

  test('is not delayed by a clock that was set back', async () => {
    const { clock, client, libraryIds } = setUp();
    await client.getSongs(libraryIds);
    clock.setTime(clock.now() - 3_600_000);

    expect(await client.getSongs(libraryIds)).toHaveLength(50);
  });
});

describe('setRating', () => {
  test.each([1, -1])('stores the rating %i', async (value) => {
    const { client, library, libraryIds } = setUp();

    await client.setRating(libraryIds[0], value);

    expect(library.getRatings()).toEqual({ [libraryIds[0]]: value });
  });

  test('removes a rating, also when repeated', async () => {
    const { client, library, libraryIds } = setUp();
    await client.setRating(libraryIds[0], 1);

    await client.setRating(libraryIds[0], null);
    await client.setRating(libraryIds[0], null);

    expect(library.getRatings()).toEqual({});
  });

  test('resolves for a song that no longer exists', async () => {
    await expect(setUp().client.setRating('i.deleted', -1)).resolves.toBeUndefined();
  });

  test.each([
    [403, 'music_unauthorized'],
    [404, 'music_request_failed'],
    [429, 'music_request_failed'],
    [500, 'music_request_failed'],
  ])('rejects after one attempt on a %i for a song that exists', async (status, code) => {
    const { client, library, libraryIds, failWithStatus } = setUp();
    failWithStatus(status, { operation: 'setRating' });

    await expect(client.setRating(libraryIds[0], 1)).rejects.toMatchObject({ code });
    expect(library.getRequestCounts().setRating).toBe(1);
  });
});

test('stop abandons every wait and leaves no timer', async () => {
  const { clock, client, readAllIds, failWithStatus } = setUp({ songCount: 10_000 });
  failWithStatus(429);
  const result = readAllIds();
  await flushMicrotasks();

  client.stop();

  await expect(result).rejects.toMatchObject({ code: 'music_request_failed' });
  expect(clock.pendingTimerCount).toBe(0);
});
