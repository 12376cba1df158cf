import { filterInBatches, subtractInBatches, yieldToEventLoop } from '../async';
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
      return this.createReign(reign.listKnownLibraryIds());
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
      const knownIds = reign.listKnownLibraryIds().concat(reign.unavailable.get().libraryIds);
      this.replaceUnavailableSongs(new Set(await subtractInBatches(knownIds, playableLibraryIds)));

      await yieldToEventLoop();
      reign.insertMissingSongs(
        await filterInBatches(playableLibraryIds, (id) => reign.order.isEntryMissing(id)),
      );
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
    const eligibleIds = await reign.listEligibleLibraryIds(libraryIds);
    if (eligibleIds.length === 0) return false;
    const unavailableIds = new Set(reign.unavailable.get().libraryIds);
    const carriedIds = await filterInBatches(libraryIds, (id) => unavailableIds.has(id));

    await yieldToEventLoop();
    const baseOrder = shuffleItems(eligibleIds, getRandomBytes);
    const id = generateUuid(getRandomBytes);
    await yieldToEventLoop();
    await writeBaseOrder(database.storage.chunks, id, baseOrder);
    const order = await ReignOrder.create(baseOrder);

    this.summarizeEndedReign();
    reign.replaceReign(
      {
        id,
        number: (reign.header?.number ?? 0) + 1,
        startedAt: new Date(clock.now()).toISOString(),
        endedAt: null,
        baseSongCount: baseOrder.length,
      },
      order,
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
