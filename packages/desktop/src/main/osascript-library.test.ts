import path from 'node:path';

import { createFakeMacLibrary } from '@regnal/dev/companion';
import { MusicScriptingModel } from '@regnal/dev/companion/music-scripting-model';
import { FakeClock } from '@regnal/dev/fakes';
import { MockAppleMusic } from '@regnal/dev/mock-apple-music';

import { createOsascriptLibrary, runProgram } from './osascript-library';

const SCRIPT_PATH = path.join(__dirname, '../../resources/music-library.js');
const UNKNOWN_ID = 'FFFFFFFFFFFFFFFF';
const SONG = {
  title: 'She Said "Go" \\ 夜 🎶',
  artist: '-e',
  album: '  Gaps  ',
  durationMs: 222_333,
  trackNumber: 4,
  discNumber: 2,
  dateAdded: '2020-02-03T04:05:06.000Z',
  cloudStatus: 'uploaded',
};

function createLibraries(songs = [SONG, SONG]) {
  const music = new MockAppleMusic(new FakeClock());
  const mockLibrary = music.createLibrary({ songs });
  const model = new MusicScriptingModel(mockLibrary);
  return {
    mockLibrary,
    model,
    fake: createFakeMacLibrary(music.createControl()),
    osascript: createOsascriptLibrary(SCRIPT_PATH, model.runProgram),
  };
}

describe.each(['fake', 'osascript'])('the MacLibraryPort contract, on the %s adapter', (name) => {
  test('lists each track with its details unchanged', async () => {
    const { dateAdded, cloudStatus, ...details } = SONG;

    const tracks = await createLibraries([SONG])[name].listTracks();

    expect(tracks).toMatchObject([
      {
        ...details,
        addedAt: dateAdded,
        source: 'upload',
        persistentId: expect.stringMatching(/^[0-9A-F]{16}$/),
      },
    ]);
  });

  test('lists an empty library', async () => {
    expect(await createLibraries([])[name].listTracks()).toEqual([]);
  });

  test('reads one track as it lists it', async () => {
    const library = createLibraries()[name];
    const [, track] = await library.listTracks();

    expect(await library.readTrack(track.persistentId)).toEqual(track);
  });

  test('reads null for an unknown ID', async () => {
    expect(await createLibraries()[name].readTrack(UNKNOWN_ID)).toBeNull();
  });

  test('deletes one of two identical tracks', async () => {
    const library = createLibraries()[name];
    const [keptTrack, deletedTrack] = await library.listTracks();

    await library.deleteTrack(deletedTrack.persistentId);

    expect(await library.listTracks()).toEqual([keptTrack]);
  });

  test('deletes nothing for an unknown ID', async () => {
    const library = createLibraries()[name];

    await library.deleteTrack(UNKNOWN_ID);

    expect(await library.listTracks()).toHaveLength(2);
  });

  test('reads a track back after a reverted deletion', async () => {
    const { mockLibrary, [name]: library } = createLibraries();
    const [track] = await library.listTracks();
    mockLibrary.updateSettings({ musicAppFault: 'reverted' });

    await library.deleteTrack(track.persistentId);

    expect(await library.readTrack(track.persistentId)).toEqual(track);
  });

  describe.each([
    ['automationDenied', 'automation_denied'],
    ['unavailable', 'music_unavailable'],
  ])('while Music is %s', (musicAppFault, code) => {
    test.each(['listTracks', 'readTrack', 'deleteTrack'])('rejects %s', async (method) => {
      const { mockLibrary, [name]: library } = createLibraries();
      mockLibrary.updateSettings({ musicAppFault });

      await expect(library[method](UNKNOWN_ID)).rejects.toMatchObject({ code });
    });
  });
});

describe('the script', () => {
  test('lists 500 tracks with as many Apple events as one', async () => {
    const small = createLibraries([SONG]);
    const large = createLibraries(Array(500).fill(SONG));

    await Promise.all([small.osascript.listTracks(), large.osascript.listTracks()]);

    expect(large.model.eventCount).toBe(small.model.eventCount);
  });

  test('never pairs an ID with the details of another track', async () => {
    const songs = ['B', 'C'].map((title) => ({ ...SONG, title }));
    const { mockLibrary, model, fake, osascript } = createLibraries(songs);
    model.onEvent = (eventCount) => {
      if (eventCount !== 3) return;
      mockLibrary.deleteTrack(mockLibrary.listTracks()[1].persistentId);
      mockLibrary.addSong({ ...SONG, title: 'A' });
    };

    const tracks = await osascript.listTracks();

    expect(await fake.listTracks()).toMatchObject(tracks);
  });

  test('fails while the library keeps changing', async () => {
    const { mockLibrary, model, osascript } = createLibraries();
    model.onEvent = () => mockLibrary.addSong(SONG);

    await expect(osascript.listTracks()).rejects.toMatchObject({ code: 'music_unavailable' });
  });

  test.each(['', 'A1', '"); music.delete(tracks); ("'])(
    'refuses the ID %j',
    async (persistentId) => {
      const { model, osascript } = createLibraries();

      await expect(osascript.deleteTrack(persistentId)).rejects.toThrow('16 hexadecimal digits');
      expect(model.eventCount).toBe(0);
    },
  );
});

describe('the adapter', () => {
  test.each([
    ['subscription', 'catalog'],
    ['uploaded', 'upload'],
    ['ineligible', 'local'],
    ['duplicate', 'local'],
    [null, 'local'],
  ])('maps the cloud status %s to the source %s', async (cloudStatus, source) => {
    const { model, osascript } = createLibraries([SONG]);
    model.propertyOverrides.set('cloudStatus', cloudStatus);

    expect(await osascript.listTracks()).toMatchObject([{ source }]);
  });

  test('accepts missing values', async () => {
    const { model, osascript } = createLibraries([SONG]);
    for (const name of ['artist', 'duration', 'dateAdded']) model.propertyOverrides.set(name, null);

    expect(await osascript.listTracks()).toMatchObject([
      { artist: '', durationMs: 0, addedAt: null },
    ]);
  });

  test('reports a failed process as unavailable', async () => {
    const library = createOsascriptLibrary(SCRIPT_PATH, () => Promise.reject(new Error('SIGTERM')));

    await expect(library.readTrack(UNKNOWN_ID)).rejects.toMatchObject({
      code: 'music_unavailable',
    });
  });

  test('does not read output without a result as an absent track', async () => {
    const library = createOsascriptLibrary(SCRIPT_PATH, async () => '{}');

    await expect(library.readTrack(UNKNOWN_ID)).rejects.toThrow();
  });

  test('passes arguments to a program without a shell', async () => {
    const argument = '$HOME "a b" *';

    const stdout = await runProgram(process.execPath, ['-p', 'process.argv[1]', argument]);

    expect(stdout).toBe(`${argument}\n`);
  });
});
