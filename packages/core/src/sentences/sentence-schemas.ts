import { z } from 'zod';

import type { Pardon, Sentence } from '../api';
import type { AppErrorCode } from '../errors';

const stateSchema = z.enum(['awaiting', 'struck', 'spared']);

const newSentenceSchema = z.object({
  id: z.string(),
  libraryId: z.string(),
  title: z.string(),
  artist: z.string(),
  album: z.string(),
  durationMs: z.number(),
  trackNumber: z.number(),
  discNumber: z.number(),
  artworkUrl: z.string().nullable(),
  sentencedAt: z.string(),
  reignNumber: z.number(),
  hasDuplicate: z.boolean().nullable(),
});

export const sentenceSchema: z.ZodType<Sentence> = newSentenceSchema.extend({
  state: stateSchema,
  stateChangedAt: z.string(),
  sentInWarrantAt: z.string().nullable(),
  revokedInReignNumber: z.number().nullable(),
  claimedAt: z.string().nullable(),
  isPlaylistUpdated: z.boolean(),
});

const newPardonSchema = z.object({
  title: z.string(),
  artist: z.string(),
  pardonedAt: z.string(),
  reignNumber: z.number(),
});

export const pardonSchema: z.ZodType<Pardon> = newPardonSchema.extend({
  libraryId: z.string(),
  isDeleted: z.boolean(),
});

const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createSentence'), sentence: newSentenceSchema }),
  z.object({ type: z.literal('revokeSentence'), sentenceId: z.string(), libraryId: z.string() }),
  z.object({
    type: z.literal('updateSentence'),
    sentenceId: z.string(),
    observation: z.object({
      observedAt: z.string(),
      presence: z.enum(['absent', 'present']).nullish(),
      hasDuplicate: z.boolean().nullish(),
      playlistUpdatedForState: stateSchema.nullish(),
    }),
  }),
  z.object({ type: z.literal('createPardon'), libraryId: z.string(), pardon: newPardonSchema }),
  z.object({ type: z.literal('deletePardon'), libraryId: z.string() }),
  z.object({
    type: z.literal('submitWarrant'),
    warrantId: z.string(),
    sentenceIds: z.array(z.string()),
    createdAt: z.string(),
  }),
]);

/** One request that the listener's action, or the phone's observation, owes the server. */
export type Change = z.infer<typeof changeSchema>;

export const outboxItemSchema = z.object({
  /** Items are sent in the order of this number. */
  index: z.int(),
  change: changeSchema,
  /** An `accepted` item stays in effect until the next pull brings the server's row. */
  status: z.enum(['queued', 'accepted', 'failed']),
  errorCode: z.custom<AppErrorCode>((value) => typeof value === 'string').nullable(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;
