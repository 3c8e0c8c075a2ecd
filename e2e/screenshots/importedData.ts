import {readFileSync} from 'node:fs';
import path from 'node:path';

import {stack} from '../support/stack';
import type {Walk} from '../walks/walk';

const {SCREENSHOT_OSM_FILE, INIT_CWD = '.'} = process.env;

export const osmFilePath = SCREENSHOT_OSM_FILE && path.resolve(INIT_CWD, SCREENSHOT_OSM_FILE);

export const IMPORT_POSITION_PATH = path.join(stack.stateDirectory, 'screenshot-position.txt');

export const IMPORTED_WALK: Walk = {
  name: 'imported',
  roles: ['member', 'visitor'],
  getLaunchOptions: () => ({position: readFileSync(IMPORT_POSITION_PATH, 'utf8')}),
  steps: [
    {screen: 'imported-results', control: 'Near me'},
    {screen: 'imported-map', control: 'Show map', isInPlace: true, shouldGoBack: true},
    {screen: 'imported-place', control: / away, /},
  ],
};
