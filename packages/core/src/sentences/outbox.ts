import { readParsedCollection, type UserDatabase } from '../storage';
import { outboxItemSchema, type Change, type OutboxItem } from './sentence-schemas';

export const OUTBOX_COLLECTION = 'outbox';

/** The durable, ordered list of changes that the server's rows do not reflect yet. */
export class Outbox {
  /** A Map iterates in insertion order, which is the order of `index`. */
  private readonly itemsByIndex = new Map<number, OutboxItem>();
  private nextIndex = 0;

  constructor(private readonly database: UserDatabase) {}

  async load(): Promise<void> {
    const { records } = this.database.storage;
    const items = await readParsedCollection(records, OUTBOX_COLLECTION, outboxItemSchema);
    for (const item of items.sort((a, b) => a.index - b.index)) {
      this.itemsByIndex.set(item.index, item);
      this.nextIndex = item.index + 1;
    }
  }

  listItems(): OutboxItem[] {
    return [...this.itemsByIndex.values()];
  }

  findItem(predicate: (item: OutboxItem) => boolean): OutboxItem | undefined {
    for (const item of this.itemsByIndex.values()) {
      if (predicate(item)) return item;
    }
    return undefined;
  }

  addChange(change: Change): void {
    this.saveItem({ index: this.nextIndex++, change, status: 'queued', errorCode: null });
  }

  saveItem(item: OutboxItem): void {
    this.itemsByIndex.set(item.index, item);
    this.database.writer.put(OUTBOX_COLLECTION, String(item.index), JSON.stringify(item));
  }

  /** Returns the deleted items. */
  deleteItems(predicate: (item: OutboxItem) => boolean): OutboxItem[] {
    const items = this.listItems().filter(predicate);
    for (const { index } of items) {
      this.itemsByIndex.delete(index);
      this.database.writer.delete(OUTBOX_COLLECTION, String(index));
    }
    return items;
  }

  /** Points every item at the sentence that another device stored first for the same song. */
  replaceSentenceId(localId: string, serverId: string): void {
    const replaceId = (id: string): string => (id === localId ? serverId : id);
    for (const item of this.listItems()) {
      const change = mapSentenceIds(item.change, replaceId);
      this.saveItem({ ...item, change });
    }
  }
}

function mapSentenceIds(change: Change, mapId: (id: string) => string): Change {
  switch (change.type) {
    case 'createSentence':
      return { ...change, sentence: { ...change.sentence, id: mapId(change.sentence.id) } };
    case 'revokeSentence':
    case 'updateSentence':
      return { ...change, sentenceId: mapId(change.sentenceId) };
    case 'submitWarrant':
      return { ...change, sentenceIds: change.sentenceIds.map(mapId) };
    case 'createPardon':
    case 'deletePardon':
      return change;
  }
}
