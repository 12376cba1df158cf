import type { FailedChange, SentenceRow, SentenceState } from '@regnal/core';
import type { ColorName } from '@regnal/ui';

/** A sentence's state, with `awaiting` divided by what the row is waiting for. */
export type SentenceStatus = SentenceState | 'sent' | 'revocationPending';

export const STATUS_COLORS: Record<SentenceStatus, ColorName> = {
  awaiting: 'danger',
  sent: 'accent',
  revocationPending: 'success',
  struck: 'mutedForeground',
  spared: 'success',
};

export function getSentenceStatus(sentence: SentenceRow): SentenceStatus {
  if (sentence.state !== 'awaiting') return sentence.state;
  if (sentence.isRevocationPending) return 'revocationPending';
  return sentence.sentInWarrantAt === null ? 'awaiting' : 'sent';
}

export function canRevokeSentence(sentence: SentenceRow): boolean {
  return sentence.state === 'awaiting' && !sentence.isRevocationPending;
}

/** True for a change to one sentence, whose failure belongs under that sentence's row. */
export function isSentenceChange({ type }: FailedChange): boolean {
  return type === 'createSentence' || type === 'revokeSentence';
}
