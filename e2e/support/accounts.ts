import {type APIRequestContext, expect, request} from '@playwright/test';
import {randomBytes} from 'node:crypto';

import {receiveSignInCode} from './mailbox';
import {runFlask, stack} from './stack';

export interface Account {
  email: string;
  displayName: string;
  token: string;
  /** Calls the API with this account's token. */
  api: APIRequestContext;
}

export function createUniqueEmail(): string {
  return `person-${randomBytes(6).toString('hex')}@waywell.example`;
}

/** A client address of its own, from the IPv6 documentation range, for the rate limits. */
export function createClientHeaders(): Record<string, string> {
  const createGroup = () => randomBytes(2).toString('hex');
  return {'X-Forwarded-For': `2001:db8:${createGroup()}:${createGroup()}::1`};
}

function createApiContext(headers: Record<string, string>) {
  return request.newContext({baseURL: stack.apiUrl, extraHTTPHeaders: headers});
}

export function createAuthorizedApi(token: string): Promise<APIRequestContext> {
  return createApiContext({Authorization: `Bearer ${token}`});
}

/** Signs in with the code from a real SMTP delivery. A new address gets an account. */
export async function signInThroughApi(email: string): Promise<Pick<Account, 'token' | 'api'>> {
  const visitorApi = await createApiContext(createClientHeaders());
  const code = await receiveSignInCode(email, () =>
    visitorApi.post('/auth/request-code', {data: {email}}),
  );
  const response = await visitorApi.post('/auth/verify', {data: {email, code}});
  await expect(response).toBeOK();
  const {token} = await response.json();
  return {token, api: await createAuthorizedApi(token)};
}

export async function createMember(displayName = 'Sam Tester'): Promise<Account> {
  const email = createUniqueEmail();
  const {token, api} = await signInThroughApi(email);
  const profile = await (await api.get('/profile')).json();
  await expect(await api.put('/profile', {data: {...profile, displayName}})).toBeOK();
  return {email, displayName, token, api};
}

export async function createModerator(): Promise<Account> {
  const account = await createMember('Morgan Tester');
  await runFlask('users', 'set-role', account.email, 'moderator');
  return account;
}
