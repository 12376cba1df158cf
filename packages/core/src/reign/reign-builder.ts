import { forEachInBatches, yieldToEventLoop } from '../async';
import { generateUuid } from '../ids';
import type { ClockPort, RandomByteSource } from '../ports';
import { shuffleItems } from '../shuffle';
import type { UserDatabase } from '../storage';
import { writeBaseOrder } from './base-order-storage';
import type { LocalReign } from './local-reign';
import { ReignOrder } from './reign-order';

interface ReignBuilderOptions {
  reign: LocalReign;
  database: UserDatabase;
  clock: ClockPort;
  getRandomBytes: RandomByteSource;
}

/** Decides which songs a reign holds: it shuffles new reigns, and applies library scans. */
export class ReignBuilder {
  constructor(private readonly options: ReignBuilderOptions) {}

  /** Resolves to false if no song is eligible. Does nothing while a reign is running. */
  beginNextReign(): Promise<boolean> {
    const { reign } = this.options;
    return reign.structureQueue.run(async () => {
      if (reign.isRunning) return true;
      return this.createReign([...reign.getKnownLibraryIds()]);
    });
  }

  /** Begins Reign 1, or brings the current reign in line with the library. */
  applyCompleteScan(playableLibraryIds: readonly string[]): Promise<void> {
    const { reign, database } = this.options;
    return reign.structureQueue.run(async () => {
      if (!reign.header) {
        await this.createReign(playableLibraryIds);
        return;
      }
      // Songs that left during the previous reign stay listed, or a device that is still in that
      // reign would carry them into this one.
      const missingLibraryIds = reign.getKnownLibraryIds();
      for (const libraryId of reign.unavailable.get().libraryIds) missingLibraryIds.add(libraryId);
      await yieldToEventLoop();
      await forEachInBatches(playableLibraryIds, (libraryId) =>
        missingLibraryIds.delete(libraryId),
      );
      this.replaceUnavailableSongs(missingLibraryIds);

      await yieldToEventLoop();
      const newEntryIds = reign.order.findMissingEntryIds(playableLibraryIds);
      await yieldToEventLoop();
      reign.insertEntries(newEntryIds);
      await database.writer.commit();
    });
  }

  private replaceUnavailableSongs(missingLibraryIds: ReadonlySet<string>): void {
    const { reign } = this.options;
    const previousIds = reign.unavailable.get().libraryIds;
    const isUnchanged =
      previousIds.length === missingLibraryIds.size &&
      previousIds.every((libraryId) => missingLibraryIds.has(libraryId));
    if (isUnchanged) return;
    const libraryIds = [...missingLibraryIds];
    reign.unavailable.set({ libraryIds, unsent: { libraryIds, isReplacement: true } });
    reign.rebuildOrder();
  }

  private async createReign(libraryIds: readonly string[]): Promise<boolean> {
    const { reign, database, clock, getRandomBytes } = this.options;
    await yieldToEventLoop();
    const excludedLibraryIds = reign.getExcludedLibraryIds();
    const eligibleIds = libraryIds.filter((libraryId) => !excludedLibraryIds.has(libraryId));
    if (eligibleIds.length === 0) return false;
    const unavailableIds = new Set(reign.unavailable.get().libraryIds);
    const carriedIds = libraryIds.filter((libraryId) => unavailableIds.has(libraryId));

    await yieldToEventLoop();
    const baseOrder = shuffleItems(eligibleIds, getRandomBytes);
    const id = generateUuid(getRandomBytes);
    await yieldToEventLoop();
    await writeBaseOrder(database.storage.chunks, id, baseOrder);

    this.summarizeEndedReign();
    reign.replaceReign(
      {
        id,
        number: (reign.header?.number ?? 0) + 1,
        startedAt: new Date(clock.now()).toISOString(),
        endedAt: null,
        baseSongCount: baseOrder.length,
      },
      new ReignOrder(baseOrder),
    );
    reign.resendUnavailableSongs(carriedIds);
    reign.rebuildOrder();
    await database.writer.commit();
    await database.storage.chunks.deleteChunksExcept(id);
    return true;
  }

  private summarizeEndedReign(): void {
    const { header, order, records } = this.options.reign;
    if (!header?.endedAt) return;
    const { number, startedAt, endedAt } = header;
    const summary = { number, startedAt, endedAt, songCount: order.position };
    records.pastReigns.set([...records.pastReigns.get(), summary]);
  }
}
