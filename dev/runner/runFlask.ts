import {spawnSync} from 'node:child_process';

import {getServerExecutable, getStackSettings} from './stackSettings';

const {status} = spawnSync(getServerExecutable('flask'), process.argv.slice(2), {
  // npm starts scripts in the project's root; file arguments are relative to the user's directory.
  cwd: process.env.INIT_CWD,
  env: {...process.env, ...getStackSettings('dev').serverEnvironment},
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
