import { isUnreachableError, TransportError } from '../transport';

export const REQUEST_TIMEOUT_MS = 30_000;
export const MAX_TIMEOUT_MS = 300_000;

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

/**
 * Returns a function that runs `send` with a timeout that doubles each time the server is not reached,
 * so that a large batch still gets through a very slow network.
 */
export function createEscalatingTimeout() {
  let timeoutMs = REQUEST_TIMEOUT_MS;
  return async function runWithEscalatingTimeout<Result>(
    send: (timeoutMs: number) => Promise<Result>,
  ): Promise<Result> {
    try {
      const result = await send(timeoutMs);
      timeoutMs = REQUEST_TIMEOUT_MS;
      return result;
    } catch (error) {
      if (isUnreachableError(error)) timeoutMs = Math.min(timeoutMs * 2, MAX_TIMEOUT_MS);
      throw error;
    }
  };
}
