import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';

import { DAY_MS, HOUR_MS, MINUTE_MS, type Callables, type VerifyCodeResponse } from '../../../src/domain';
import { getEmailId } from '../common/emailId';
import { firestore, readData } from '../common/firestore';
import { appendEvent, calculateWaitMs, type RateLimit } from '../common/rateLimit';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

// Each code allows MAX_ATTEMPTS guesses, so these limits also bound the guesses at an address.
const SEND_LIMITS: RateLimit[] = [
  { maxCount: 1, windowMs: 30_000 },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

/** A function that issues or redeems codes must list this in its `secrets`. */
export const loginCodeKey = defineSecret('LOGIN_CODE_KEY');

interface LoginCode {
  codeHash: string;
  expiresAt: number;
  attemptsLeft: number;
  sendTimes: number[];
  /** For the TTL policy. The document outlives its code because it also counts the sends. */
  deleteAt: Timestamp;
}

type Redemption = { status: 'accepted' } | Exclude<VerifyCodeResponse, { status: 'verified' }>;

const getCodeReference = (email: string) => firestore.collection('loginCodes').doc(getEmailId(email));

function hashCode(email: string, code: string): string {
  return createHmac('sha256', loginCodeKey.value()).update(`${email}:${code}`).digest('hex');
}

function calculateWaitSeconds(sendTimes: readonly number[], now: number): number {
  return Math.ceil(calculateWaitMs(sendTimes, SEND_LIMITS, now) / 1000);
}

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Replaces the code of `email` with `code`, unless the address has reached a send limit. */
export function storeCode(email: string, code: string): Promise<Callables['requestCode']['response']> {
  const reference = getCodeReference(email);
  return firestore.runTransaction(async (transaction) => {
    const earlierSendTimes = readData<LoginCode>(await transaction.get(reference))?.sendTimes ?? [];
    const now = Date.now();
    const waitSeconds = calculateWaitSeconds(earlierSendTimes, now);
    if (waitSeconds > 0) return { status: 'throttled', resendAfterSeconds: waitSeconds };

    const sendTimes = appendEvent(earlierSendTimes, now);
    transaction.set(reference, {
      codeHash: hashCode(email, code),
      expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      attemptsLeft: MAX_ATTEMPTS,
      sendTimes,
      deleteAt: Timestamp.fromMillis(now + DAY_MS),
    } satisfies LoginCode);
    return { status: 'sent', resendAfterSeconds: calculateWaitSeconds(sendTimes, now) };
  });
}

/** Expires a code that could not be mailed and uncounts its send, unless it has been guessed at. */
export function withdrawCode(email: string, code: string): Promise<void> {
  const reference = getCodeReference(email);
  return firestore.runTransaction(async (transaction) => {
    const stored = readData<LoginCode>(await transaction.get(reference));
    if (stored?.codeHash !== hashCode(email, code) || stored.attemptsLeft < MAX_ATTEMPTS) return;
    transaction.update(reference, { expiresAt: 0, sendTimes: stored.sendTimes.slice(0, -1) });
  });
}

/** A guess is answered only after its attempt has committed, so parallel guesses cannot exceed the limit. */
export function redeemCode(email: string, code: string): Promise<Redemption> {
  const reference = getCodeReference(email);
  return firestore.runTransaction(async (transaction) => {
    const stored = readData<LoginCode>(await transaction.get(reference));
    if (!stored || stored.expiresAt <= Date.now()) return { status: 'expired' };
    if (stored.attemptsLeft === 0) return { status: 'locked' };

    if (timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(hashCode(email, code)))) {
      transaction.delete(reference);
      return { status: 'accepted' };
    }
    const attemptsLeft = stored.attemptsLeft - 1;
    transaction.update(reference, { attemptsLeft });
    return attemptsLeft > 0 ? { status: 'wrong', attemptsLeft } : { status: 'locked' };
  });
}
