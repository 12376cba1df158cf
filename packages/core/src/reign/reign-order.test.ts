import { ReignOrder } from './reign-order';

async function createOrder({ excluded = [], revocationCounts = {}, inserted = {} } = {}) {
  const order = await ReignOrder.create(['a', 'b', 'c']);
  for (const [entryId, sortKey] of Object.entries(inserted)) {
    order.addInsertedEvent({ entryId, sortKey });
  }
  order.rebuild({
    excludedLibraryIds: new Set(excluded),
    revocationCounts: new Map(Object.entries(revocationCounts)),
  });
  return order;
}

function listEntryIds(order) {
  return order.listNextEntryIds(Infinity, () => true);
}

test('places inserted entries by their sort keys', async () => {
  const order = await createOrder({ inserted: { last: 9, middle: 0.5, first: -1 } });

  expect(listEntryIds(order)).toEqual(['first', 'a', 'middle', 'b', 'c', 'last']);
});

test('orders equal sort keys by ID', async () => {
  const order = await createOrder({ inserted: { y: 0.5, x: 0.5 } });

  expect(listEntryIds(order)).toEqual(['a', 'x', 'y', 'b', 'c']);
});

test('leaves out excluded songs', async () => {
  const order = await createOrder({ excluded: ['b', 'x'], inserted: { x: 5 } });

  expect(listEntryIds(order)).toEqual(['a', 'c']);
});

test('schedules only the entry at the current revocation count', async () => {
  const order = await createOrder({
    revocationCounts: { a: 2 },
    inserted: { 'a#1': 0.5, 'a#2': 1.5 },
  });

  expect(listEntryIds(order)).toEqual(['b', 'a#2', 'c']);
});

test('consumes an entry once', async () => {
  const order = await createOrder();

  expect([order.consumeEntry('b'), order.consumeEntry('b')]).toEqual([true, false]);
  expect(order.position).toBe(1);
});

test('does not consume an entry that is not scheduled', async () => {
  const order = await createOrder({ excluded: ['a'] });

  expect(order.consumeEntry('a')).toBe(false);
});

test('finds the eligible songs that have no current entry', async () => {
  const order = await createOrder({
    excluded: ['y'],
    revocationCounts: { a: 1 },
    inserted: { z: 4 },
  });

  expect(order.findMissingEntryIds(['a', 'b', 'x', 'y', 'z'])).toEqual(['a#1', 'x']);
});

test('knows a song that only another base order scheduled', async () => {
  const order = await createOrder();

  order.addConsumedEvent('x');

  expect(order.listKnownLibraryIds()).toContain('x');
});

test('restores a song that is no longer excluded', async () => {
  const order = await createOrder({ excluded: ['a'] });
  listEntryIds(order);

  order.rebuild({ excludedLibraryIds: new Set(), revocationCounts: new Map() });

  expect([listEntryIds(order), order.remainingCount]).toEqual([['a', 'b', 'c'], 3]);
});

test('a rebuild for some songs leaves the others as they are', async () => {
  const order = await createOrder({ excluded: ['a', 'b'] });

  order.rebuild({ excludedLibraryIds: new Set(['c']), revocationCounts: new Map() }, ['b', 'c']);

  expect([listEntryIds(order), order.remainingCount]).toEqual([['b'], 1]);
});

test('does not restore a song that was consumed while excluded', async () => {
  const order = await createOrder({ excluded: ['a'] });
  order.addConsumedEvent('a');

  order.rebuild({ excludedLibraryIds: new Set(), revocationCounts: new Map() });

  expect([listEntryIds(order), order.remainingCount]).toEqual([['b', 'c'], 2]);
});

test('finds the remaining entries of given songs in play order', async () => {
  const order = await createOrder({ revocationCounts: { a: 1 }, inserted: { 'a#1': 5, x: -1 } });
  order.consumeEntry('b');

  expect(order.findRemainingEntryIds(['a', 'b', 'c', 'x', 'y'])).toEqual(['x', 'c', 'a#1']);
});
