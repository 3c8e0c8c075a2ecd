import {existsSync, mkdirSync, rmSync} from 'node:fs';
import {Client} from 'pg';

import type {ProcessGroup} from './ProcessGroup';
import {SERVER_DIRECTORY, type StackSettings, getServerExecutable} from './stackSettings';

export async function executeSql(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<unknown[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Drops the stack's database and its media, mailbox and log. */
export async function deleteStackData(settings: StackSettings): Promise<void> {
  await executeSql(
    settings.adminDatabaseUrl,
    `DROP DATABASE IF EXISTS ${settings.databaseName} WITH (FORCE)`,
  );
  rmSync(settings.stateDirectory, {recursive: true, force: true});
}

export async function createDatabase(settings: StackSettings): Promise<void> {
  const existingRows = await executeSql(
    settings.adminDatabaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [settings.databaseName],
  );
  if (existingRows.length > 0 && !existsSync(settings.stateDirectory)) {
    throw new Error(
      `The database ${settings.databaseName} exists, but its photos in ${settings.stateDirectory} do not. ` +
        'Copy that directory from the checkout that created it, or start again with `npm run dev -- --reset`.',
    );
  }
  mkdirSync(settings.stateDirectory, {recursive: true});
  if (existingRows.length === 0) {
    await executeSql(
      settings.adminDatabaseUrl,
      `CREATE DATABASE ${settings.databaseName} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Migrates the database, and loads the cities and sample data unless it has them. */
export async function populateDatabase(
  settings: StackSettings,
  processes: ProcessGroup,
): Promise<void> {
  const environment = settings.serverEnvironment;
  const runFlask = (...args: string[]) =>
    processes.run({
      name: args.join(' '),
      executable: getServerExecutable('flask'),
      args,
      directory: SERVER_DIRECTORY,
      environment,
    });
  const isEmpty = async (table: string) =>
    (await executeSql(settings.databaseUrl, `SELECT 1 FROM ${table} LIMIT 1`)).length === 0;

  await runFlask('db', 'upgrade');
  if (await isEmpty('city')) {
    await runFlask('cities', 'load');
  }
  if (await isEmpty('place')) {
    await processes.run({
      name: 'sample data',
      executable: getServerExecutable('python'),
      args: ['-m', 'dev.sample_data'],
      environment,
    });
  }
}
