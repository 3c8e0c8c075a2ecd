import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import {Client} from 'pg';

import {type StackSettings, getServerExecutable} from './stackSettings';

function checkServerPackages(): string | undefined {
  return existsSync(getServerExecutable('flask'))
    ? undefined
    : "The server's packages are not installed. Run: poetry -P server install";
}

async function checkPostgres(databaseUrl: string): Promise<string | undefined> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return undefined;
  } catch (error) {
    return (
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${String(error)}\n` +
      'Start PostgreSQL 15 or later, or set DATABASE_URL to a server where you may create databases, ' +
      'for example postgresql://user:password@localhost:5432/postgres'
    );
  } finally {
    await client.end();
  }
}

async function checkPort(port: number): Promise<string | undefined> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
    server.close();
    return undefined;
  } catch {
    return `Port ${port} is in use. Stop the program that holds it, or set WAYWELL_PORT_BASE to another port.`;
  }
}

/** One message per missing prerequisite, each with its remedy. */
export async function findMissingPrerequisites(settings: StackSettings): Promise<string[]> {
  const messages = await Promise.all([
    checkServerPackages(),
    checkPostgres(settings.adminDatabaseUrl),
    ...[settings.apiPort, settings.previewPort, settings.smtpPort].map(checkPort),
  ]);
  return messages.filter(message => message !== undefined);
}
