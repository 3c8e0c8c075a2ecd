import type {Page} from '@playwright/test';
import path from 'node:path';

import {PROJECT_DIRECTORY} from '../../dev/runner/stackSettings';
import {updateDevice} from '../support/preview';
import {expectNoScreenFaults} from '../support/screenAudit';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/screenshots');
const LAYOUT_DELAY_MS = 250;

interface Variant {
  width: number;
  height: number;
  fontScale?: number;
  colorScheme?: 'light' | 'dark';
  insets?: string;
}

const PHONE: Variant = {width: 390, height: 844, insets: '47,0,34,0'};

const VARIANTS: Record<string, Variant> = {
  phone: PHONE,
  dark: {...PHONE, colorScheme: 'dark'},
  small: {width: 320, height: 640},
  'large-text': {width: 320, height: 640, fontScale: 2},
  // The tall windows show what a user reaches by scrolling.
  tall: {width: 390, height: 2400},
  'tall-large-text': {width: 320, height: 2400, fontScale: 2},
  portrait: {width: 820, height: 1180, insets: '24,0,20,0'},
  landscape: {width: 1180, height: 820, insets: '24,0,20,0'},
};

/** The members of `names` that the comma-separated `variableName` lists; all if it is unset. */
export function selectNames<Name extends string>(variableName: string, names: Name[]): Name[] {
  const selection = (process.env[variableName]?.split(',') ?? names) as Name[];
  const unknownName = selection.find(name => !names.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`${variableName} has "${unknownName}"; expected any of ${names.join(', ')}.`);
  }
  return selection;
}

const variantNames = selectNames('SCREENSHOT_VARIANTS', Object.keys(VARIANTS));

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const {width, height, fontScale = 1, colorScheme = 'light', insets = '0,0,0,0'} = variant;
  await updateDevice(page, {fontScale, insets});
  await page.emulateMedia({colorScheme});
  await page.setViewportSize({width, height});
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Writes the open screen as `<variant>/<fileName>.png` for each selected variant, and audits it. */
export async function captureVariants(page: Page, fileName: string): Promise<void> {
  for (const variantName of variantNames) {
    await applyVariant(page, VARIANTS[variantName]);
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, variantName, `${fileName}.png`)});
    await expectNoScreenFaults(page, `${variantName}/${fileName}`);
  }
}
