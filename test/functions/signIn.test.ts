import { createUniqueEmail, getMails, getSignInCode } from '../../dev/mail/inbox';
import { getEmailId } from '../../functions/src/common/emailId';
import { MINUTE_MS } from '../../src/domain';
import { callAuth, callFunction, signInUser } from '../support/server';
import { adminFirestore } from '../support/serverData';
import { getOutcome, retryWhileUnavailable } from './shop';

const getCodeReference = (email) => adminFirestore.doc(`loginCodes/${getEmailId(email)}`);
const verifyCode = (email, code) => callFunction('verifyCode', { email, code });
const createWrongCode = (code, offset = 1) => String((Number(code) + offset) % 1_000_000).padStart(6, '0');

async function requestCode(email = createUniqueEmail()) {
  const response = await callFunction('requestCode', { email });
  return { email, response, code: await getSignInCode(email) };
}

/** Moves the stored times of `email` into the past. */
async function advanceTime(email, durationMs) {
  const { expiresAt, sendTimes } = (await getCodeReference(email).get()).data();
  await getCodeReference(email).update({
    expiresAt: expiresAt - durationMs,
    sendTimes: sendTimes.map((time) => time - durationMs),
  });
}

async function countSentCodes(requestCount, intervalMs) {
  const email = createUniqueEmail();
  for (let index = 0; index < requestCount; index++) {
    await callFunction('requestCode', { email });
    await advanceTime(email, intervalMs);
  }
  return (await getMails(email)).length;
}

describe('requestCode', () => {
  it('stores a hash and not the code', async () => {
    const { email, code } = await requestCode();

    const stored = (await getCodeReference(email).get()).data();

    expect(stored.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(stored).map(String)).not.toContain(code);
  });

  it('replies alike for a known and an unknown address', async () => {
    const { email } = await signInUser();

    expect((await requestCode(email)).response).toEqual((await requestCode()).response);
  });

  it('throttles a resend within 30 seconds and keeps the first code valid', async () => {
    const { email, code } = await requestCode();

    expect((await requestCode(email)).response.status).toBe('throttled');
    expect((await verifyCode(email, code)).status).toBe('verified');
  });

  it('sends 5 codes in an hour', async () => {
    expect(await countSentCodes(7, MINUTE_MS)).toBe(5);
  });

  it('sends 10 codes in a day', async () => {
    expect(await countSentCodes(12, 61 * MINUTE_MS)).toBe(10);
  });

  it('sends one code for parallel requests', async () => {
    const email = createUniqueEmail();

    await Promise.all(
      [1, 2, 3].map(() => retryWhileUnavailable(() => callFunction('requestCode', { email }))),
    );

    expect(await getMails(email)).toHaveLength(1);
  });

  it.each([undefined, 7, '', 'shop', 'a@tarazu.test, b@tarazu.test', 'a@tarazu.test\r\nBcc: b@tarazu.test'])(
    'refuses the address %j',
    async (email) => {
      expect(await getOutcome(callFunction('requestCode', { email }))).toBe('invalid-argument');
    },
  );
});

describe('verifyCode', () => {
  it('signs in the same user each time', async () => {
    const { email, userId } = await signInUser();

    expect((await signInUser(email)).userId).toBe(userId);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const { email, code } = await requestCode();

    expect((await verifyCode(` ${email.toUpperCase()} `, code)).status).toBe('verified');
  });

  it('accepts a code once', async () => {
    const { email, code } = await requestCode();
    await verifyCode(email, code);

    expect(await verifyCode(email, code)).toEqual({ status: 'expired' });
  });

  it.each([
    [8, 'verified'],
    [10, 'expired'],
  ])('answers a code that is %i minutes old with %s', async (minuteCount, expectedStatus) => {
    const { email, code } = await requestCode();
    await advanceTime(email, minuteCount * MINUTE_MS);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it('answers an address without a code as expired', async () => {
    expect(await verifyCode(createUniqueEmail(), '000000')).toEqual({ status: 'expired' });
  });

  it('accepts the right code on the fifth attempt', async () => {
    const { email, code } = await requestCode();
    for (const offset of [1, 2, 3, 4]) await verifyCode(email, createWrongCode(code, offset));

    expect((await verifyCode(email, code)).status).toBe('verified');
  });

  it('allows 5 attempts under parallel guesses', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all(
      [1, 2, 3, 4, 5, 6, 7].map((offset) =>
        retryWhileUnavailable(() => verifyCode(email, createWrongCode(code, offset))),
      ),
    );

    expect(responses.map((response) => response.attemptsLeft ?? 0).sort()).toEqual([0, 0, 0, 1, 2, 3, 4]);
    expect(await verifyCode(email, code)).toEqual({ status: 'locked' });
  });

  it('does not restore attempts on a throttled resend', async () => {
    const { email, code } = await requestCode();
    await verifyCode(email, createWrongCode(code));
    await requestCode(email);

    expect(await verifyCode(email, createWrongCode(code))).toEqual({ status: 'wrong', attemptsLeft: 3 });
  });

  it('does not sign in to an account that claimed the address without a code', async () => {
    const email = createUniqueEmail();
    const { localId } = await callAuth('signUp', { email, password: 'unverified', returnSecureToken: true });

    const { userId } = await signInUser(email);

    expect(localId).toEqual(expect.any(String));
    expect(userId).not.toBe(localId);
  });

  it.each([undefined, 123456, '12345', '1234567', 'abcdef'])('refuses the code %j', async (code) => {
    expect(await getOutcome(verifyCode(createUniqueEmail(), code))).toBe('invalid-argument');
  });
});
