import type { Companion } from '@regnal/core/warrants';
import { createCommandHandlers } from '@regnal/desktop/src/shared/command-handlers';
import type { CompanionBridge } from '@regnal/desktop/src/shared/companion-bridge';

/** Connects the renderer to the main process's command handlers, with no IPC between them. */
export function createDirectBridge(
  companion: Companion,
  openAutomationSettings: () => Promise<void>,
): CompanionBridge {
  return {
    ...createCommandHandlers(companion, openAutomationSettings),
    subscribe: companion.store.subscribe,
  };
}
