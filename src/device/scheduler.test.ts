import { yieldToEventLoop } from '../services/scheduler';
import { scheduler } from './scheduler';

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestIdleCallback = jest.fn(() => 'handle');
  globalThis.cancelIdleCallback = jest.fn();
});

afterEach(() => jest.useRealTimers());

it('resumes after a yield while timers are paused', async () => {
  requestIdleCallback.mockImplementation((callback) => callback());

  await expect(yieldToEventLoop(scheduler)).resolves.toBeUndefined();
});

it('cancels the idle callback of a timer without a delay', () => {
  const cancelTimer = scheduler.setTimer(jest.fn(), 0);

  cancelTimer();

  expect(cancelIdleCallback).toHaveBeenCalledWith('handle');
});

it('fires a timer with a delay only after that delay', () => {
  const callback = jest.fn();
  scheduler.setTimer(callback, 100);

  jest.advanceTimersByTime(99);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});
