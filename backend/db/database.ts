import type { PoolConnection, QueryError, ResultSetHeader } from 'mysql2/promise';
import { ApiError } from '../errors.ts';
import { USUAL_DATABASE_TIMEOUT_MS } from '../settings.ts';
import { migrate } from './migrate.ts';
import { isOutage, openPool, Outage } from './pool.ts';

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

const DEADLOCK_TRIES = 4;

const codeOf = (error: unknown) => (error as QueryError).code;
export const isDuplicate = (error: unknown) => codeOf(error) === 'ER_DUP_ENTRY';

function rethrow(error: unknown): never {
  Error.captureStackTrace(error as QueryError);
  if (isOutage(error as QueryError)) throw new Outage(error);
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
      if (codeOf(error) !== 'ER_LOCK_DEADLOCK') throw error;
      if (tries === DEADLOCK_TRIES) throw new Outage(error);
    }
  }
}

async function send(connection: PoolConnection, sql: string, values?: Value[]) {
  try {
    return (await connection.query(sql, values))[0];
  } catch (error) {
    rethrow(error);
  }
}

function sqlOn(query: (sql: string, values?: Value[]) => Promise<unknown>): Sql {
  const all = <Row>(sql: string, values?: Value[]) => query(sql, values) as Promise<Row[]>;
  return {
    all,
    one: async <Row>(sql: string, values?: Value[]) => (await all<Row>(sql, values))[0],
    run: (sql, values) => query(sql, values) as Promise<ResultSetHeader>,
  };
}

async function transact<Result>(connection: PoolConnection, work: (tx: Sql) => Promise<Result>) {
  const tx = sqlOn((sql, values) => send(connection, sql, values));
  try {
    await tx.run('BEGIN');
    const result = await work(tx);
    await tx.run('COMMIT');
    return result;
  } catch (error) {
    await connection.rollback().catch(() => connection.destroy());
    throw error;
  }
}

/** Migrates the database at `url`, then opens a pool on it. */
export async function openDatabase(
  url: string,
  timeoutMs = USUAL_DATABASE_TIMEOUT_MS
): Promise<Database> {
  await migrate(url);
  const { lend, close } = openPool(url, timeoutMs);
  const borrow: typeof lend = (work) => retryDeadlocks(() => lend(work));
  return {
    ...sqlOn((sql, values) => borrow((connection) => send(connection, sql, values))),
    transaction: (work) => borrow((connection) => transact(connection, work)),
    close,
  };
}
