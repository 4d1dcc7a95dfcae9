import { createPool, type QueryError, type ResultSetHeader } from 'mysql2/promise';
import { ApiError } from '../errors.ts';
import { connectionOptions } from './connection.ts';
import { migrate } from './migrate.ts';

type Value = string | number | boolean | Date | null | undefined | Value[];

/** What the pool and a transaction share, so that a query can run in either. */
export type Sql = {
  all<Row>(sql: string, values?: Value[]): Promise<Row[]>;
  one<Row>(sql: string, values?: Value[]): Promise<Row | undefined>;
  run(sql: string, values?: Value[]): Promise<ResultSetHeader>;
};

export type Database = Sql & {
  /**
   * `work` runs again after a deadlock, so it must touch nothing but `tx`.
   * Lock rows in the order family, child, session.
   */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

const POOL_SIZE = 20;
const DEADLOCK_TRIES = 4;
const OUTAGES = [
  'ER_CON_COUNT_ERROR',
  'ER_SERVER_SHUTDOWN',
  'ER_QUERY_INTERRUPTED',
  'ER_LOCK_WAIT_TIMEOUT',
];

const codeOf = (error: unknown) => (error as QueryError).code;
export const isDuplicate = (error: unknown) => codeOf(error) === 'ER_DUP_ENTRY';

function throwOutage(cause: unknown): never {
  throw new ApiError('unavailable', 'The database is not answering. Try again.', { cause });
}

function rethrow(error: unknown): never {
  if ((error as QueryError).fatal || OUTAGES.includes(codeOf(error))) throwOutage(error);
  if (codeOf(error) === 'ER_NO_REFERENCED_ROW_2') {
    throw new ApiError('not_found', 'It was deleted in the meantime.');
  }
  throw error;
}

/** MySQL has rolled the loser of a deadlock back whole, so it can simply go again. */
async function retryDeadlocks<Result>(attempt: () => Promise<Result>) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (codeOf(error) !== 'ER_LOCK_DEADLOCK' || tries === DEADLOCK_TRIES) throw error;
    }
  }
}

function sqlOn(send: (sql: string, values?: Value[]) => Promise<unknown[]>): Sql {
  const query = async (sql: string, values?: Value[]) =>
    (await send(sql, values).catch(rethrow))[0];
  const all = <Row>(sql: string, values?: Value[]) => query(sql, values) as Promise<Row[]>;
  return {
    all,
    one: async <Row>(sql: string, values?: Value[]) => (await all<Row>(sql, values))[0],
    run: (sql, values) => query(sql, values) as Promise<ResultSetHeader>,
  };
}

/** Migrates the database at `url`, then opens a pool on it. */
export async function openDatabase(url: string): Promise<Database> {
  await migrate(url);
  const pool = createPool({
    ...connectionOptions(url),
    connectionLimit: POOL_SIZE,
    dateStrings: ['DATE'],
    // MariaDB's JSON is text, so both servers are read as text.
    jsonStrings: true,
    typeCast: (field, next) =>
      field.type === 'TINY' && field.length === 1 ? field.string() === '1' : next(),
  });
  // Takes no gap locks, and a read after a row lock sees what its last holder wrote.
  pool.pool.on('connection', (connection) => {
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) => {
      if (error) connection.destroy();
    });
  });

  async function tryTransaction<Result>(work: (tx: Sql) => Promise<Result>) {
    const connection = await pool.getConnection().catch(throwOutage);
    const tx = sqlOn((sql, values) => connection.query(sql, values));
    try {
      await tx.run('BEGIN');
      const result = await work(tx);
      await tx.run('COMMIT');
      return result;
    } catch (error) {
      await connection.rollback().catch(() => connection.destroy());
      throw error;
    } finally {
      connection.release();
    }
  }

  return {
    ...sqlOn((sql, values) => retryDeadlocks(() => pool.query(sql, values))),
    transaction: (work) => retryDeadlocks(() => tryTransaction(work)),
    close: () => pool.end(),
  };
}
