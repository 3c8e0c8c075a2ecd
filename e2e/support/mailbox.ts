import {expect} from '@playwright/test';
import {existsSync, readFileSync} from 'node:fs';

import type {ReceivedMail} from '../../dev/runner/mailServer';
import {stack} from './stack';

export const SIGN_IN_CODE_PATTERN = /\b\d{6,8}\b/;

export function readMailbox(): ReceivedMail[] {
  if (!existsSync(stack.mailboxPath)) {
    return [];
  }
  const lines = readFileSync(stack.mailboxPath, 'utf8').split('\n');
  return lines.filter(Boolean).map(line => JSON.parse(line));
}

function readMailTo(recipient: string): ReceivedMail[] {
  return readMailbox().filter(mail => mail.recipient === recipient);
}

/** Calls `requestCode`, then returns the code from the SMTP delivery that follows. */
export async function receiveSignInCode(
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const readCodes = () =>
    readMailTo(email).flatMap(mail => mail.text.match(SIGN_IN_CODE_PATTERN) ?? []);
  const previousCount = readCodes().length;
  await requestCode();
  await expect.poll(() => readCodes().length).toBeGreaterThan(previousCount);
  return readCodes()[previousCount];
}
