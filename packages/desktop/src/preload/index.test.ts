import { contextBridge, ipcRenderer } from 'electron';

import { COMMAND_NAMES, STATE_CHANNEL } from '../shared/companion-bridge';
import './index';

jest.mock('electron', () => ({
  contextBridge: { exposeInMainWorld: jest.fn() },
  ipcRenderer: Object.assign(new (require('node:events'))(), { invoke: jest.fn() }),
}));

const [[, bridge]] = contextBridge.exposeInMainWorld.mock.calls;

test('the page gets the allowlisted commands and nothing else', () => {
  expect(Object.keys(bridge)).toEqual([...COMMAND_NAMES, 'subscribe']);
});

test('a command invokes its own channel', () => {
  bridge.pair('K7WQ4');

  expect(ipcRenderer.invoke).toHaveBeenCalledWith('pair', 'K7WQ4');
});

test('a listener receives the state without the IPC event, until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = bridge.subscribe(listener);

  ipcRenderer.emit(STATE_CHANNEL, { sender: ipcRenderer }, { phase: 'review' });
  unsubscribe();
  ipcRenderer.emit(STATE_CHANNEL, { sender: ipcRenderer }, { phase: 'finished' });

  expect(listener.mock.calls).toEqual([[{ phase: 'review' }]]);
});
