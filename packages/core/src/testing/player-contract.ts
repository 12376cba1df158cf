import type { PlayerEvent, PlayerPort, PlayerState, QueueItem } from '../ports';
import type { LibrarySong } from '../songs';
import { buildLibrarySong } from './library-song-factory';

const SONG_DURATION_MS = 60_000;

/** The library of every music and player contract test. `i.withdrawn` cannot play. */
export const CONTRACT_SONGS: readonly LibrarySong[] = ['a', 'b', 'c', 'd', 'withdrawn'].map(
  (name, index) =>
    buildLibrarySong({
      libraryId: `i.${name}`,
      catalogId: String(1_440_000_000 + index),
      title: `Song ${name}`,
      durationMs: SONG_DURATION_MS,
      isPlayable: name !== 'withdrawn',
    }),
);

export interface PlayerHarness {
  /** Authorized and subscribed, over `CONTRACT_SONGS`. */
  player: PlayerPort;
  /** Lets `durationMs` pass, and resolves after the resulting events. May be called with 0. */
  advanceTime(durationMs: number): Promise<void>;
  /** Makes the song fail when it starts, although it loads. */
  failSong(libraryId: string): void;
}

/** Item `a` has the entry ID `i.a#1`, so that an adapter cannot report a library ID for it. */
function buildItems(...names: string[]): QueueItem[] {
  return names.map((name) => ({ entryId: `i.${name}#1`, libraryId: `i.${name}` }));
}

export function describePlayerContract(
  name: string,
  createHarness: () => PlayerHarness | Promise<PlayerHarness>,
): void {
  describe(`${name} meets the PlayerPort contract`, () => {
    let harness: PlayerHarness;
    let player: PlayerPort;
    let events: PlayerEvent[];

    beforeEach(async () => {
      harness = await createHarness();
      player = harness.player;
      const receivedEvents: PlayerEvent[] = [];
      player.subscribe((event) => receivedEvents.push(event));
      events = receivedEvents;
    });

    afterEach(() => player.stop());

    async function getStateAfter(durationMs: number): Promise<PlayerState> {
      await harness.advanceTime(durationMs);
      return player.getState();
    }

    async function playQueue(...names: string[]): Promise<void> {
      await player.loadQueue(buildItems(...names), 0);
      await player.play();
      await harness.advanceTime(0);
    }

    function listReportedStates(): PlayerState[] {
      return events.flatMap((event) => (event.type === 'state' ? event.state : []));
    }

    it('is idle before a queue is loaded', async () => {
      expect(await player.getState()).toMatchObject({ status: 'idle', entryId: null });
    });

    it('loads a queue paused at the offset of its first item', async () => {
      expect(await player.loadQueue(buildItems('a', 'b'), 12_000)).toEqual([]);
      expect(await getStateAfter(2_000)).toEqual({
        status: 'paused',
        entryId: 'i.a#1',
        offsetMs: 12_000,
      });
    });

    it('plays on from the loaded offset', async () => {
      await player.loadQueue(buildItems('a'), 12_000);
      await player.play();
      expect(await getStateAfter(3_000)).toEqual({
        status: 'playing',
        entryId: 'i.a#1',
        offsetMs: 15_000,
      });
    });

    it('keeps playing when play is called twice', async () => {
      await playQueue('a');
      await player.play();
      expect(await getStateAfter(1_000)).toMatchObject({ status: 'playing', offsetMs: 1_000 });
    });

    it('reports its state at least once a second while playing', async () => {
      await playQueue('a');
      events.length = 0;
      await harness.advanceTime(5_000);
      expect(listReportedStates().length).toBeGreaterThanOrEqual(5);
    });

    it('keeps its offset while paused', async () => {
      await playQueue('a');
      await harness.advanceTime(4_000);
      await player.pause();
      expect(await getStateAfter(4_000)).toMatchObject({ status: 'paused', offsetMs: 4_000 });
    });

    it('seeks within the current item', async () => {
      await playQueue('a');
      await player.seekTo(40_000);
      expect(await getStateAfter(0)).toMatchObject({ entryId: 'i.a#1', offsetMs: 40_000 });
    });

    it('plays the items in order by itself', async () => {
      await playQueue('a', 'b', 'c');
      await harness.advanceTime(2 * SONG_DURATION_MS + 1_000);
      const playingStates = listReportedStates().filter((state) => state.status === 'playing');
      const entryIds = new Set(playingStates.map((state) => state.entryId));
      expect([...entryIds]).toEqual(['i.a#1', 'i.b#1', 'i.c#1']);
    });

    it('ends on the last item', async () => {
      await playQueue('a', 'b');
      const expectedState = { status: 'ended', entryId: 'i.b#1' };
      expect(await getStateAfter(2 * SONG_DURATION_MS + 1_000)).toMatchObject(expectedState);
      expect(listReportedStates().at(-1)).toMatchObject(expectedState);
    });

    it('keeps playing after a skip', async () => {
      await playQueue('a', 'b');
      await player.skipToNext();
      expect(await getStateAfter(0)).toEqual({ status: 'playing', entryId: 'i.b#1', offsetMs: 0 });
    });

    it('stays paused after a skip', async () => {
      await player.loadQueue(buildItems('a', 'b'), 5_000);
      await player.skipToNext();
      expect(await getStateAfter(0)).toEqual({ status: 'paused', entryId: 'i.b#1', offsetMs: 0 });
    });

    it('replaces a playing queue with a paused one', async () => {
      await playQueue('a', 'b');
      await player.loadQueue(buildItems('c'), 0);
      expect(await getStateAfter(1_000)).toMatchObject({ status: 'paused', entryId: 'i.c#1' });
    });

    it('does not interrupt the current item when the upcoming items change', async () => {
      await playQueue('a', 'b');
      await harness.advanceTime(5_000);
      await player.setUpcomingItems(buildItems('c', 'b'));
      expect(await getStateAfter(0)).toEqual({
        status: 'playing',
        entryId: 'i.a#1',
        offsetMs: 5_000,
      });
    });

    it.each([
      ['appended', ['b', 'c', 'd']],
      ['inserted', ['d', 'b', 'c']],
      ['removed', ['c']],
      ['all removed', []],
    ])('follows the upcoming items after one is %s', async (_change, names) => {
      await playQueue('a', 'b', 'c');
      await player.setUpcomingItems(buildItems(...names));
      await harness.advanceTime(5 * SONG_DURATION_MS);
      const playingStates = listReportedStates().filter((state) => state.status === 'playing');
      const entryIds = new Set(playingStates.map((state) => state.entryId));
      expect([...entryIds]).toEqual(buildItems('a', ...names).map((item) => item.entryId));
    });

    it('rejects a withdrawn item as unavailable and plays the others', async () => {
      const rejectedItems = await player.loadQueue(buildItems('a', 'withdrawn', 'b'), 0);
      await player.skipToNext();
      expect(rejectedItems).toEqual([{ entryId: 'i.withdrawn#1', reason: 'unavailable' }]);
      expect(await getStateAfter(0)).toMatchObject({ entryId: 'i.b#1' });
    });

    it('rejects an upcoming item that is not in the library', async () => {
      await playQueue('a');
      const rejectedItems = await player.setUpcomingItems(buildItems('unknown', 'b'));
      expect(rejectedItems.map((item) => item.entryId)).toEqual(['i.unknown#1']);
    });

    it('loads nothing if the first item is rejected', async () => {
      await player.loadQueue(buildItems('withdrawn', 'a'), 0);
      expect(await getStateAfter(0)).toMatchObject({ status: 'idle' });
    });

    it('stops at an item that fails and reports it', async () => {
      harness.failSong('i.b');
      await playQueue('a', 'b', 'c');
      const state = await getStateAfter(2 * SONG_DURATION_MS + 1_000);
      expect(events).toContainEqual(expect.objectContaining({ type: 'failure', entryId: 'i.b#1' }));
      expect(state.status).not.toBe('playing');
      expect(listReportedStates().map(({ entryId }) => entryId)).not.toContain('i.c#1');
    });

    it('forgets the queue when stopped', async () => {
      await playQueue('a', 'b');
      await player.stop();
      expect(await getStateAfter(1_000)).toMatchObject({ status: 'idle', entryId: null });
    });

    it('sends no event to a listener that unsubscribed', async () => {
      const listener = jest.fn();
      player.subscribe(listener)();
      await playQueue('a');
      expect(listener).not.toHaveBeenCalled();
    });
  });
}
