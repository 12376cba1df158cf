/** Append a script to change the schema. Never edit one that has been released. */
export const MIGRATIONS = [
  `CREATE TABLE records (
     collection TEXT NOT NULL,
     key TEXT NOT NULL,
     record_json TEXT NOT NULL,
     PRIMARY KEY (collection, key)
   ) WITHOUT ROWID;

   CREATE TABLE library_songs (
     library_id TEXT NOT NULL PRIMARY KEY,
     scan_number INTEGER NOT NULL,
     is_playable INTEGER NOT NULL,
     duration_ms INTEGER NOT NULL,
     song_json TEXT NOT NULL
   );
   CREATE INDEX library_songs_by_scan ON library_songs (scan_number, library_id, is_playable);
   CREATE INDEX library_songs_by_duration ON library_songs (duration_ms);`,
];
