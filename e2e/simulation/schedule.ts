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

async function submitAndReview(simulation: Simulation, device: ListenerDevice): Promise<void> {
  await (await openActions(simulation, device))?.submitWarrant();
  await simulation.world.scheduler.advance(1_000);
  if (simulation.world.rollChance(0.5)) await executeQueue(simulation);
  else await openQueue(simulation);
}

async function revokeDuringExecution(simulation: Simulation, device: ListenerDevice) {
  const { random, scheduler } = simulation.world;
  await executeQueue(simulation);
  await scheduler.advance(random.getInteger(0, 3_000));
  await (await openActions(simulation, device))?.revokeSentence();
}

const WEIGHTED_ACTIONS: [weight: number, Action][] = [
  [7, inApp((actions) => actions.play())],
  [2, inApp((actions) => actions.pause())],
  [6, inApp((actions) => actions.skipSongs(2))],
  [3, inApp((actions) => actions.skipSongs(12))],
  [2, inApp((actions) => actions.beginNextReign())],
  [8, inApp((actions) => actions.createSentence())],
  [5, inApp((actions) => actions.revokeSentence())],
  [5, inApp((actions) => actions.togglePardon())],
  [1, inApp((actions) => actions.submitWarrant())],
  [1, inApp((actions) => actions.resolveFailedChanges(0.5))],
  [1, inApp((actions) => actions.scanLibrary())],
  [3, inApp((actions) => actions.purchase(0.3))],
  [2, submitAndReview],
  [2, revokeDuringExecution],
  [5, editAndScan],
  [6, environment.wait],
  [1, environment.skipTime],
  [4, environment.lockScreen],
  [8, environment.toggleConnection],
  [4, environment.changeFaultRate],
  [4, environment.scheduleCrash],
  [1, environment.forceQuit],
  [1, environment.skewClock],
  [1, environment.expireSessions],
  [1, environment.refundPurchase],
  [1, environment.injectAppleFault],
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
  if (world.rollChance(0.85)) await firstActions?.purchase(0);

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
