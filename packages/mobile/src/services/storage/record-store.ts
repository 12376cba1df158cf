import type { RecordMutation, RecordStore, StoredRecord } from '@regnal/core';

import type { SqlDatabase, SqlStatement } from './sql-database';

/** Bounds the time that JavaScript spends serializing one statement. */
const MAX_OPERAND_COUNT = 1_000;

/** Adjacent mutations of one type and collection, which one statement applies. */
interface MutationBatch {
  type: RecordMutation['type'];
  collection: string;
  /** The records of a `put`, or the keys of a `delete`. */
  operands: (StoredRecord | string)[];
}

function groupMutations(mutations: readonly RecordMutation[]): MutationBatch[] {
  const batches: MutationBatch[] = [];
  for (const mutation of mutations) {
    let batch = batches.at(-1);
    if (
      batch?.type !== mutation.type ||
      batch.collection !== mutation.collection ||
      batch.operands.length === MAX_OPERAND_COUNT
    ) {
      batch = { type: mutation.type, collection: mutation.collection, operands: [] };
      batches.push(batch);
    }
    if (mutation.type === 'put') batch.operands.push({ key: mutation.key, value: mutation.value });
    if (mutation.type === 'delete') batch.operands.push(mutation.key);
  }
  return batches;
}

function createStatement({ type, collection, operands }: MutationBatch): SqlStatement {
  switch (type) {
    case 'put':
      return {
        source: `INSERT OR REPLACE INTO records (collection, key, record_json)
                 SELECT ?, value ->> 'key', value FROM json_each(?)`,
        parameters: [collection, JSON.stringify(operands)],
      };
    case 'delete':
      return {
        source: `DELETE FROM records
                 WHERE collection = ? AND key IN (SELECT value FROM json_each(?))`,
        parameters: [collection, JSON.stringify(operands)],
      };
    case 'clear':
      return { source: 'DELETE FROM records WHERE collection = ?', parameters: [collection] };
  }
}

/** Serializes each statement when its turn comes, so that a large commit spans many short tasks. */
function* generateStatements(batches: MutationBatch[]): Generator<SqlStatement> {
  for (const batch of batches) yield createStatement(batch);
}

export function createRecordStore(database: SqlDatabase): RecordStore {
  return {
    async readRecord(collection, key) {
      const [record] = await database.readItems<StoredRecord>(
        'SELECT record_json AS item FROM records WHERE collection = ? AND key = ?',
        [collection, key],
      );
      return record?.value ?? null;
    },
    readCollection: (collection) =>
      database.readItems('SELECT record_json AS item FROM records WHERE collection = ?', [
        collection,
      ]),
    commit: (mutations) => database.write(generateStatements(groupMutations(mutations))),
  };
}
