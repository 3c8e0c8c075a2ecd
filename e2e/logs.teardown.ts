import {expect, test} from '@playwright/test';
import {readFileSync} from 'node:fs';

import {SIGN_IN_CODE_PATTERN, readMailbox} from './support/mailbox';
import {stack} from './support/stack';

function findLogLines(pattern: RegExp): string[] {
  const lines = readFileSync(stack.logPath, 'utf8').split('\n');
  return lines.filter(line => pattern.test(line));
}

test('logs hold no e-mail address', () => {
  expect(findLogLines(/(@|%40)[\w-]+\.[a-z]{2,}/)).toEqual([]);
});

test('logs hold no sign-in code', () => {
  const codes = readMailbox().flatMap(mail => mail.text.match(SIGN_IN_CODE_PATTERN) ?? []);
  expect(codes.flatMap(code => findLogLines(RegExp(`\\b${code}\\b`)))).toEqual([]);
});

test('logs hold no token', () => {
  expect(findLogLines(/eyJ[\w-]+\./)).toEqual([]);
});

test('logs hold no position', () => {
  expect(findLogLines(/\b(lat|lon)=|\b(51\.4|-2\.[56])\d{2,}/)).toEqual([]);
});

test('logs hold no criterion', async ({request}) => {
  const {items} = await (await request.get(`${stack.apiUrl}/criteria`)).json();
  const criterionIds = items.map((criterion: {id: string}) => criterion.id);
  expect(findLogLines(RegExp(criterionIds.join('|')))).toEqual([]);
});

test('server logs hold no error or warning', () => {
  const lines = findLogLines(/^\[(web|worker)\].*(ERROR|WARNING|Warning|Traceback)/);
  // Celery warns about the account that runs it, and CI runs as root.
  expect(lines.filter(line => !line.includes('superuser'))).toEqual([]);
});
