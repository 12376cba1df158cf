import type { CompanionState } from '@regnal/core/warrants';
import { contextBridge, ipcRenderer, type IpcRendererEvent } from 'electron';

import { BRIDGE_KEY, COMMAND_NAMES, STATE_CHANNEL } from '../shared/companion-bridge';

const commands = Object.fromEntries(
  COMMAND_NAMES.map((name) => [name, (argument: unknown) => ipcRenderer.invoke(name, argument)]),
);

function subscribe(listener: (state: CompanionState) => void): () => void {
  const handleEvent = (_event: IpcRendererEvent, state: CompanionState) => listener(state);
  ipcRenderer.on(STATE_CHANNEL, handleEvent);
  return () => void ipcRenderer.off(STATE_CHANNEL, handleEvent);
}

contextBridge.exposeInMainWorld(BRIDGE_KEY, { ...commands, subscribe });
