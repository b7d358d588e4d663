import { GrpcStatus } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

import {
  emailRule,
  FUNCTIONS_REGION,
  type CallableErrorReason,
  type CallableName,
  type Callables,
} from '../../../src/domain';
import { hasFields, isNameText, type Guard, type Shape } from '../../../src/domain/shape';

const MAX_INSTANCES = 20;

/** For calls that carry megabytes. It equals the longest time that the app waits for them. */
export const TRANSFER_TIMEOUT_SECONDS = 300;

const TRANSIENT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
];

function isTransientError(error: unknown): error is Error {
  if (!(error instanceof Error && 'code' in error)) return false;
  // Firestore reports a transaction that expired while it waited for a lock as an invalid argument.
  const hasExpired =
    error.code === GrpcStatus.INVALID_ARGUMENT && /transaction .*(expired|closed)/i.test(error.message);
  return hasExpired || TRANSIENT_STATUSES.includes(error.code);
}

/** Defines a callable that reports contention and outages as `unavailable`, which clients retry. */
export function defineCallable<Name extends CallableName>(
  options: CallableOptions,
  handler: (request: CallableRequest<unknown>) => Promise<Callables[Name]['response']>,
) {
  return onCall({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES, ...options }, async (request) => {
    try {
      return await handler(request);
    } catch (error) {
      if (!isTransientError(error)) throw error;
      console.warn(error);
      throw new HttpsError('unavailable', 'Firestore is contended or unavailable; retry the call');
    }
  });
}

export function createReasonError(code: FunctionsErrorCode, reason: CallableErrorReason, message: string) {
  return new HttpsError(code, message, { reason });
}

export function requireUserId(request: CallableRequest<unknown>): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  // Only verifyCode issues custom tokens. Any other provider has skipped the e-mailed code.
  const provider = request.auth.token.firebase.sign_in_provider;
  if (provider !== 'custom') {
    throw new HttpsError('unauthenticated', `sign_in_provider is "${provider}", expected "custom"`);
  }
  return request.auth.uid;
}

/** Returns the fields of the request that `shape` names. Throws for the first one that is invalid. */
export function parseRequest<Data>({ data }: CallableRequest<unknown>, shape: Shape<Data>): Data {
  if (!hasFields(data)) throw new HttpsError('invalid-argument', 'The request data must be an object');
  const entries = Object.entries<Guard<unknown>>(shape).map(([field, guard]) => {
    if (!guard(data[field]))
      throw new HttpsError('invalid-argument', `Field "${field}" is missing or invalid`);
    return [field, data[field]];
  });
  return Object.fromEntries(entries);
}

/** Returns the request's `email` field, trimmed and in lower case. */
export function parseEmail(request: CallableRequest<unknown>): string {
  const isEmail = (value: unknown): value is string =>
    isNameText(value) && emailRule.required().isValidSync(value);
  return emailRule.cast(parseRequest(request, { email: isEmail }).email);
}
