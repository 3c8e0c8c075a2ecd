import {test} from '@playwright/test';
import {writeFileSync} from 'node:fs';

import {executeSql} from '../../dev/runner/database';
import {runFlask, stack} from '../support/stack';
import {IMPORT_POSITION_PATH, osmFilePath} from './importedData';

test('import the OpenStreetMap file', async () => {
  test.skip(!osmFilePath);
  test.setTimeout(0);
  await runFlask('places', 'import', osmFilePath!);
  // The median lies in the imported area once it has more places than the sample data.
  const [{position}] = (await executeSql(
    stack.databaseUrl,
    `SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY lat) || ',' ||
       percentile_cont(0.5) WITHIN GROUP (ORDER BY lon) AS position FROM place`,
  )) as {position: string}[];
  writeFileSync(IMPORT_POSITION_PATH, position);
});
