import type { LibraryStore } from '@regnal/core';

import type { SqlDatabase } from './sql-database';

/** Lists are bound as one JSON parameter, so SQLite's limit on parameters does not apply. */
export function createLibraryStore(database: SqlDatabase): LibraryStore {
  return {
    saveSongs: (songs, scanNumber) =>
      database.write([
        {
          source: `INSERT OR REPLACE INTO library_songs
                     (library_id, scan_number, is_playable, duration_ms, song_json)
                   SELECT value ->> 'libraryId', ?, value ->> 'isPlayable',
                          value ->> 'durationMs', value
                   FROM json_each(?)`,
          parameters: [scanNumber, JSON.stringify(songs)],
        },
      ]),

    readSongs: (libraryIds) =>
      database.readItems(
        `SELECT song_json AS item FROM library_songs
         WHERE library_id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(libraryIds)],
      ),

    async listScannedSongs(scanNumber, afterLibraryId, limit) {
      const rows = await database.readItems<[libraryId: string, isPlayable: 0 | 1]>(
        `SELECT json_array(library_id, is_playable) AS item FROM library_songs
         WHERE scan_number = ? AND library_id > ? ORDER BY library_id LIMIT ?`,
        [scanNumber, afterLibraryId, limit],
      );
      return rows.map(([libraryId, isPlayable]) => ({ libraryId, isPlayable: isPlayable === 1 }));
    },

    findSongsByDuration: (minDurationMs, maxDurationMs) =>
      database.readItems(
        'SELECT song_json AS item FROM library_songs WHERE duration_ms BETWEEN ? AND ?',
        [minDurationMs, maxDurationMs],
      ),

    deleteSongsBeforeScan: (scanNumber) =>
      database.write([
        { source: 'DELETE FROM library_songs WHERE scan_number < ?', parameters: [scanNumber] },
      ]),
  };
}
