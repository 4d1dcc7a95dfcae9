import { createConnection, type ConnectionOptions } from 'mysql2/promise';
import { isLoopback } from '../settings.ts';
import { StartupError } from '../startup.ts';

const MAKE_USER =
  "CREATE USER askling@'127.0.0.1' IDENTIFIED BY 'askling'; GRANT ALL ON `askling%`.* TO askling@'127.0.0.1';";

export const databaseName = (url: string) => new URL(url).pathname.slice(1);

export const connectionOptions = (url: string): ConnectionOptions => ({
  uri: url,
  timezone: 'Z',
  // MySQL refuses a password without TLS or its key. Asking for the key is safe only on loopback.
  allowPublicKeyRetrieval: isLoopback(url),
});

/** Turns a database's refusal into the line that tells a person what to do. */
export function explainRefusal(error: unknown, url: string) {
  const { code = 'no answer', message } = error as NodeJS.ErrnoException;
  const { host, username } = new URL(url);
  if (code === 'ER_BAD_DB_ERROR') {
    return new StartupError(`Create the database first: CREATE DATABASE \`${databaseName(url)}\`;`);
  }
  if (/SSL/.test(code + message)) {
    return new StartupError(
      `No trusted TLS with MySQL at ${host}. End DATABASE_URL in ?ssl={"verifyIdentity":true}, use the host name on its certificate, and give a private authority in NODE_EXTRA_CA_CERTS.`
    );
  }
  // MySQL answers an unknown user with a sign-in method picked at random, even one that it lacks.
  if (/ACCESS_DENIED|PLUGIN|AUTH|HOST_NOT_PRIVILEGED/.test(code)) {
    const refusal = `MySQL at ${host} refused the user "${username}". Check DATABASE_URL`;
    // A user with a known password is fit only for a database on this machine.
    return new StartupError(
      isLoopback(url)
        ? `${refusal}, or make a user with: ${MAKE_USER} and set DATABASE_URL=mysql://askling:askling@${host}/askling_dev`
        : `${refusal}, and that this user has all rights to its database.`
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
