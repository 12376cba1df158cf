import type { SentenceRow } from './types';

/** Above this many changes, one sort costs less than a splice for each. */
const MAX_SPLICE_COUNT = 100;

/** The most recent `stateChangedAt` comes first. */
export function compareRows(first: SentenceRow, second: SentenceRow): number {
  if (first.stateChangedAt === second.stateChangedAt) return first.id < second.id ? -1 : 1;
  return first.stateChangedAt > second.stateChangedAt ? -1 : 1;
}

/** Returns `sortedRows` with `newRows` added or replaced by ID. `rowsById` indexes `sortedRows`. */
export function replaceRows(
  sortedRows: readonly SentenceRow[],
  rowsById: ReadonlyMap<string, SentenceRow>,
  newRows: readonly SentenceRow[],
): readonly SentenceRow[] {
  if (newRows.length === 0) return sortedRows;
  if (newRows.length > MAX_SPLICE_COUNT) {
    const newIds = new Set(newRows.map((row) => row.id));
    return newRows.concat(sortedRows.filter((row) => !newIds.has(row.id))).sort(compareRows);
  }
  const rows = sortedRows.slice();
  for (const row of newRows) {
    const previousRow = rowsById.get(row.id);
    if (previousRow) rows.splice(findSortedIndex(rows, previousRow), 1);
    rows.splice(findSortedIndex(rows, row), 0, row);
  }
  return rows;
}

/** Returns the index that `row` has or would have, by binary search. */
function findSortedIndex(sortedRows: readonly SentenceRow[], row: SentenceRow): number {
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareRows(sortedRows[middleIndex] as SentenceRow, row) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
