import {parseArgs} from 'node:util';

import {createDatabase, deleteStackData, populateDatabase} from './database';
import {startMailServer} from './mailServer';
import {reloadOnChange} from './reloadOnChange';
import {buildViteCommand, runStack, startServer, waitUntilAvailable} from './stack';
import {getNodeExecutable, getStackSettings} from './stackSettings';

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
  processes.start(buildViteCommand(settings, [`--port=${settings.previewPort}`, '--strictPort']));
  if (!options['no-metro']) {
    processes.start({
      name: 'metro',
      executable: getNodeExecutable('react-native'),
      args: ['start', '--no-interactive'],
    });
  }
  reloadOnChange(await startServer(settings, processes, 1));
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
