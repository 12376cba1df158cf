import type { CompanionCommands, CompanionState } from '@regnal/core/warrants';

export interface BridgeCommands extends CompanionCommands {
  getState(): Promise<CompanionState>;
  /** Opens the Automation page of System Settings. */
  openAutomationSettings(): Promise<void>;
}

/** Everything that the renderer can do. It has no token, no file system and no network. */
export interface CompanionBridge extends BridgeCommands {
  /** Returns a function that removes `listener`. */
  subscribe(listener: (state: CompanionState) => void): () => void;
}

export type CommandName = keyof BridgeCommands;

/** The IPC allowlist. Each name is also its channel. */
export const COMMAND_NAMES = [
  'getState',
  'loadQueue',
  'pair',
  'unpair',
  'pickTrack',
  'clearPick',
  'executeWarrant',
  'stopExecution',
  'openAutomationSettings',
] as const satisfies readonly CommandName[];

export const STATE_CHANNEL = 'stateChanged';

/** The property of `window` that holds the bridge. */
export const BRIDGE_KEY = 'regnal';
