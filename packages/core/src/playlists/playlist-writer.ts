import { AppError } from '../errors';
import type { ClockPort, PlaylistPort } from '../ports';
import type { PlaylistWrite } from './playlist-plan';
import type { PlaylistRecord } from './playlist-record';
import { PLAYLIST_NAMES, type PlaylistKind } from './types';

/** For this long after an attempt to create a playlist, not finding it proves nothing. */
const VISIBILITY_TIMEOUT_MS = 5 * 60_000;

const PLAYLIST_DESCRIPTIONS: Record<PlaylistKind, string> = {
  banished: 'Songs you banished in Regnal that are still in your library.',
  pardoned: 'Songs you pardoned in Regnal.',
};

/** Writes to one playlist, which it creates if it is missing, and never twice. */
export class PlaylistWriter {
  constructor(
    readonly record: PlaylistRecord,
    private readonly port: PlaylistPort,
    private readonly clock: ClockPort,
  ) {}

  /** `writes` must all have the same `type`. Rejects unless Apple confirms them. */
  async writeBatch(type: PlaylistWrite['type'], writes: readonly PlaylistWrite[]): Promise<void> {
    const libraryIds = writes.map((write) => write.libraryId);
    // If the response is lost and the register changes back, this entry asks for the reverse write.
    await this.record.saveEntries(libraryIds.map((libraryId) => ({ libraryId, revision: null })));

    const playlistId = await this.findPlaylistId();
    if (type === 'add') {
      const targetId = playlistId ?? (await this.createPlaylist());
      await this.handleEditResult(await this.port.addSongs(targetId, libraryIds));
    } else if (playlistId !== null) {
      await this.handleEditResult(await this.port.removeSongs(playlistId, libraryIds));
    }
    await this.record.saveEntries(writes);
  }

  /** Returns null if there is no playlist, and throws if there may be one that is not visible. */
  private async findPlaylistId(): Promise<string | null> {
    const { identity, kind } = this.record;
    if (identity.playlistId !== null) return identity.playlistId;

    // Sorted, so that every phone picks the same playlist if the name is used twice.
    const [playlistId] = (await this.port.findPlaylistIds(PLAYLIST_NAMES[kind])).sort();
    if (playlistId === undefined) {
      this.requireVisibilityTimeout();
      return null;
    }
    await this.record.updateIdentity({ playlistId });
    return playlistId;
  }

  private async createPlaylist(): Promise<string> {
    const { kind } = this.record;
    await this.record.updateIdentity({ creationStartedAt: this.clock.now() });
    const playlistId = await this.port.createPlaylist(
      PLAYLIST_NAMES[kind],
      PLAYLIST_DESCRIPTIONS[kind],
    );
    await this.record.updateIdentity({ playlistId });
    return playlistId;
  }

  private async handleEditResult(isPlaylistFound: boolean): Promise<void> {
    if (!isPlaylistFound) {
      this.requireVisibilityTimeout();
      await this.record.clear();
      throw new AppError('playlist_update_failed', `The ${this.record.kind} playlist was deleted.`);
    }
    if (this.record.identity.creationStartedAt !== null) {
      await this.record.updateIdentity({ creationStartedAt: null });
    }
  }

  private requireVisibilityTimeout(): void {
    const { identity, kind } = this.record;
    if (identity.creationStartedAt === null) return;
    // The absolute value covers a clock that was set back.
    if (Math.abs(this.clock.now() - identity.creationStartedAt) < VISIBILITY_TIMEOUT_MS) {
      throw new AppError('playlist_update_failed', `The new ${kind} playlist is not visible yet.`);
    }
  }
}
