import type { QueueRow, RowStatus } from '@regnal/core/warrants';

export function countRows(rows: readonly QueueRow[], ...statuses: RowStatus[]): number {
  return rows.filter((row) => statuses.includes(row.status)).length;
}

export function countUndecidedRows(rows: readonly QueueRow[]): number {
  return rows.filter((row) => row.action === null).length;
}
