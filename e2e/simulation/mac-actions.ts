import { listSelections } from '@regnal/core/warrants';

import { openActions } from './listener-actions';
import type { Simulation } from './simulation';

/** Opens the companion, pairs it if needed, and loads its queue. Quits if there is nothing to do. */
export async function openQueue(simulation: Simulation): Promise<void> {
  const { mac, mainPhone, world } = simulation;
  world.logAction('mac opens its queue');
  const { companion, process } = mac.launch();
  if (mac.isPaired) {
    await process.completeTask(companion.loadQueue());
  } else {
    const actions = await openActions(simulation, mainPhone);
    const code = await actions?.createPairingCode();
    if (code) await process.completeTask(companion.pair(code));
  }
  if (companion.store.getState().rows.length === 0) process.kill();
}

/** Starts to execute the open queue and returns, so that the next actions race with it. */
export async function executeQueue(simulation: Simulation): Promise<void> {
  const { mac, world } = simulation;
  const { companion, process } = mac;
  if (!companion || !process?.isAlive) return;

  for (const { sentence, match } of companion.store.getState().rows) {
    if (match.type !== 'ambiguous' || world.random.getBoolean(0.2)) continue;
    const [song] = world.library.getSongs([sentence.libraryId]);
    const persistentId = song?.persistentId ?? null;
    mac.pickedTrackIds.set(sentence.id, persistentId);
    await process.completeTask(companion.pickTrack({ sentenceId: sentence.id, persistentId }));
  }
  const musicAppFault = world.random.getBoolean(0.1) ? 'reverted' : 'none';
  world.library.updateSettings({ musicAppFault });
  if (world.random.getBoolean(0.3)) process.writesUntilCrash = world.random.getInteger(1, 3);
  world.logAction(`mac executes (Music fault: ${musicAppFault})`);
  void companion.executeWarrant(listSelections(companion.store.getState().rows));
}
