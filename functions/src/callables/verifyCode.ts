import { createPatternGuard } from '../../../src/domain/shape';
import { loginCodeKey, redeemCode } from '../auth/loginCodes';
import { auth, getOrCreateUserId } from '../auth/users';
import { acceptAllInvitations } from '../members/invitations';
import { defineCallable, parseEmail, parseRequest } from '../common/callable';

export const verifyCode = defineCallable<'verifyCode'>({ secrets: [loginCodeKey] }, async (request) => {
  const email = parseEmail(request);
  const { code } = parseRequest(request, { code: createPatternGuard(/^\d{6}$/) });
  const redemption = await redeemCode(email, code);
  if (redemption.status !== 'accepted') return redemption;

  const userId = await getOrCreateUserId(email);
  await acceptAllInvitations(email, userId);
  return { status: 'verified', customToken: await auth.createCustomToken(userId) };
});
