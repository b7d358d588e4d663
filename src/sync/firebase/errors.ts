import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import type { CallableErrorReason } from '../../domain';
import { isUnreachableError, TransportError, type TransportErrorKind } from '../transport';

const NETWORK_CODES = ['unavailable', 'deadline-exceeded', 'cancelled', 'network-request-failed', 'timeout'];
const BUSY_CODES = ['unauthenticated', 'resource-exhausted', 'aborted'];

/** Removes the product prefix from a code such as "functions/internal". */
const getBareCode = (error: FirebaseError) => error.code.slice(error.code.indexOf('/') + 1);

/**
 * The callable SDK reports a failed fetch as `internal`, like a crash of the function. Only the
 * message differs: it ends with the HTTP status, which is 0 for a failed fetch, and it is just the
 * code when the body is not a callable's error, as from a proxy. A captive portal's 200 has no status.
 */
function hasFunctionResponded(error: FunctionsError): boolean {
  const [, description, httpStatus] = /^([^]*) \[(\d+)\]$/.exec(error.message) ?? [];
  return httpStatus === '500' || (httpStatus !== undefined && description !== getBareCode(error));
}

/** True when no answer came from the server, so the request may or may not have been applied. */
export function isNetworkError(error: unknown): boolean {
  if (!(error instanceof FirebaseError)) return isUnreachableError(error);
  if (getErrorReason(error) !== null) return false;
  if (error instanceof FunctionsError && !hasFunctionResponded(error)) return true;
  return NETWORK_CODES.includes(getBareCode(error));
}

export function getErrorReason(error: unknown): CallableErrorReason | null {
  if (!(error instanceof FunctionsError)) return null;
  const details = error.details as { reason?: CallableErrorReason } | null | undefined;
  return details?.reason ?? null;
}

function getErrorKind(error: unknown): TransportErrorKind {
  // The function answers `unavailable` under contention, and the device is online then.
  const isContention =
    error instanceof FunctionsError && hasFunctionResponded(error) && getBareCode(error) === 'unavailable';
  if (isContention) return 'busy';
  if (isNetworkError(error)) return 'unreachable';
  if (!(error instanceof FirebaseError) || getErrorReason(error) !== null) return 'failed';
  if (BUSY_CODES.includes(getBareCode(error))) return 'busy';
  return getBareCode(error) === 'permission-denied' ? 'denied' : 'failed';
}

export function toTransportError(error: unknown): TransportError {
  if (error instanceof TransportError) return error;
  return new TransportError(getErrorKind(error), String(error), getErrorReason(error));
}
