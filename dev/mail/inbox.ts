import { randomBytes } from 'node:crypto';

import { PORTS } from '../ports';
import type { ReceivedMail } from './server';

export async function getMails(address: string): Promise<ReceivedMail[]> {
  const response = await fetch(`http://127.0.0.1:${PORTS.inbox}/?to=${encodeURIComponent(address)}`);
  return response.json();
}

/** Returns the code in the latest sign-in mail sent to `address`. */
export async function getSignInCode(address: string): Promise<string> {
  const codes = (await getMails(address)).flatMap((mail) => /\b\d{6}\b/.exec(mail.subject) ?? []);
  const latestCode = codes.at(-1);
  if (!latestCode) throw new Error(`The inbox has no sign-in code for address "${address}"`);
  return latestCode;
}

export const createUniqueEmail = () => `user-${randomBytes(6).toString('hex')}@example.com`;
