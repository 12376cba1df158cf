import type { AppleMusicApiClient, ChangeMarker } from '../apple-music';
import { AppError } from '../errors';
import { type LibrarySong, MAX_REIGN_SONG_COUNT } from '../songs';
import type { LibraryCopy } from './library-copy';
import { isSameMarker, type ScanCheckpoint } from './scan-record';

const MAX_PASS_COUNT = 3;

export interface CompleteListing {
  marker: ChangeMarker;
  playableIds: string[];
}

/**
 * Reads Apple's listing into the phone's copy. The listing is paged by offset, so an edit during
 * the reading can repeat or hide songs. It counts as complete only if no song was deleted since
 * the scan began, and the number of distinct songs equals Apple's total.
 */
export class LibraryReader {
  constructor(
    private readonly appleMusic: AppleMusicApiClient,
    private readonly copy: LibraryCopy,
    private readonly reportProgress: (readCount: number, totalCount: number) => void,
  ) {}

  /** Continues from the stored checkpoint, if there is one. */
  async readListing(): Promise<CompleteListing> {
    let marker = await this.appleMusic.getChangeMarker('background');
    for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
      await this.readRemainingPages(await this.prepareCheckpoint(marker));

      const markerBefore = marker;
      marker = await this.appleMusic.getChangeMarker('background');
      if (!isSameMarker(marker, markerBefore)) continue;

      const { playableIds, unplayableIds } = await this.copy.listSeenIds();
      const seenCount = playableIds.length + unplayableIds.length;
      if (seenCount === marker.totalCount) return { marker, playableIds };
      // Songs that a pass missed add to those already seen. A surplus needs a new scan.
      if (seenCount > marker.totalCount) await this.startScan(marker);
      else await this.copy.updateRecord({ checkpoint: { marker, nextOffset: 0 } });
    }
    throw new AppError('library_incomplete', `No complete listing in ${MAX_PASS_COUNT} passes.`);
  }

  /** Returns a checkpoint that is valid at `marker`, keeping the stored progress if possible. */
  private async prepareCheckpoint(marker: ChangeMarker): Promise<ScanCheckpoint> {
    if (marker.totalCount > MAX_REIGN_SONG_COUNT) {
      const message = `totalCount ${marker.totalCount} exceeds ${MAX_REIGN_SONG_COUNT}.`;
      throw new AppError('library_too_large', message);
    }
    const { checkpoint } = this.copy.record;
    if (!checkpoint) return this.startScan(marker);
    if (isSameMarker(checkpoint.marker, marker)) return checkpoint;

    const addedSongs = await this.findAddedSongs(checkpoint.marker, marker);
    if (!addedSongs) return this.startScan(marker);
    // Additions move unread songs to higher offsets only, so the progress stays valid.
    await this.copy.saveSongs(addedSongs);
    const updatedCheckpoint = { ...checkpoint, marker };
    await this.copy.updateRecord({ checkpoint: updatedCheckpoint });
    return updatedCheckpoint;
  }

  /** Returns null unless the two markers differ only by additions that fit on one page. */
  private async findAddedSongs(
    before: ChangeMarker,
    after: ChangeMarker,
  ): Promise<LibrarySong[] | null> {
    const addedCount = after.totalCount - before.totalCount;
    if (addedCount <= 0) return null;
    const songs = await this.appleMusic.listNewestSongs();
    const hasOnlyAdditions =
      songs[0]?.libraryId === after.newestLibraryId &&
      songs[addedCount]?.libraryId === before.newestLibraryId;
    return hasOnlyAdditions ? songs.slice(0, addedCount) : null;
  }

  private async startScan(marker: ChangeMarker): Promise<ScanCheckpoint> {
    const checkpoint = { marker, nextOffset: 0 };
    await this.copy.updateRecord({ scanNumber: this.copy.record.scanNumber + 1, checkpoint });
    return checkpoint;
  }

  private readRemainingPages({ marker, nextOffset: startOffset }: ScanCheckpoint): Promise<void> {
    this.reportProgress(startOffset, marker.totalCount);
    return this.appleMusic.readSongPages(
      startOffset,
      marker.totalCount,
      async (songs, nextOffset) => {
        await this.copy.saveSongs(songs);
        await this.copy.updateRecord({ checkpoint: { marker, nextOffset } });
        this.reportProgress(nextOffset, marker.totalCount);
      },
    );
  }
}
