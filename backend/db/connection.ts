import { createConnection, type ConnectionOptions } from 'mysql2/promise';
import { StartupError } from '../startup.ts';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const MAKE_USER =
  "CREATE USER askling@'127.0.0.1' IDENTIFIED BY 'askling'; GRANT ALL ON `askling%`.* TO askling@'127.0.0.1';";

export const databaseName = (url: string) => new URL(url).pathname.slice(1);

export const connectionOptions = (url: string): ConnectionOptions => ({
  uri: url,
  timezone: 'Z',
  // MySQL refuses a password without TLS or its key. Asking for the key is safe only on loopback.
  allowPublicKeyRetrieval: LOOPBACK.includes(new URL(url).hostname),
});

/** Turns a database's refusal into the line that tells a person what to do. */
export function explainRefusal(error: unknown, url: string) {
  const { code = 'no answer' } = error as NodeJS.ErrnoException;
  const { host, username } = new URL(url);
  if (code === 'ER_BAD_DB_ERROR') {
    return new StartupError(`Create the database first: CREATE DATABASE \`${databaseName(url)}\`;`);
  }
  if (code.includes('ACCESS_DENIED')) {
    return new StartupError(
      `MySQL at ${host} refused the user "${username}". Make one with: ${MAKE_USER} and set DATABASE_URL=mysql://askling:askling@${host}/askling_dev`
    );
  }
  return new StartupError(
    `Can't reach MySQL at ${host} (${code}). Start it, or set DATABASE_URL to where it runs.`
  );
}

/** One connection outside the pool, for work before the server starts. */
export async function connect(url: string, options?: ConnectionOptions) {
  try {
    return await createConnection({ ...connectionOptions(url), ...options });
  } catch (error) {
    throw explainRefusal(error, url);
  }
}
