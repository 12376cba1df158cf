import type { Companion } from '@regnal/core/warrants';
import { z } from 'zod';

import type { BridgeCommands, CommandName } from './companion-bridge';

const idSchema = z.string().max(64);
const codeSchema = z.string().max(64);
const selectionSchema = z.strictObject({ sentenceId: idSchema, persistentId: idSchema.nullable() });

export type CommandHandlers = {
  [Name in CommandName]: (argument?: unknown) => ReturnType<BridgeCommands[Name]>;
};

/** Each handler validates the renderer's argument, and rejects if it is malformed. */
export function createCommandHandlers(
  companion: Companion,
  openAutomationSettings: () => Promise<void>,
): CommandHandlers {
  return {
    getState: async () => companion.store.getState(),
    loadQueue: () => companion.loadQueue(),
    pair: async (code) => companion.pair(codeSchema.parse(code)),
    unpair: () => companion.unpair(),
    pickTrack: async (selection) => companion.pickTrack(selectionSchema.parse(selection)),
    clearPick: async (sentenceId) => companion.clearPick(idSchema.parse(sentenceId)),
    executeWarrant: async (selections) =>
      companion.executeWarrant(z.array(selectionSchema).parse(selections)),
    stopExecution: () => companion.stopExecution(),
    openAutomationSettings: () => openAutomationSettings(),
  };
}
