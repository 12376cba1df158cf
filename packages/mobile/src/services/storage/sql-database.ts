import { AppError } from '@regnal/core/errors';
import { TaskQueue } from '@regnal/core/async';

type SqlParameters = (string | number)[];

/** The part of expo-sqlite's `SQLiteDatabase` that storage uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlParameters): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlParameters): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface SqlStatement {
  source: string;
  parameters: SqlParameters;
}

/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

/**
 * Runs one operation at a time on `connection`. An expo-sqlite transaction includes every
 * statement that runs while it is open, so reads wait in the same queue as writes.
 */
export class SqlDatabase {
  private readonly queue = new TaskQueue();

  constructor(private readonly connection: SqlConnection) {}

  /** Applies the scripts of `migrations` that the file lacks. The schema version is their count. */
  migrate(migrations: readonly string[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.connection.execAsync('PRAGMA journal_mode = WAL');
      const [row] = await this.connection.getAllAsync<{ user_version: number }>(
        'PRAGMA user_version',
        [],
      );
      const version = row?.user_version ?? 0;
      if (version > migrations.length) {
        throw new AppError(
          'storage_unavailable',
          `Schema version ${version} is newer than the supported version ${migrations.length}`,
        );
      }
      if (version === migrations.length) return;
      await this.connection.withTransactionAsync(async () => {
        for (const script of migrations.slice(version)) await this.connection.execAsync(script);
        await this.connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
      });
    });
  }

  /** Applies all `statements` in order, or none. */
  write(statements: Iterable<SqlStatement>): Promise<void> {
    return this.runExclusively(() =>
      this.connection.withTransactionAsync(async () => {
        for (const { source, parameters } of statements) {
          await this.connection.runAsync(source, parameters);
        }
      }),
    );
  }

  /**
   * Returns the parsed `item` column of each row, which `source` must select as JSON text. The
   * rows reach JavaScript as one string, instead of as one native call per value.
   */
  readItems<Item>(source: string, parameters: SqlParameters): Promise<Item[]> {
    return this.runExclusively(async () => {
      const [row] = await this.connection.getAllAsync<{ items: string | null }>(
        `SELECT group_concat(item) AS items FROM (${source})`,
        parameters,
      );
      return JSON.parse(`[${row?.items ?? ''}]`) as Item[];
    });
  }

  close(): Promise<void> {
    return this.runExclusively(() => this.connection.closeAsync());
  }

  private async runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await this.queue.run(task);
    } catch (error) {
      if (!CORRUPTION_PATTERN.test(String(error))) throw error;
      throw new AppError('storage_corrupt', 'The SQLite database is corrupt', { cause: error });
    }
  }
}
