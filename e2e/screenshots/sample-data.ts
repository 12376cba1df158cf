import { randomUUID } from 'node:crypto';

import type { LibraryOptions, MockSong } from '@regnal/dev/mock-apple-music';

import type { TestAccount, TestLibrary } from '../support/test-account';

const DAY_MS = 24 * 3_600_000;

export const SAMPLE_LIBRARY: LibraryOptions = { songCount: 1_240 };

export const LONG_TITLE = 'Concerto for Four Kettles and a Distant Tram, '.repeat(6).slice(0, 250);
export const RIGHT_TO_LEFT_TITLE = 'قمر فوق الميناء (2019)';

export const EDGE_CASE_LIBRARY: LibraryOptions = {
  songs: [
    {
      title: LONG_TITLE,
      artist: 'The Municipal Orchestra of Upper and Lower Saltmarsh, with Guests and Their Friends',
      album: 'The Complete Recordings, Remastered from the Original Tapes, Volume Twelve',
      durationMs: 4_520_000,
    },
    { title: RIGHT_TO_LEFT_TITLE, artist: 'فرقة الرمل', durationMs: 201_000 },
    { title: 'גשם ראשון', artist: 'להקת החוף', durationMs: 187_000 },
    { title: '🌧️🚲 Wet Brakes 👩‍👩‍👧', artist: '🦊', durationMs: 95_000 },
    { title: '雨の終電、最後の窓', artist: '港の楽団', durationMs: 240_000 },
    { title: '<b>{{title}}</b> & "Sons"', artist: "O'Neill \\ $t(close)", durationMs: 150_000 },
    { title: 'W'.repeat(120), artist: 'M'.repeat(80), durationMs: 61_000 },
    { title: '', durationMs: 120_000, hasArtwork: false },
    { title: 'Withdrawn at Dawn', artist: 'The Late Notices', durationMs: 1, isPlayable: false },
  ],
};

/** Returns the songs in a fixed order that is not alphabetical, as a shuffle is not. */
export async function listSampleSongs(library: TestLibrary): Promise<MockSong[]> {
  const songs = await library.listSongs({ limit: SAMPLE_LIBRARY.songCount });
  return songs.toSorted((a, b) => a.libraryId.localeCompare(b.libraryId, 'en'));
}

/** Stores two past reigns, and a third in progress with awaiting, spared and pardoned songs. */
export async function seedHistory(account: TestAccount, library: TestLibrary): Promise<void> {
  const songs = await listSampleSongs(library);
  const libraryIds = songs.map((song) => song.libraryId);
  const getPastTime = (dayCount: number) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

  await account.sendRequest('PUT', '/reign', {
    id: randomUUID(),
    number: 3,
    cursor: 0,
    creation: {
      startedAt: getPastTime(23),
      baseOrder: libraryIds,
      pastReigns: [
        { number: 1, startedAt: getPastTime(151), endedAt: getPastTime(80), songCount: 1_198 },
        { number: 2, startedAt: getPastTime(80), endedAt: getPastTime(23), songCount: 1_226 },
      ],
    },
    consumed: libraryIds.slice(0, 417),
  });

  const sentenceIds: string[] = [];
  for (const [index, song] of songs.slice(0, 24).entries()) {
    const { libraryId, title, artist, album, durationMs, trackNumber, discNumber } = song;
    const id = randomUUID();
    await account.sendRequest('POST', '/sentences', {
      ...{ id, libraryId, title, artist, album, durationMs, trackNumber, discNumber },
      artworkUrl: null,
      sentencedAt: getPastTime(index * index * 0.25),
      reignNumber: index < 10 ? 3 : index < 18 ? 2 : 1,
      hasDuplicate: false,
    });
    sentenceIds.push(id);
  }
  await account.sendRequest('POST', '/warrants', {
    id: randomUUID(),
    sentenceIds: sentenceIds.slice(3, 7),
  });
  for (const id of sentenceIds.slice(7, 10)) {
    await account.sendRequest('POST', `/sentences/${id}/revocation`);
  }
  // The phone strikes these when it finds them gone.
  for (const libraryId of libraryIds.slice(10, 24)) await library.deleteSong(libraryId);

  for (const [index, { libraryId, title, artist }] of [417, 415, 412, 300, 200, 100, 50]
    .map((i) => songs[i]!)
    .entries()) {
    await account.sendRequest('PUT', `/pardons/${libraryId}`, {
      ...{ title, artist },
      pardonedAt: getPastTime(index),
      reignNumber: 1 + (index % 3),
    });
  }
}
