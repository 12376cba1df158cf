import { CompanionHarness, executeReadyRows } from '@regnal/dev/companion';
import fc from 'fast-check';

import { hasSameIdentity } from '../songs';

const SETTINGS = { seed: 20_270_110, numRuns: 400 };

/** Few distinct values, so that most libraries have identical and nearly identical songs. */
const songArbitrary = fc.record({
  title: fc.constantFrom('Café', 'Cafe\u0301', 'café', 'Intro'),
  artist: fc.constantFrom('', 'The Lanterns'),
  album: fc.constantFrom('Low Tide', 'Live'),
  durationMs: fc.constantFrom(180_000, 180_900, 181_800),
  trackNumber: fc.constantFrom(0, 1),
});

const editArbitrary = fc.constantFrom('none', 'none', 'none', 'delete', 'copy', 'replace');

const scenarioArbitrary = fc.array(
  fc.record({
    song: songArbitrary,
    isBanished: fc.boolean(),
    isDuplicateChecked: fc.constantFrom(true, true, true, false),
    editBeforeReview: editArbitrary,
    editAfterReview: editArbitrary,
    isRevoked: fc.constantFrom(false, false, false, true),
    networkFault: fc.option(
      fc.record({
        route: fc.constantFrom('claims', 'results'),
        loses: fc.constantFrom('request', 'response'),
      }),
      { freq: 2 },
    ),
  }),
  { minLength: 1, maxLength: 12, size: 'max' },
);

function editLibrary(harness, song, edit) {
  const { libraryId, dateAdded, ...copy } = song;
  if ((edit === 'delete' || edit === 'replace') && harness.hasSong(song)) {
    harness.library.deleteSong(libraryId);
  }
  if (edit === 'copy' || edit === 'replace') harness.library.addSong(copy);
}

/** Returns the persistent IDs that the companion deleted, and those that it was entitled to. */
async function runScenario(plans) {
  const harness = new CompanionHarness(plans.map((plan) => plan.song));
  const { songs, server } = harness;
  const sentenceIds = songs.map((song, index) => {
    if (!plans[index].isBanished) return null;
    const hasTwin = songs.some((other) => other !== song && hasSameIdentity(song, other));
    return harness.addSentence(song, {
      hasDuplicate: plans[index].isDuplicateChecked ? hasTwin : null,
    });
  });
  await harness.clock.advance(1_000);
  const deleteTrack = jest.spyOn(harness.library, 'deleteTrack');

  plans.forEach((plan, index) => editLibrary(harness, songs[index], plan.editBeforeReview));
  let companion = await harness.pairCompanion();
  plans.forEach((plan, index) => editLibrary(harness, songs[index], plan.editAfterReview));
  plans.forEach(({ isBanished, isRevoked }, index) => {
    if (isBanished && isRevoked) server.revokeSentence(sentenceIds[index]);
  });
  for (const { networkFault } of [...plans.slice(0, 3), { networkFault: null }]) {
    server.networkFault = networkFault;
    await executeReadyRows(companion);
    server.networkFault = null;
    companion = await harness.launchCompanion();
  }

  return {
    deletedIds: deleteTrack.mock.calls.flat(),
    banishedIds: songs
      .filter((_, index) => plans[index].isBanished && !plans[index].isRevoked)
      .map((song) => song.persistentId),
  };
}

test('without a pick, no track other than a banished one is ever deleted', async () => {
  let deletionCount = 0;

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (plans) => {
      const { deletedIds, banishedIds } = await runScenario(plans);

      expect(banishedIds).toEqual(expect.arrayContaining(deletedIds));
      deletionCount += deletedIds.length;
    }),
    SETTINGS,
  );

  // A companion that never deletes would satisfy the property too.
  expect(deletionCount).toBeGreaterThan(50);
});
