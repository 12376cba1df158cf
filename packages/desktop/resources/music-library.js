// JavaScript for Automation. Usage: osascript -l JavaScript music-library.js '<request as JSON>'
// Prints {"result": ...} or {"error": {"number": ..., "message": ...}}.

/* global Application, delay */

/** The time that Music gets to revert a deletion before the caller reads the track back. */
const REVERT_DELAY_SECONDS = 0.5;
const MAX_READ_ATTEMPT_COUNT = 3;

const TRACK_PROPERTIES = [
  'persistentID',
  'name',
  'artist',
  'album',
  'duration',
  'trackNumber',
  'discNumber',
  'dateAdded',
  'cloudStatus',
];

function getLibraryTracks(music) {
  return music.libraryPlaylists[0].tracks;
}

/** Sends one Apple event per property. On a collection, each value is an array. */
function readProperties(specifier) {
  return Object.fromEntries(TRACK_PROPERTIES.map((name) => [name, specifier[name]()]));
}

function findTrack(music, persistentId) {
  if (!/^[0-9A-F]{16}$/.test(persistentId)) {
    throw new Error(`persistentId must be 16 hexadecimal digits, not "${persistentId}".`);
  }
  const tracks = getLibraryTracks(music).whose({ persistentID: persistentId })();
  if (tracks.length > 1) {
    throw new Error(`${tracks.length} tracks have the persistent ID ${persistentId}.`);
  }
  return tracks.length === 1 ? tracks[0] : null;
}

function listTracks(music) {
  const tracks = getLibraryTracks(music);
  // Reading a property of an empty collection fails with -1728.
  if (tracks.length === 0) return [];

  for (let attemptCount = 0; attemptCount < MAX_READ_ATTEMPT_COUNT; attemptCount += 1) {
    const columns = readProperties(tracks);
    const persistentIds = tracks.persistentID();
    // A library edit between two events would pair one track's ID with another track's details.
    const isConsistent =
      persistentIds.join() === columns.persistentID.join() &&
      TRACK_PROPERTIES.every((name) => columns[name].length === persistentIds.length);
    if (isConsistent) {
      return persistentIds.map((_, index) =>
        Object.fromEntries(TRACK_PROPERTIES.map((name) => [name, columns[name][index]])),
      );
    }
  }
  throw new Error(`The library changed during each of ${MAX_READ_ATTEMPT_COUNT} reads.`);
}

function readTrack(music, persistentId) {
  const track = findTrack(music, persistentId);
  return track && readProperties(track);
}

function deleteTrack(music, persistentId) {
  const track = findTrack(music, persistentId);
  if (track) {
    music.delete(track);
    delay(REVERT_DELAY_SECONDS);
  }
  return null;
}

const COMMANDS = { listTracks, readTrack, deleteTrack };

// eslint-disable-next-line @typescript-eslint/no-unused-vars -- osascript calls it.
function run(argv) {
  try {
    const { command, persistentId } = JSON.parse(argv[0]);
    const result = COMMANDS[command](Application('com.apple.Music'), persistentId);
    return JSON.stringify({ result });
  } catch (error) {
    return JSON.stringify({ error: { number: error.errorNumber, message: error.message } });
  }
}
