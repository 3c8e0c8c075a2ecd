import {request} from '@playwright/test';
import {randomInt, randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import {runFlask, stack} from './stack';

export interface TestPlace {
  id: string;
  name: string;
  /** "lat,lon", for `openApp`. */
  position: string;
}

/** Imports a café with wheelchair access, far from the sample data. */
export async function createPlace(): Promise<TestPlace> {
  const datasetName = randomUUID();
  const name = `Café ${datasetName.slice(0, 8)}`;
  const [lat, lon] = [randomInt(6000, 6300) / 100, randomInt(1000, 1500) / 100];
  const filePath = path.join(stack.stateDirectory, `${datasetName}.csv`);
  await writeFile(
    filePath,
    `name,category,lat,lon,wheelchair_access\n${name},food_drink,${lat},${lon},yes\n`,
  );
  await runFlask('places', 'import', filePath);

  const api = await request.newContext({baseURL: stack.apiUrl});
  const {items} = await (await api.get('/places', {params: {q: name, lat, lon}})).json();
  return {id: items[0].id, name, position: `${lat},${lon}`};
}
