import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import type { RunProgram } from '@regnal/desktop/src/main/osascript-library';

import { MockError, type MockLibrary, type MockTrack } from '../mock-apple-music';

/** Music's scripting properties, by their names in JavaScript for Automation. */
const PROPERTY_READERS: Record<string, (track: MockTrack) => unknown> = {
  persistentID: (track) => track.persistentId,
  name: (track) => track.title,
  artist: (track) => track.artist,
  album: (track) => track.album,
  duration: (track) => track.durationMs / 1_000,
  trackNumber: (track) => track.trackNumber,
  discNumber: (track) => track.discNumber,
  dateAdded: (track) => new Date(track.dateAdded),
  cloudStatus: (track) => track.cloudStatus,
};

function createScriptingError(errorNumber: number): Error {
  return Object.assign(new Error(`Apple event error ${errorNumber}.`), { errorNumber });
}

/**
 * The scripting objects of Music.app, on a mock library. It follows Music's scripting dictionary
 * and developers' reports, and has not been compared with a real Mac.
 */
export class MusicScriptingModel {
  eventCount = 0;
  /** Called before each Apple event, so that a test can edit the library between two events. */
  onEvent: (eventCount: number) => void = () => {};
  /** Replaces a property's value on every track. Null is Music's `missing value`. */
  readonly propertyOverrides = new Map<string, unknown>();
  private readonly specifierIds = new WeakMap<object, string>();

  constructor(private readonly library: MockLibrary) {}

  /** Does what `osascript -l JavaScript <file> <arguments>` does. */
  readonly runProgram: RunProgram = async (file, [flag, language, scriptPath, ...argv]) => {
    if (
      file !== '/usr/bin/osascript' ||
      flag !== '-l' ||
      language !== 'JavaScript' ||
      !scriptPath
    ) {
      throw new Error(`Unexpected command: ${file} ${flag} ${language} ${scriptPath}`);
    }
    const globals = { argv, delay() {}, Application: (id: string) => this.createApplication(id) };
    return `${runInNewContext(`${readFileSync(scriptPath, 'utf8')}; run(argv)`, globals)}\n`;
  };

  private createApplication(bundleId: string): object {
    if (bundleId !== 'com.apple.Music') throw createScriptingError(-2700);
    return {
      libraryPlaylists: [{ tracks: this.createTrackCollection() }],
      delete: (specifier: object) =>
        this.sendEvent(() => this.library.deleteTrack(this.resolveTrack(specifier).persistentId)),
    };
  }

  private createTrackCollection(): object {
    const collection = {
      ...this.createProperties((readProperty) => {
        const tracks = this.library.listTracks();
        if (tracks.length === 0) throw createScriptingError(-1728);
        return tracks.map(readProperty);
      }),
      whose:
        ({ persistentID }: { persistentID: string }) =>
        () =>
          this.sendEvent(() =>
            this.library.getTrack(persistentID) ? [this.createTrackSpecifier(persistentID)] : [],
          ),
    };
    return Object.defineProperty(collection, 'length', {
      get: () => this.sendEvent(() => this.library.listTracks().length),
    });
  }

  private createTrackSpecifier(persistentId: string): object {
    const specifier: object = this.createProperties((readProperty) =>
      readProperty(this.resolveTrack(specifier)),
    );
    this.specifierIds.set(specifier, persistentId);
    return specifier;
  }

  private resolveTrack(specifier: object): MockTrack {
    const track = this.library.getTrack(this.specifierIds.get(specifier) ?? '');
    if (!track) throw createScriptingError(-1728);
    return track;
  }

  /** Returns one function per property. Each call is one Apple event. */
  private createProperties(read: (readProperty: (track: MockTrack) => unknown) => unknown): object {
    const overrides = this.propertyOverrides;
    return Object.fromEntries(
      Object.entries(PROPERTY_READERS).map(([name, readProperty]) => [
        name,
        () =>
          this.sendEvent(() =>
            read(overrides.has(name) ? () => overrides.get(name) : readProperty),
          ),
      ]),
    );
  }

  private sendEvent<Result>(handleEvent: () => Result): Result {
    this.eventCount += 1;
    this.onEvent(this.eventCount);
    try {
      return handleEvent();
    } catch (error) {
      if (!(error instanceof MockError)) throw error;
      throw createScriptingError(error.code === 'automationDenied' ? -1743 : -1728);
    }
  }
}
