import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const DEFAULT_PORT_BASE = 8000;
const E2E_PORT_OFFSET = 10;
const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/postgres';

export interface StackSettings {
  apiPort: number;
  previewPort: number;
  smtpPort: number;
  bindAddress: string;
  apiUrl: string;
  previewUrl: string;
  /** An existing database on the PostgreSQL server, used to create `databaseName`. */
  adminDatabaseUrl: string;
  databaseName: string;
  databaseUrl: string;
  stateDirectory: string;
  mailboxPath: string;
  logPath: string;
  serverEnvironment: Record<string, string>;
}

/** `host` is this computer's network address, for a phone that connects over Wi-Fi. */
export function getStackSettings(purpose: 'dev' | 'e2e', host?: string): StackSettings {
  const portBase = Number(process.env.WAYWELL_PORT_BASE ?? DEFAULT_PORT_BASE);
  const apiPort = purpose === 'e2e' ? portBase + E2E_PORT_OFFSET : portBase;
  const previewPort = apiPort + 1;
  const smtpPort = apiPort + 2;
  const apiUrl = `http://${host ?? 'localhost'}:${apiPort}`;

  const nameSuffix = portBase === DEFAULT_PORT_BASE ? '' : `_${portBase}`;
  const databaseName = `waywell_${purpose}${nameSuffix}`;
  const adminDatabaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const databaseUrl = new URL(adminDatabaseUrl);
  databaseUrl.pathname = databaseName;
  const stateDirectory = path.join(PROJECT_DIRECTORY, '.dev', databaseName);

  return {
    apiPort,
    previewPort,
    smtpPort,
    bindAddress: host ? '0.0.0.0' : '127.0.0.1',
    apiUrl,
    previewUrl: `http://localhost:${previewPort}`,
    adminDatabaseUrl,
    databaseName,
    databaseUrl: databaseUrl.href,
    stateDirectory,
    mailboxPath: path.join(stateDirectory, 'mailbox.jsonl'),
    logPath: path.join(stateDirectory, 'server.log'),
    serverEnvironment: {
      DATABASE_URL: databaseUrl.href,
      SECRET_KEY: 'development-only-secret-key-never-deploy',
      PUBLIC_URL: apiUrl,
      MEDIA_DIRECTORY: path.join(stateDirectory, 'media'),
      MAIL_SERVER: '127.0.0.1',
      MAIL_PORT: String(smtpPort),
      FLASK_APP: 'waywell',
      PYTHONUNBUFFERED: '1',
      // Each e2e test presents its own client address, as separate phones do.
      TRUSTED_PROXY_COUNT: purpose === 'e2e' ? '1' : '0',
    },
  };
}

export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}

export function getNodeExecutable(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', '.bin', name);
}
