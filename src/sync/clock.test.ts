import { createMemoryStorage } from '../../dev/node/storage';
import { DAY_MS } from '../domain';
import { loadClock } from './clock';
import { systemScheduler } from '../services/scheduler';

const SERVER_TIME = Date.UTC(2027, 2, 31, 19);

async function createMeasuredClock(errorMs: number, latencyMs = 0) {
  const device = { time: SERVER_TIME + errorMs - latencyMs };
  const storage = createMemoryStorage();
  const reloadClock = () => loadClock(storage, { ...systemScheduler, getTime: () => device.time });
  const clock = await reloadClock();
  await clock.measureRequest(async () => {
    device.time += latencyMs;
    return { serverTime: SERVER_TIME };
  });
  return { clock, device, reloadClock };
}

test('19:00 UTC on 31 March is 1 April', async () => {
  expect((await createMeasuredClock(0)).clock.getToday()).toBe('2027-04-01');
});

test('a wrong clock stays corrected after a restart', async () => {
  const { reloadClock } = await createMeasuredClock(3_600_000);

  expect((await reloadClock()).getNow()).toBe(SERVER_TIME);
});

test('a slow request does not shift a correct clock', async () => {
  expect((await createMeasuredClock(0, 20_000)).clock.getNow()).toBe(SERVER_TIME);
});

test('the offset is ignored once the user corrects the clock while offline', async () => {
  const { clock, device } = await createMeasuredClock(-365 * DAY_MS);

  device.time = SERVER_TIME + DAY_MS;

  expect(clock.getToday()).toBe('2027-04-02');
});

test.each([
  [-1, true],
  [0, false],
  [30, false],
  [31, true],
])('%i days from the last server time, needsDateConfirmation is %s', async (dayCount, isExpected) => {
  const { clock, device } = await createMeasuredClock(0);

  device.time += dayCount * DAY_MS;

  expect(clock.needsDateConfirmation()).toBe(isExpected);
});

test('a confirmation holds for that date only', async () => {
  const { clock, device } = await createMeasuredClock(0);
  device.time += 40 * DAY_MS;

  clock.confirmDate();
  expect(clock.needsDateConfirmation()).toBe(false);

  device.time += DAY_MS;
  expect(clock.needsDateConfirmation()).toBe(true);
});
