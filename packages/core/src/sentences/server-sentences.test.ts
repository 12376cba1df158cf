import { buildSentence } from '@regnal/dev/test-client';

import { addServerSentences, NO_SERVER_SENTENCES } from './server-sentences';

test('keeps a song banished when its new sentence precedes the revocation of its old one', async () => {
  const previous = await addServerSentences(NO_SERVER_SENTENCES, [buildSentence({ id: 'old' })]);

  const { banishedLibraryIds } = await addServerSentences(previous, [
    buildSentence({ id: 'new' }),
    buildSentence({ id: 'old', state: 'spared' }),
  ]);

  expect([...banishedLibraryIds]).toEqual(['i.song']);
});

test('moves a changed row to its new index', async () => {
  const buildRow = (id, stateChangedAt) => buildSentence({ id, libraryId: id, stateChangedAt });
  const previous = await addServerSentences(NO_SERVER_SENTENCES, [
    buildRow('a', '2027-01-01'),
    buildRow('b', '2027-01-02'),
  ]);

  const { sortedRows } = await addServerSentences(previous, [buildRow('a', '2027-01-03')]);

  expect(sortedRows.map(({ id }) => id)).toEqual(['a', 'b']);
});
