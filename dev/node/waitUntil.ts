import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Resolves with the first truthy result of `getResult`. */
export async function waitUntil<Result>(
  getResult: () => Result | null | undefined | false,
  timeoutMs = 60_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within timeoutMs ${timeoutMs} from: ${getResult}`);
}
