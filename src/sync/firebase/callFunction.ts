import { httpsCallable } from 'firebase/functions';

import type { CallableName, Callables } from '../../domain';
import type { FirebaseClient } from '../../services/firebase';
import { MAX_TIMEOUT_MS, REQUEST_TIMEOUT_MS, runWithTimeout } from './timeout';

export { getErrorReason, isNetworkError } from './errors';

// These transfer a photo of up to 5 MB, or delete whole businesses.
const SLOW_CALLABLES: readonly CallableName[] = ['uploadAttachment', 'downloadAttachment', 'deleteAccount'];

export async function callFunction<Name extends CallableName>(
  firebase: FirebaseClient,
  name: Name,
  request: Callables[Name]['request'],
  options: { timeoutMs?: number; signal?: AbortSignal } = {},
): Promise<Callables[Name]['response']> {
  const timeoutMs =
    options.timeoutMs ?? (SLOW_CALLABLES.includes(name) ? MAX_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
  const callable = httpsCallable<Callables[Name]['request'], Callables[Name]['response']>(
    firebase.functions,
    name,
    { timeout: timeoutMs },
  );
  // The SDK's own timeout starts only after it has refreshed the ID token, which can also stall.
  const result = await runWithTimeout(() => callable(request), timeoutMs, options.signal);
  return result.data;
}
