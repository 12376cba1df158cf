import type { AccountService } from '../account';
import { getState, isRefusal, REQUEST_TIMEOUT_MS, updateReign, type ApiClient } from '../api';
import { yieldToEventLoop } from '../async';
import type { AppErrorCode } from '../errors';
import type { NowPlaying, PlaybackService } from '../playback';
import { prepareReignMerge, prepareReignUpload, resetReignUpload, type LocalReign } from '../reign';
import { ROW_BATCH_SIZE, type SentenceRepository } from '../sentences';
import type { StoredValue, UserDatabase } from '../storage';

/** A whole order is several megabytes, which a slow connection cannot move in 10 s. */
const TRANSFER_TIMEOUT_MS = 120_000;

interface StateExchangeOptions {
  api: ApiClient;
  database: UserDatabase;
  /** How much of the server's change history this device has merged. Null before the first pull. */
  cursor: StoredValue<number | null>;
  account: AccountService;
  reign: LocalReign;
  repository: SentenceRepository;
  nowPlaying: NowPlaying;
  playback: PlaybackService;
}

export interface PushResult {
  hasRemoteChanges: boolean;
  refusalCode: AppErrorCode | null;
}

/** The two halves of a sync: `GET /state` with its merge, and `PUT /reign`. */
export class StateExchange {
  private hasPullFailed = false;

  constructor(private readonly options: StateExchangeOptions) {}

  get cursor(): number | null {
    return this.options.cursor.get();
  }

  async pullState(): Promise<void> {
    const { api, database, cursor, account, reign, repository, playback } = this.options;
    const mergeAccount = account.prepareMerge();
    const timeout = this.hasPullFailed ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const query = { cursor: this.cursor ?? 0, reignId: reign.records.serverReign.get()?.id };
    this.hasPullFailed = true;
    const { data: state } = await getState({ ...api, query, timeout });
    this.hasPullFailed = false;

    // Entries that the player passed count before the merge can replace or exclude them.
    await playback.refresh();
    await reign.structureQueue.run(async () => {
      const { chunks } = database.storage;
      const mergeRows = await repository.prepareMerge(state);
      const mergeReign = await prepareReignMerge(reign, state.reign, state.pastReigns, chunks);
      mergeAccount(state);
      const changedLibraryIds = mergeRows();
      // If a crash stores the rows without the cursor, the next pull only repeats them.
      if (changedLibraryIds.length > ROW_BATCH_SIZE) await yieldToEventLoop();
      const merge = mergeReign(changedLibraryIds);
      if (state.cursor < query.cursor) resetReignUpload(reign);
      cursor.set(state.cursor);
      const isCurrentReign = state.reign !== null && state.reign.id === reign.header?.id;
      await playback.applyRemoteState((isCurrentReign && state.reign?.playback) || null, merge);
      if (merge.isReplaced && reign.header) await chunks.deleteChunksExcept(reign.header.id);
    });
  }

  /** Rejects on a transient failure. After a refusal, the changes stay unsent. */
  async pushReign(): Promise<PushResult> {
    const { api, database, cursor, reign, nowPlaying } = this.options;
    let playbackUpload = nowPlaying.prepareUpload();
    for (;;) {
      const upload = prepareReignUpload(reign);
      if (!upload || (!upload.hasChanges && !playbackUpload)) break;
      const body = { ...upload.update, cursor: this.cursor ?? 0, playback: playbackUpload?.update };
      await database.writer.commit();
      try {
        const timeout = upload.isLarge ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
        const { data } = await updateReign({ ...api, body, timeout });
        if (data.reignId !== body.id) return { hasRemoteChanges: true, refusalCode: null };
        upload.markSent();
        playbackUpload?.markSent();
        playbackUpload = null;
        if (!data.hasRemoteChanges) cursor.set(data.cursor);
        await database.writer.commit();
        if (data.hasRemoteChanges) return { hasRemoteChanges: true, refusalCode: null };
        if (!upload.isLarge) break;
      } catch (error) {
        if (!isRefusal(error)) throw error;
        if (error.code !== 'reign_unknown' || body.creation) {
          return { hasRemoteChanges: false, refusalCode: error.code };
        }
        resetReignUpload(reign);
      }
    }
    return { hasRemoteChanges: false, refusalCode: null };
  }
}
