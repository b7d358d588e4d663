import { TransportError } from '../transport';

export const REQUEST_TIMEOUT_MS = 30_000;

/**
 * Rejects with an 'unreachable' error after `timeoutMs`, or when `signal` aborts. Offline, Firestore
 * leaves a write pending without failing it.
 */
export function runWithTimeout<Result>(
  send: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
  signal?: AbortSignal,
): Promise<Result> {
  const createAbortError = () => new TransportError('unreachable', 'The request was aborted');
  if (signal?.aborted) return Promise.reject(createAbortError());

  let removeTriggers = () => {};
  const interruption = new Promise<never>((_resolve, reject) => {
    const rejectOnAbort = () => reject(createAbortError());
    const timer = setTimeout(
      () => reject(new TransportError('unreachable', `No response within timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    signal?.addEventListener('abort', rejectOnAbort);
    removeTriggers = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', rejectOnAbort);
    };
  });
  return Promise.race([Promise.resolve().then(send), interruption]).finally(removeTriggers);
}
