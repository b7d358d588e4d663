import { FunctionsError } from 'firebase/functions';

import { i18n } from '../../../i18n';
import { getErrorReason, isNetworkError } from '../../../sync/firebase/callFunction';

const ERROR_NAMES_BY_CODE: Partial<Record<string, 'notAllowed' | 'memberGone' | 'signedOut' | 'invalid'>> = {
  'functions/permission-denied': 'notAllowed',
  'functions/not-found': 'memberGone',
  'functions/unauthenticated': 'signedOut',
  'functions/invalid-argument': 'invalid',
};

/** Translates a failure of the callable functions for members, held vouchers and account deletion. */
export function getServerErrorMessage(error: unknown): string {
  if (isNetworkError(error)) return i18n.t('common.serverUnreachable');
  const reason = getErrorReason(error);
  switch (reason) {
    case 'rateLimited':
    case 'mailFailed':
    case 'alreadyMember':
    case 'nameMismatch':
      return i18n.t(`settings.errors.${reason}`);
    default: {
      const errorName = error instanceof FunctionsError ? ERROR_NAMES_BY_CODE[error.code] : undefined;
      return i18n.t(`settings.errors.${errorName ?? 'server'}`);
    }
  }
}
