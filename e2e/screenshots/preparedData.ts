import path from 'node:path';

import type {Role} from '../support/screenWalks';
import {stack} from '../support/stack';

/** Both files are deleted with the stack's database. */
export const TOKENS_PATH = path.join(stack.stateDirectory, 'screenshot-tokens.json');
export const IMPORT_POSITION_PATH = path.join(stack.stateDirectory, 'screenshot-position.txt');

export type Tokens = Record<Role, string>;

const {SCREENSHOT_OSM_FILE, INIT_CWD = '.'} = process.env;

export const osmFilePath = SCREENSHOT_OSM_FILE && path.resolve(INIT_CWD, SCREENSHOT_OSM_FILE);
