import {appendFileSync} from 'node:fs';
import path from 'node:path';

import {createDatabase, deleteStackData, populateDatabase} from './database';
import {startMailServer} from './mailServer';
import {buildViteCommand, runStack, startServer} from './stack';
import {getStackSettings} from './stackSettings';

const settings = getStackSettings('e2e');
const outputArg = `--outDir=${path.join(settings.stateDirectory, 'preview')}`;

function writeLine(line: string): void {
  appendFileSync(settings.logPath, `${line}\n`);
  console.log(line);
}

runStack(settings, writeLine, async processes => {
  await deleteStackData(settings);
  await createDatabase(settings);
  startMailServer(settings);
  await Promise.all([
    processes.run(buildViteCommand(settings, ['build', outputArg])),
    populateDatabase(settings, processes).then(() => startServer(settings, processes, 2)),
  ]);
  // Playwright waits for the preview, so it starts last.
  processes.start(
    buildViteCommand(settings, [
      'preview',
      outputArg,
      `--port=${settings.previewPort}`,
      '--strictPort',
    ]),
  );
});
