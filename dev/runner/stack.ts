import type {ChildProcess} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';

import {type Command, ProcessGroup} from './ProcessGroup';
import {findMissingPrerequisites} from './prerequisites';
import {
  SERVER_DIRECTORY,
  type StackSettings,
  getNodeExecutable,
  getServerExecutable,
} from './stackSettings';

/** Checks the prerequisites, then calls `start` with a group that stops on a signal or failure. */
export async function runStack(
  settings: StackSettings,
  writeLine: (line: string) => void,
  start: (processes: ProcessGroup) => Promise<void>,
): Promise<void> {
  const processes = new ProcessGroup(writeLine);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => processes.stop(0));
  }
  process.on('uncaughtException', error => processes.stop(1, error.message));

  const missingPrerequisites = await findMissingPrerequisites(settings);
  if (missingPrerequisites.length > 0) {
    return processes.stop(1, missingPrerequisites.join('\n\n'));
  }
  await start(processes);
}

/** Starts the web process and the worker, and resolves to the former once the API answers. */
export async function startServer(
  settings: StackSettings,
  processes: ProcessGroup,
  workerCount: number,
): Promise<ChildProcess> {
  const location = {
    directory: SERVER_DIRECTORY,
    environment: settings.serverEnvironment,
  };
  const webProcess = processes.start({
    ...location,
    name: 'web',
    executable: getServerExecutable('gunicorn'),
    args: [
      `--bind=${settings.bindAddress}:${settings.apiPort}`,
      '--graceful-timeout=1',
      `--workers=${workerCount}`,
    ],
  });
  processes.start({
    ...location,
    name: 'worker',
    executable: getServerExecutable('celery'),
    args: ['--app=waywell.worker', '--quiet', 'worker', '--beat', '--concurrency=2'],
  });
  await waitUntilAvailable(`http://127.0.0.1:${settings.apiPort}/health`);
  return webProcess;
}

export function buildViteCommand(settings: StackSettings, args: string[]): Command {
  return {
    name: 'preview',
    executable: getNodeExecutable('vite'),
    args: [...args, '--config=dev/preview/vite.config.ts'],
    environment: {WAYWELL_API_URL: `http://127.0.0.1:${settings.apiPort}`},
  };
}

export async function waitUntilAvailable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    await sleep(250);
  }
}
