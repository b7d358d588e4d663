import { i18n } from '../../../i18n';
import type { FirebaseClient } from '../../../services/firebase';
import { callFunction, getErrorReason } from '../../../sync/firebase/callFunction';
import type { Session } from '../../../sync/types';

export const CODE_LENGTH = 6;

export interface CodeRequest {
  email: string;
  /** False when the resend limit applied, so that only an earlier code can be entered. */
  wasSent: boolean;
  canResendAt: number;
}

export function getRequestErrorMessage(error: unknown): string {
  const reason = getErrorReason(error);
  if (reason === 'mailFailed') return i18n.t('auth.errors.mailFailed');
  if (reason === 'rateLimited') return i18n.t('auth.errors.rateLimited');
  return i18n.t('common.serverUnreachable');
}

export async function requestCode(firebase: FirebaseClient, email: string): Promise<CodeRequest> {
  const { status, resendAfterSeconds } = await callFunction(firebase, 'requestCode', { email });
  return { email, wasSent: status === 'sent', canResendAt: Date.now() + resendAfterSeconds * 1000 };
}

/** Signs in when `code` is right. Otherwise resolves with the message to show under the field. */
export async function submitCode(
  firebase: FirebaseClient,
  session: Session,
  email: string,
  code: string,
): Promise<string | undefined> {
  if (code.length < CODE_LENGTH) return i18n.t('auth.errors.incomplete');
  try {
    const response = await callFunction(firebase, 'verifyCode', { email, code });
    if (response.status === 'wrong') return i18n.t('auth.errors.wrong', { count: response.attemptsLeft });
    if (response.status !== 'verified') return i18n.t(`auth.errors.${response.status}`);
    await session.signIn(response.customToken);
    return undefined;
  } catch (error) {
    return getRequestErrorMessage(error);
  }
}
