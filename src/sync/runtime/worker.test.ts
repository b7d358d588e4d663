import { createTimeline } from '../../../test/simulation/timeline';
import { calculateRetryDelay, createWorker } from './worker';

function createFailingWorker() {
  const timeline = createTimeline(0);
  const attemptTimes: number[] = [];
  const worker = createWorker({
    scheduler: { ...timeline, getRandom: () => 0 },
    onFailure: () => undefined,
    async runStep() {
      attemptTimes.push(timeline.getTime());
      throw new Error('The step failed');
    },
  });
  worker.notify();
  return { worker, timeline, attemptTimes };
}

test('the retry delay doubles up to 30 seconds', async () => {
  const { timeline, attemptTimes } = createFailingWorker();

  await timeline.advanceTime(91_000);

  expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
});

test('jitter subtracts up to half of the delay', () => {
  expect(calculateRetryDelay(3, 0.999_999)).toBe(2000);
});

test('notify starts no attempt during the backoff', async () => {
  const { worker, timeline, attemptTimes } = createFailingWorker();
  await timeline.advanceTime(100);

  worker.notify();
  await timeline.advanceTime(100);

  expect(attemptTimes).toEqual([0]);
});

test('runNow starts an attempt during the backoff', async () => {
  const { worker, timeline, attemptTimes } = createFailingWorker();
  await timeline.advanceTime(100);

  await worker.runNow();

  expect(attemptTimes).toEqual([0, 100]);
});
