import type { RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';
import { StartupError } from '../startup.ts';
import { connect, databaseName } from './connection.ts';

const LOCK_WAIT_SECONDS = 600;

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
      migrationPattern: `${import.meta.dirname}/migrations/*.sql`,
      newline: 'LF',
      execQuery: async (sql) => ({ rows: await run(sql) }),
    });
    if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
      throw new StartupError('This database was migrated by a newer Askling. Run that version.');
    }
    await migrations.migrate();
  } finally {
    await connection.end();
  }
}
