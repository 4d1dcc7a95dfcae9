import { connect, databaseName, explainRefusal } from '../../backend/db/connection.ts';

async function runOnServer(url: string, sql: string) {
  const server = new URL(url);
  server.pathname = '';
  const connection = await connect(server.href);
  try {
    await connection.query(sql, [databaseName(url)]);
  } catch (error) {
    throw explainRefusal(error, url);
  } finally {
    await connection.end();
  }
}

export const createDatabase = (url: string) =>
  runOnServer(url, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4 COLLATE utf8mb4_bin');

export const dropDatabase = (url: string) => runOnServer(url, 'DROP DATABASE IF EXISTS ??');
