import { createHash } from 'node:crypto';

/** Returns a document id for `email`, which itself may contain a slash. */
export function getEmailId(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}
