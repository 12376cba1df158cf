import { buildSentence } from '@regnal/dev/test-client';
import fc from 'fast-check';

import { ServerSentences } from './server-sentences';
import { compareRows } from './sorted-rows';

async function mergePulls(...pulls) {
  const serverSentences = new ServerSentences();
  for (const sentences of pulls) (await serverSentences.prepareMerge(sentences))();
  return serverSentences;
}

test("keeps a song's new sentence when it precedes the revocation of its old one", async () => {
  const serverSentences = await mergePulls(
    [buildSentence({ id: 'old' })],
    [buildSentence({ id: 'new' }), buildSentence({ id: 'old', state: 'spared' })],
  );

  expect(serverSentences.listSongRows('i.song')).toMatchObject([
    { id: 'new', state: 'awaiting' },
    { id: 'old', state: 'spared' },
  ]);
});

test('moves a changed row to its new index', async () => {
  const buildRow = (id, stateChangedAt) => buildSentence({ id, libraryId: id, stateChangedAt });

  const { sortedRows } = await mergePulls(
    [buildRow('a', '2027-01-01'), buildRow('b', '2027-01-02')],
    [buildRow('a', '2027-01-03')],
  );

  expect(sortedRows.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('holds the latest version of each row, sorted, after pulls of any size', async () => {
  const sentence = fc
    .record({ id: fc.nat(300).map(String), stateChangedAt: fc.nat(9).map(String) })
    .map(buildSentence);
  const pull = fc.uniqueArray(sentence, { selector: ({ id }) => id, maxLength: 150, size: 'max' });

  await fc.assert(
    fc.asyncProperty(fc.array(pull, { maxLength: 4 }), async (pulls) => {
      const { sortedRows } = await mergePulls(...pulls);

      const latestById = new Map(pulls.flat().map((row) => [row.id, row]));
      expect(sortedRows).toMatchObject([...latestById.values()].sort(compareRows));
    }),
    { seed: 1, numRuns: 30 },
  );
});
