import { randomUUID } from 'node:crypto';

import { createUniqueEmail, getSignInCode } from '../../dev/mail/inbox';
import { DEMO_PROJECT_ID } from '../../dev/ports';
import { emulators } from '../../firebase.json';
import {
  FUNCTIONS_REGION,
  type Business,
  type BusinessProfile,
  type CallableErrorReason,
  type CallableName,
  type Callables,
  type InvitedRole,
} from '../../src/domain';
import { buildProfile } from './builders';

const FUNCTIONS_URL = `http://127.0.0.1:${emulators.functions.port}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}`;
const AUTH_URL = `http://127.0.0.1:${emulators.auth.port}/identitytoolkit.googleapis.com/v1`;

export interface TestUser {
  userId: string;
  email: string;
  customToken: string;
  idToken: string;
}

class CallableError extends Error {
  /** As the client SDK spells it, without the "functions/" prefix. */
  code: string;
  reason: CallableErrorReason | undefined;

  constructor(error: { status: string; message: string; details?: { reason: CallableErrorReason } }) {
    super(error.message);
    this.code = error.status.toLowerCase().replaceAll('_', '-');
    this.reason = error.details?.reason;
  }
}

async function postJson(url: string, body: object, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Calls a function on the emulator as `user`, or signed out. Throws a `CallableError` on failure. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: Callables[Name]['request'],
  user?: Pick<TestUser, 'idToken'>,
): Promise<Callables[Name]['response']> {
  const headers = user && { Authorization: `Bearer ${user.idToken}` };
  const { result, error } = await postJson(`${FUNCTIONS_URL}/${name}`, { data: request }, headers);
  if (error) throw new CallableError(error);
  if (!result) throw new Error(`The emulator returned no result for function "${name}"`);
  return result;
}

/** Requests a code, reads it from the inbox and exchanges it for a custom token. */
async function requestCustomToken(email: string): Promise<string> {
  await callFunction('requestCode', { email });
  const response = await callFunction('verifyCode', { email, code: await getSignInCode(email) });
  if (response.status !== 'verified')
    throw new Error(`verifyCode returned "${response.status}" for "${email}"`);
  return response.customToken;
}

/** Calls an `accounts:` method of the Auth emulator's client API. */
export function callAuth(method: string, body: object) {
  return postJson(`${AUTH_URL}/accounts:${method}?key=demo`, body);
}

export async function signInUser(email = createUniqueEmail()): Promise<TestUser> {
  const customToken = await requestCustomToken(email);
  const { idToken } = await callAuth('signInWithCustomToken', {
    token: customToken,
    returnSecureToken: true,
  });
  const { users } = await callAuth('lookup', { idToken });
  return { userId: users[0].localId, email, customToken, idToken };
}

export async function createTestBusiness(
  owner: TestUser,
  fields: Partial<BusinessProfile> = {},
): Promise<Business> {
  const request = { businessId: randomUUID(), profile: buildProfile(fields), ownerName: 'Owner' };
  return (await callFunction('createBusiness', request, owner)).business;
}

/** Invites a new user and signs them in. */
export async function addTestMember(
  owner: TestUser,
  businessId: string,
  role: InvitedRole,
  displayName = role === 'staff' ? 'Counter 1' : 'Accountant',
): Promise<TestUser> {
  const email = createUniqueEmail();
  await callFunction('inviteStaff', { businessId, email, displayName, role }, owner);
  return signInUser(email);
}
