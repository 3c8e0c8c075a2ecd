import {watch} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {createDatabase, deleteStackData, populateDatabase} from './database';
import {startMailServer} from './mailServer';
import {buildViteCommand, runStack, startServer, waitUntilAvailable} from './stack';
import {SERVER_DIRECTORY, getNodeExecutable, getStackSettings} from './stackSettings';

const RELOADED_FILE_PATTERN = /\.(py|html|css|js)$/;

const {values: options} = parseArgs({
  options: {
    host: {type: 'string'},
    reset: {type: 'boolean'},
    'no-metro': {type: 'boolean'},
  },
});
const settings = getStackSettings('dev', options.host);

runStack(settings, console.log, async processes => {
  if (options.reset) {
    await deleteStackData(settings);
  }
  await createDatabase(settings);
  await populateDatabase(settings, processes);

  startMailServer(settings, mail =>
    console.log(`\n[mail] To ${mail.recipient}: ${mail.subject}\n${mail.text}`),
  );
  processes.start(
    buildViteCommand(settings, [
      `--port=${settings.previewPort}`,
      '--strictPort',
      '--logLevel=warn',
    ]),
  );
  if (!options['no-metro']) {
    processes.start({
      name: 'metro',
      executable: getNodeExecutable('react-native'),
      args: ['start', '--no-interactive'],
    });
  }
  const webProcess = await startServer(settings, processes, 1);
  watch(path.join(SERVER_DIRECTORY, 'waywell'), {recursive: true}, (_event, fileName) => {
    if (fileName && RELOADED_FILE_PATTERN.test(fileName)) {
      webProcess.kill('SIGHUP');
    }
  });
  await waitUntilAvailable(settings.previewUrl);

  console.log(`
Waywell is running. Ctrl-C stops it.

  App preview   ${settings.previewUrl}
  Public pages  ${settings.apiUrl}/web
  Back office   ${settings.apiUrl}/backoffice
  Database      ${settings.databaseName}

Sign in as member@waywell.example or moderator@waywell.example.
The code is printed here.
`);
});
