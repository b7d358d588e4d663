import { TransportError } from '../transport';
import { isNetworkError } from './errors';
import { createEscalatingTimeout, runWithTimeout } from './timeout';

const neverSettle = () => new Promise(() => undefined);

test('a request that never settles times out as a network error', async () => {
  const error = await runWithTimeout(neverSettle, 1).catch((caught) => caught);

  expect(isNetworkError(error)).toBe(true);
});

test('aborting rejects a request in progress', async () => {
  const controller = new AbortController();
  const request = runWithTimeout(neverSettle, 60_000, controller.signal);

  controller.abort();

  await expect(request).rejects.toMatchObject({ kind: 'unreachable' });
});

test('the timeout doubles until a slow request succeeds, and is then reset', async () => {
  const runRequest = createEscalatingTimeout();
  const timeoutsMs: number[] = [];
  async function sendSlowly(timeoutMs: number) {
    timeoutsMs.push(timeoutMs);
    if (timeoutMs < 100_000) throw new TransportError('unreachable', 'No response');
  }

  for (let attempt = 0; attempt < 4; attempt += 1) await runRequest(sendSlowly).catch(() => undefined);

  expect(timeoutsMs).toEqual([30_000, 60_000, 120_000, 30_000]);
});
