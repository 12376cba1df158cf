import {
  createPardon,
  createSentence,
  deletePardon,
  isRefusal,
  revokeSentence,
  submitWarrant,
  updateSentence,
  type ApiClient,
} from '../api';
import type { AppError } from '../errors';
import type { RecordWriter } from '../storage';
import type { SentenceRepository } from './sentence-repository';
import type { Change, OutboxItem } from './sentence-schemas';

interface OutboxSenderOptions {
  api: ApiClient;
  repository: SentenceRepository;
  writer: RecordWriter;
  /** Publishes and commits the repository after a refusal. */
  saveChanges(): Promise<void>;
  logError(error: unknown): void;
}

/** Sends the outbox in order. Every request is idempotent, so a lost response does no harm. */
export class OutboxSender {
  constructor(private readonly options: OutboxSenderOptions) {}

  /** Rejects on a transient failure, leaving the item queued. A refusal blocks no later item. */
  async sendQueuedChanges(): Promise<void> {
    const { repository, writer } = this.options;
    for (let item = this.findQueuedItem(); item; item = this.findQueuedItem()) {
      const { index } = item;
      await writer.commit();
      try {
        await this.sendChange(item.change);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        await this.recordRefusal(item, error);
        continue;
      }
      const sentItem = repository.outbox.findItem((candidate) => candidate.index === index);
      if (sentItem) repository.outbox.saveItem({ ...sentItem, status: 'accepted' });
    }
    await writer.commit();
  }

  private findQueuedItem(): OutboxItem | undefined {
    return this.options.repository.outbox.findItem(({ status }) => status === 'queued');
  }

  private async sendChange(change: Change): Promise<unknown> {
    const { api, repository } = this.options;
    switch (change.type) {
      case 'createSentence': {
        const { id } = change.sentence;
        const { data } = await createSentence({ ...api, body: change.sentence });
        if (data.id !== id) repository.outbox.replaceSentenceId(id, data.id);
        return data;
      }
      case 'revokeSentence':
        return revokeSentence({ ...api, path: { id: change.sentenceId } });
      case 'updateSentence':
        return updateSentence({
          ...api,
          path: { id: change.sentenceId },
          body: change.observation,
        });
      case 'createPardon':
        return createPardon({ ...api, path: { libraryId: change.libraryId }, body: change.pardon });
      case 'deletePardon':
        return deletePardon({ ...api, path: { libraryId: change.libraryId } });
      case 'submitWarrant': {
        const sentenceIds = change.sentenceIds.filter((id) => !this.findQueuedRevocation(id));
        if (sentenceIds.length === 0) return null;
        return submitWarrant({ ...api, body: { id: change.warrantId, sentenceIds } });
      }
    }
  }

  private async recordRefusal(item: OutboxItem, error: AppError): Promise<void> {
    const { repository, saveChanges, logError } = this.options;
    const { change } = item;
    const revocation =
      change.type === 'createSentence' ? this.findQueuedRevocation(change.sentence.id) : undefined;

    if (change.type === 'updateSentence') {
      // The listener did not ask for an observation, and the next check repeats it.
      repository.outbox.deleteItems((candidate) => candidate.index === item.index);
      if (error.code !== 'not_found') logError(error);
    } else if (change.type === 'createSentence' && revocation) {
      // The listener has already taken this sentence back, so nothing is left to decide.
      repository.outbox.deleteItems(
        ({ index }) => index === item.index || index === revocation.index,
      );
      repository.markRatingStale(change.sentence.libraryId);
    } else {
      repository.outbox.saveItem({ ...item, status: 'failed', errorCode: error.code });
      if (change.type === 'createPardon' || change.type === 'deletePardon') {
        repository.markRatingStale(change.libraryId);
      }
    }
    await saveChanges();
  }

  private findQueuedRevocation(sentenceId: string): OutboxItem | undefined {
    return this.options.repository.outbox.findItem(
      ({ change, status }) =>
        status === 'queued' && change.type === 'revokeSentence' && change.sentenceId === sentenceId,
    );
  }
}
