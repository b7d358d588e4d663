import { setTimeout as sleep } from 'node:timers/promises';

type Falsy = null | undefined | false;

const POLL_INTERVAL_MS = 20;

/** Resolves with the first truthy result of `getResult`. */
export async function waitUntil<Result>(
  getResult: () => Result | Falsy | Promise<Result | Falsy>,
  timeoutMs = 60_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within timeoutMs ${timeoutMs} from: ${getResult}`);
}
