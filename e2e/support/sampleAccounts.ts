import type {APIRequestContext} from '@playwright/test';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {createAuthorizedApi} from './accounts';
import {stack} from './stack';

/** Written by sampleAccounts.setup.ts, and deleted with the stack's database. */
export const SAMPLE_TOKENS_PATH = path.join(stack.stateDirectory, 'sample-tokens.json');

export type SampleTokens = Record<'visitor' | 'member' | 'moderator', string>;

export function readSampleTokens(): SampleTokens {
  return JSON.parse(readFileSync(SAMPLE_TOKENS_PATH, 'utf8'));
}

export function createSampleApi(role: 'member' | 'moderator'): Promise<APIRequestContext> {
  return createAuthorizedApi(readSampleTokens()[role]);
}
