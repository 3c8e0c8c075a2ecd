import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {
  SERVER_DIRECTORY,
  getServerExecutable,
  getStackSettings,
} from '../../dev/runner/stackSettings';

export const stack = getStackSettings('e2e');

/** Runs a `flask` command against the e2e database and returns its output. */
export async function runFlask(...args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(getServerExecutable('flask'), args, {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...stack.serverEnvironment},
  });
  return stdout;
}
