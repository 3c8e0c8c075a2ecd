import type {ChildProcess} from 'node:child_process';
import {watch} from 'node:fs';
import path from 'node:path';

import {SERVER_DIRECTORY} from './stackSettings';

const SOURCE_FILE_PATTERN = /\.(py|html|css|js)$/;
// A checkout changes many files at once, and each signal boots a gunicorn worker.
const DEBOUNCE_MS = 500;

/** Makes gunicorn replace its workers after a server source file changes. */
export function reloadOnChange(webProcess: ChildProcess): void {
  let timer: NodeJS.Timeout | undefined;
  const sourceDirectory = path.join(SERVER_DIRECTORY, 'waywell');
  watch(sourceDirectory, {recursive: true}, (_eventType, fileName) => {
    if (fileName && SOURCE_FILE_PATTERN.test(fileName)) {
      clearTimeout(timer);
      timer = setTimeout(() => webProcess.kill('SIGHUP'), DEBOUNCE_MS);
    }
  });
}
