import { checkConvergence } from './convergence';
import * as environment from './environment-actions';
import { openActions, type ListenerActions } from './listener-actions';
import { formatError, type ListenerDevice } from './listener-device';
import { executeQueue, openQueue } from './mac-actions';
import { Simulation } from './simulation';
import type { World } from './world';

type Action = (simulation: Simulation, device: ListenerDevice) => unknown;

const STEP_COUNT = 30;
/** The wait after an action is usually too short for its sync to finish. */
const MAX_WAIT_TIMES_MS = [0, 200, 1_000, 8_000];

function inApp(act: (actions: ListenerActions) => Promise<unknown>): Action {
  return async (simulation, device) => {
    const actions = await openActions(simulation, device);
    if (actions) await act(actions);
  };
}

async function editAndScan(simulation: Simulation, device: ListenerDevice): Promise<void> {
  environment.editLibrary(simulation);
  if (simulation.world.rollChance(0.4))
    await (await openActions(simulation, device))?.scanLibrary();
}

/** Goes from banishing to deleting, often with a revocation before or during the execution. */
async function sendWarrantToMac(simulation: Simulation, device: ListenerDevice): Promise<void> {
  const { world, devices } = simulation;
  const { random, scheduler } = world;
  const revokeSentence = async (): Promise<void> => {
    await (await openActions(simulation, random.pickItem(devices)))?.revokeSentence();
    await scheduler.advance(random.getInteger(0, 1_000));
  };
  await (await openActions(simulation, device))?.createSentence();
  if (!(await (await openActions(simulation, device))?.submitWarrant())) return;
  await scheduler.advance(1_500);
  await openQueue(simulation);
  if (world.rollChance(0.2)) environment.editLibrary(simulation);
  if (world.rollChance(0.25)) await revokeSentence();
  await executeQueue(simulation);
  await scheduler.advance(random.getInteger(0, 3_000));
  if (world.rollChance(0.5)) await revokeSentence();
}

const WEIGHTED_ACTIONS: [weight: number, Action][] = [
  [14, inApp((actions) => actions.play())],
  [4, inApp((actions) => actions.pause())],
  [12, inApp((actions) => actions.skipSongs(2))],
  [6, inApp((actions) => actions.skipSongs(12))],
  [4, inApp((actions) => actions.beginNextReign())],
  [16, inApp((actions) => actions.createSentence())],
  [10, inApp((actions) => actions.revokeSentence())],
  [10, inApp((actions) => actions.togglePardon())],
  [2, inApp((actions) => actions.submitWarrant())],
  [2, inApp((actions) => actions.resolveFailedChanges(0.5))],
  [2, inApp((actions) => actions.scanLibrary())],
  [6, inApp((actions) => actions.purchase(0.3))],
  [10, sendWarrantToMac],
  [10, editAndScan],
  [12, environment.wait],
  [2, environment.skipTime],
  [8, environment.lockScreen],
  [16, environment.toggleConnection],
  [8, environment.changeFaultRate],
  [8, environment.scheduleCrash],
  [2, environment.forceQuit],
  [2, environment.skewClock],
  [2, environment.expireSessions],
  [1, environment.refundPurchase],
  [2, environment.injectAppleFault],
];

/** Each schedule leaves some actions out, which makes long runs of the others more likely. */
function selectActions(world: World): Action[] {
  return WEIGHTED_ACTIONS.filter(() => world.rollChance(0.75)).flatMap(([weight, action]) =>
    new Array<Action>(weight).fill(action),
  );
}

async function runSteps(simulation: Simulation): Promise<void> {
  const { world, mainPhone, devices } = simulation;
  const { random, scheduler } = world;
  if (world.rollChance(0.2)) await environment.scheduleCrash(simulation, mainPhone);
  const firstActions = await openActions(simulation, mainPhone);
  if (world.rollChance(0.9)) await firstActions?.purchase(0);

  const actions = selectActions(world);
  let device = mainPhone;
  for (let step = 0; step < STEP_COUNT && world.violations.length === 0; step++) {
    if (world.rollChance(0.4)) device = random.pickItem(devices);
    await random.pickItem(actions)(simulation, device);
    await scheduler.advance(random.getInteger(0, random.pickItem(MAX_WAIT_TIMES_MS)));
  }
}

/** Runs the schedule of `world`'s seed. The outcome is in `world.violations`. */
export async function runSchedule(world: World): Promise<void> {
  try {
    const simulation = new Simulation(world);
    await runSteps(simulation);
    if (world.violations.length === 0) await checkConvergence(simulation);
  } catch (error) {
    world.check(false, `Exception: ${formatError(error)}`);
  }
}
