import { runTask, streamChunks, TaskCancelledError } from './runTask';

/** Each step takes 10 ms of the mocked clock. */
function* runSteps(totalCount, onStep = () => {}) {
  for (let doneCount = 1; doneCount <= totalCount; doneCount++) {
    jest.spyOn(Date, 'now').mockReturnValue(doneCount * 10);
    onStep(doneCount);
    yield { doneCount, totalCount, text: String(doneCount) };
  }
  return 'finished';
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(0));
afterEach(() => jest.restoreAllMocks());

it('reports progress after each time slice', async () => {
  const onProgress = jest.fn();

  await runTask(runSteps(7), { onProgress });

  expect(onProgress.mock.calls.map(([progress]) => progress.doneCount)).toEqual([2, 4, 6]);
});

it('lets a timer run before a long task finishes', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  events.push(await runTask(runSteps(7)));

  expect(events).toEqual(['timer', 'finished']);
});

it('streams the chunks of each time slice as one text', async () => {
  const texts = [];

  for await (const text of streamChunks(runSteps(5))) texts.push(text);

  expect(texts).toEqual(['12', '34', '5']);
});

it('stops when the signal is aborted', async () => {
  const controller = new AbortController();

  const result = runTask(
    runSteps(7, () => controller.abort()),
    { signal: controller.signal },
  );

  await expect(result).rejects.toThrow(TaskCancelledError);
});
