import { ReignOrder } from './reign-order';

function buildOrder({ excluded = [], revocationCounts = {}, inserted = {} } = {}) {
  const order = new ReignOrder(['a', 'b', 'c']);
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

test('places inserted entries by their sort keys', () => {
  const order = buildOrder({ inserted: { last: 9, middle: 0.5, first: -1 } });

  expect(listEntryIds(order)).toEqual(['first', 'a', 'middle', 'b', 'c', 'last']);
});

test('orders equal sort keys by ID', () => {
  const order = buildOrder({ inserted: { y: 0.5, x: 0.5 } });

  expect(listEntryIds(order)).toEqual(['a', 'x', 'y', 'b', 'c']);
});

test('leaves out excluded songs', () => {
  const order = buildOrder({ excluded: ['b', 'x'], inserted: { x: 5 } });

  expect(listEntryIds(order)).toEqual(['a', 'c']);
});

test('schedules only the entry at the current revocation count', () => {
  const order = buildOrder({ revocationCounts: { a: 2 }, inserted: { 'a#1': 0.5, 'a#2': 1.5 } });

  expect(listEntryIds(order)).toEqual(['b', 'a#2', 'c']);
});

test('consumes an entry once', () => {
  const order = buildOrder();

  expect([order.consumeEntry('b'), order.consumeEntry('b')]).toEqual([true, false]);
  expect(order.position).toBe(1);
});

test('does not consume an entry that is not scheduled', () => {
  expect(buildOrder({ excluded: ['a'] }).consumeEntry('a')).toBe(false);
});

test('finds the eligible songs that have no current entry', () => {
  const order = buildOrder({ excluded: ['y'], revocationCounts: { a: 1 }, inserted: { z: 4 } });

  expect(order.findMissingEntryIds(['a', 'b', 'x', 'y', 'z'])).toEqual(['a#1', 'x']);
});

test('knows a song that only another base order scheduled', () => {
  const order = buildOrder();

  order.addConsumedEvent('x');

  expect(order.getKnownLibraryIds()).toContain('x');
});
