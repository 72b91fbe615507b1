import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../services/api/types';
import { apiUrl } from './environment';

export type Account = { token: string; user: Schemas['User'] };
export type DemoLogin = 'layla' | 'omar' | 'salma' | 'moderator' | 'suspended';

/** Calls the real API, as a guest or as `account`, and fails on any error status. */
export async function callApi<Body>(
  account: Account | null,
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  const response = await fetch(apiUrl + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(account && { Authorization: `Bearer ${account.token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

export function signInAs(login: DemoLogin) {
  return callApi<Account>(null, 'POST', '/auth/google', { idToken: `${login}@palmcoast.example` });
}

export function createEmail() {
  return `${randomUUID()}@palmcoast.example`;
}

/** Creates an account that has not been through onboarding. */
export function createAccount() {
  return callApi<Account>(null, 'POST', '/auth/google', { idToken: createEmail() });
}

/** Creates an onboarded student at the demo university, Palm Coast. */
export async function createStudent(changes: Schemas['UserUpdate'] = {}): Promise<Account> {
  const [account, layla] = await Promise.all([createAccount(), signInAs('layla')]);
  const update = { displayName: 'Hala N.', universityId: layla.user.universityId, ...changes };
  return { token: account.token, user: await callApi(account, 'PATCH', '/me', update) };
}

export async function readSignInCode(email: string) {
  const { code } = await callApi<{ code: string }>(null, 'GET', `/dev/sign-in-code?email=${encodeURIComponent(email)}`);
  return code;
}
