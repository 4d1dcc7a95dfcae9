import { sep } from 'node:path';
import type { QueryError, RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';
import { StartupError } from '../startup.ts';
import { connect, databaseName } from './connection.ts';

const LOCK_WAIT_SECONDS = 600;

// Postgrator takes a glob, in which a folder like "askling [old]" would match nothing.
const FOLDER_PATTERN = import.meta.dirname.replaceAll(sep, '/').replace(/[*?[\]{}()\\]/g, '\\$&');

function explainFailure(error: unknown) {
  if (error instanceof StartupError) return error;
  const { message, code } = error as Partial<QueryError>;
  const changed = message?.match(/checksum failed for migration \[(\d+)\]/)?.[1];
  if (changed) {
    return new StartupError(
      `Migration ${changed} has changed since this database ran it. Restore its file, and put the change in a new one.`
    );
  }
  if (!code) return error;
  return new StartupError(
    `Can't migrate the database (${message}). Check that the user in DATABASE_URL has all rights to it, and start again.`
  );
}

export async function migrate(url: string) {
  const connection = await connect(url, { multipleStatements: true });
  const run = async (sql: string) => (await connection.query<RowDataPacket[]>(sql))[0];
  try {
    // Processes start together in a deployment. The lock goes with the connection.
    const [lock] = await run(`SELECT GET_LOCK(DATABASE(), ${LOCK_WAIT_SECONDS}) AS taken`);
    if (!lock?.taken) throw new StartupError('Another process is still migrating. Start later.');

    const migrations = new Postgrator({
      driver: 'mysql',
      database: databaseName(url),
      schemaTable: 'migrations',
      migrationPattern: `${FOLDER_PATTERN}/migrations/*.sql`,
      newline: 'LF',
      execQuery: async (sql) => ({ rows: await run(sql) }),
    });
    if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
      throw new StartupError('This database was migrated by a newer Askling. Run that version.');
    }
    await migrations.migrate();
  } catch (error) {
    throw explainFailure(error);
  } finally {
    await connection.end().catch(() => undefined);
  }
}
