import { ReignOrder } from '../reign/reign-order';
import { QueuePlanner } from './queue-planner';

async function createOfflinePlanner() {
  const order = await ReignOrder.create(['a', 'b', 'c', 'd']);
  const planner = new QueuePlanner({ order, isRunning: true });
  planner.setDownloadedSongs(['d', 'x', 'b']);
  return { order, planner, firstPlan: planner.listUpcomingEntryIds(null, 99) };
}

test('offline, plans only the downloaded songs, in play order', async () => {
  const { firstPlan } = await createOfflinePlanner();

  expect(firstPlan).toEqual(['b', 'd']);
});

test('offline, drops an entry once it is consumed', async () => {
  const { order, planner } = await createOfflinePlanner();

  order.consumeEntry('b');

  expect(planner.listUpcomingEntryIds(null, 99)).toEqual(['d']);
});

test('offline, plans a downloaded song that joins the order', async () => {
  const { order, planner } = await createOfflinePlanner();

  order.addInsertedEvent({ entryId: 'x', sortKey: 1.5 });
  order.sortInsertions();
  planner.handleOrderChange();

  expect(planner.listUpcomingEntryIds(null, 99)).toEqual(['b', 'x', 'd']);
});
