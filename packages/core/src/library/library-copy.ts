import { TaskQueue, yieldToEventLoop } from '../async';
import { AppError } from '../errors';
import type { LibraryStore, RecordStore } from '../ports';
import type { LibrarySong } from '../songs';
import { parseRecord } from '../storage';
import { INITIAL_SCAN_RECORD, type ScanRecord, scanRecordSchema } from './scan-record';

const COLLECTION = 'library';
const RECORD_KEY = 'scan';
const READ_BATCH_SIZE = 5_000;

export interface ScannedIds {
  playableIds: string[];
  unplayableIds: string[];
}

/** The phone's copy of the library, and the record of the scans that fill it. */
export class LibraryCopy {
  private currentRecord = INITIAL_SCAN_RECORD;
  private readonly writeQueue = new TaskQueue();
  private isClosed = false;

  constructor(
    readonly songs: LibraryStore,
    private readonly records: RecordStore,
  ) {}

  get record(): ScanRecord {
    return this.currentRecord;
  }

  async load(): Promise<void> {
    const value = await this.records.readRecord(COLLECTION, RECORD_KEY);
    if (value === null) return;
    this.currentRecord = parseRecord(scanRecordSchema, value, `${COLLECTION}/${RECORD_KEY}`);
  }

  updateRecord(changes: Partial<ScanRecord>): Promise<void> {
    return this.runWrite(async () => {
      const record = { ...this.currentRecord, ...changes };
      const value = JSON.stringify(record);
      await this.records.commit([{ type: 'put', collection: COLLECTION, key: RECORD_KEY, value }]);
      this.currentRecord = record;
    });
  }

  /** Tags `songs` with the number of the current scan. */
  saveSongs(songs: readonly LibrarySong[]): Promise<void> {
    return this.runWrite(() => this.songs.saveSongs(songs, this.record.scanNumber));
  }

  deleteUnseenSongs(): Promise<void> {
    return this.runWrite(() => this.songs.deleteSongsBeforeScan(this.record.scanNumber));
  }

  /** Lists the songs that the current scan has seen. */
  listSeenIds(): Promise<ScannedIds> {
    return this.listIds(this.record.scanNumber, this.record.scanNumber);
  }

  /** Lists the songs known since the applied scan that the current scan has not seen. */
  listUnseenIds(): Promise<ScannedIds> {
    const { appliedScan, scanNumber } = this.record;
    return this.listIds(appliedScan?.scanNumber ?? scanNumber, scanNumber - 1);
  }

  /** Waits for the write in progress, and refuses later ones. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue.waitUntilIdle();
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.writeQueue.run(() => {
      if (this.isClosed) throw new AppError('storage_unavailable', 'The library copy is closed.');
      return write();
    });
  }

  private async listIds(firstScanNumber: number, lastScanNumber: number): Promise<ScannedIds> {
    const ids: ScannedIds = { playableIds: [], unplayableIds: [] };
    for (let scanNumber = firstScanNumber; scanNumber <= lastScanNumber; scanNumber += 1) {
      let lastLibraryId = '';
      for (;;) {
        const rows = await this.songs.listScannedSongs(scanNumber, lastLibraryId, READ_BATCH_SIZE);
        for (const { libraryId, isPlayable } of rows) {
          (isPlayable ? ids.playableIds : ids.unplayableIds).push(libraryId);
          lastLibraryId = libraryId;
        }
        if (rows.length < READ_BATCH_SIZE) break;
        await yieldToEventLoop();
      }
    }
    return ids;
  }
}
