import { createPool, type PoolConnection, type QueryError } from 'mysql2/promise';
import { SECOND } from '../clock.ts';
import { ApiError } from '../errors.ts';
import { connectionOptions } from './connection.ts';

const POOL_SIZE = 20;

const OUTAGES = [
  'ER_CON_COUNT_ERROR',
  'ER_SERVER_SHUTDOWN',
  'ER_QUERY_INTERRUPTED',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_CLIENT_INTERACTION_TIMEOUT',
  // After a failover, an old connection leads to a server that only reads.
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_READ_ONLY_MODE',
];

export class Outage extends ApiError {
  constructor(cause: unknown) {
    super('unavailable', 'The database is not answering. Try again.', { cause });
  }
}

export const isOutage = ({ fatal, code }: QueryError) => fatal || OUTAGES.includes(code);

export function openPool(url: string, timeoutMs: number) {
  const pool = createPool({
    ...connectionOptions(url),
    connectionLimit: POOL_SIZE,
    connectTimeout: timeoutMs,
    // mysql2 applies idleTimeout only when maxIdle is under the limit.
    maxIdle: POOL_SIZE - 1,
    idleTimeout: timeoutMs,
    gracefulEnd: true,
    // It would take a stack trace for every statement. `rethrow` takes one for those that fail.
    trace: false,
    dateStrings: ['DATE'],
    // MariaDB's JSON is text, so both servers are read as text.
    jsonStrings: true,
    typeCast: (field, next) =>
      field.type === 'TINY' && field.length === 1 ? field.string() === '1' : next(),
  });

  const seconds = Math.ceil(timeoutMs / SECOND);
  const sessionSetUp = [
    // Takes no gap locks, and a read after a row lock sees what its last holder wrote.
    'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
    // MySQL would keep the locks of a process that was cut off in mid-transaction for eight hours.
    `SET SESSION wait_timeout = ${3 * seconds}, innodb_lock_wait_timeout = ${seconds}`,
  ];
  pool.pool.on('connection', (connection) => {
    for (const statement of sessionSetUp) {
      connection.query(statement, (error) => {
        if (error) connection.destroy();
      });
    }
  });

  /** A silent network raises no error, so waiting for a connection and using it share a deadline. */
  async function lend<Result>(work: (connection: PoolConnection) => Promise<Result>) {
    const deadline = Promise.withResolvers<never>();
    const giveUp = () => deadline.reject(new Outage(new Error(`No answer in ${timeoutMs} ms`)));
    const timer = setTimeout(giveUp, timeoutMs);
    const connecting = pool.getConnection().catch((cause: unknown) => {
      throw new Outage(cause);
    });
    let connection: PoolConnection | undefined;
    try {
      connection = await Promise.race([connecting, deadline.promise]);
      return await Promise.race([work(connection), deadline.promise]);
    } catch (error) {
      if (error instanceof Outage) connection?.destroy();
      throw error;
    } finally {
      clearTimeout(timer);
      // Also gives back one that arrives after the deadline.
      connecting.then((lent) => lent.release()).catch(() => undefined);
    }
  }

  // A connection that is lost already needs no goodbye.
  return { lend, close: () => pool.end().catch(() => undefined) };
}
