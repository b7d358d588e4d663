import mapValues from 'lodash/mapValues';

import { DAY_MS } from '../../src/domain';
import { OVERLAP_MS } from '../../src/sync/pull/pullDocuments';
import { TransportError } from '../../src/sync/transport';
import { startDevice, type Device } from './device';
import type { FaultKind } from './faults';
import {
  assertDeviceConverged,
  assertNoVoucherLost,
  assertOutboxDrained,
  assertProvisionalNumbersUnique,
  assertServerInvariants,
} from './invariants';
import type { ServerOptions } from './server';
import { createHistory, createUser, isExpectedError, type History } from './workload';
import { createWorld, type World } from './world';

const ACTIONS_PER_RUN = 70;
const MEMBER_ID = 'member';
const CLOCK_ERRORS_MS = [0, 120_000, 3_600_000, -3_600_000, 2 * DAY_MS, -2 * DAY_MS, -400 * DAY_MS];

/** For each call, write or action. A run scales each by its own factor, so runs differ in kind. */
const BASE_PROBABILITIES: Record<FaultKind, number> = {
  droppedCall: 0.02,
  delayedCall: 0.03,
  repeatedCall: 0.05,
  lostAcknowledgement: 0.04,
  serverError: 0.03,
  lateCommit: 0.1,
  crashBeforeWrite: 0.004,
  crashAfterWrite: 0.006,
  fullDisk: 0.005,
  wrongClock: 0.03,
  airplaneMode: 0.08,
  roleChange: 0.04,
};

export interface RunResult {
  faultCount: number;
  postedTypes: string[];
  /** The first broken invariant, or null. */
  violation: unknown;
}

function injectDeviceFaults({ faults, random, server }: World, { hardware }: Device) {
  if (faults.shouldInject('wrongClock')) hardware.clockErrorMs = random.pickOne(CLOCK_ERRORS_MS);
  if (faults.shouldInject('roleChange'))
    server.setRole(MEMBER_ID, random.pickOne(['staff', 'staff', 'accountant', null]));
  if (faults.shouldInject('airplaneMode')) {
    hardware.link.isReachable = false;
    // Half of the outages are a network that stays connected.
    hardware.network.setConnected(random.hasChance(0.5));
  } else if (!hardware.link.isReachable && random.hasChance(0.2)) {
    hardware.link.isReachable = true;
    hardware.network.setConnected(true);
  }
}

async function resolveHeldVoucher({ server, random }: World, history: History) {
  const voucherId = random.pickOptional([...server.documents.rejectedVouchers.keys()]);
  if (!voucherId) return;
  const action = random.hasChance(0.8) ? 'post' : 'discard';
  if (action === 'discard') history.discardedIds.add(voucherId);
  await server.resolveVoucher(voucherId, action);
}

/** The first opening of a business needs the server, and its screen reports the failure. */
function ignoreTransportError(error: unknown): void {
  if (!(error instanceof TransportError)) throw error;
}

async function runWorkload(world: World, devices: Device[], history: History) {
  const { random, timeline, server } = world;
  const users = devices.map((device) => ({ device, performAction: createUser(world, device, history) }));

  for (let actionIndex = 0; actionIndex < ACTIONS_PER_RUN; actionIndex += 1) {
    const { device, performAction } = random.pickOne(users);
    injectDeviceFaults(world, device);
    const books = device.getBooks();
    const processStatus = device.getProcessStatus();
    const { phase } = device.getSession().store.getState();

    let action: Promise<void> | undefined;
    if (processStatus.hasCrashed || phase === 'failed' || phase === 'signedOut') action = device.restart();
    else if (random.hasChance(0.01)) action = device.getSession().signOut();
    else if (books) action = performAction(books);
    else action = device.openInvitedBusiness().catch(ignoreTransportError);
    // Actions are not awaited, so they overlap with each other and with syncing.
    action?.catch(
      (error) => processStatus.hasCrashed || isExpectedError(error) || world.unexpectedErrors.push(error),
    );

    if (random.hasChance(0.1)) await resolveHeldVoucher(world, history);
    await timeline.advanceTime(random.getInteger(0, random.pickOne([30, 1000, 20_000, 200_000])));
    await assertNoVoucherLost(server, history);
  }
}

/** Stops the faults. Nobody presses "Sync now", so recovery has to be automatic. */
async function waitForRecovery({ faults, timeline }: World, devices: Device[]) {
  faults.probabilities = {};
  for (const { hardware } of devices) {
    hardware.link.isReachable = true;
    hardware.network.setConnected(true);
  }
  await timeline.advanceTime(120_000);
  for (const device of devices.filter((candidate) => !candidate.getBooks()))
    await timeline.waitFor(device.restart());
  await timeline.advanceTime(120_000);
  for (const device of devices) await timeline.waitFor(device.openInvitedBusiness());
  await timeline.advanceTime(2.5 * OVERLAP_MS);
}

/** Runs two devices of the owner and one of a member, whose role changes, and checks the invariants. */
export async function simulateRun(seed: number, serverOptions?: ServerOptions): Promise<RunResult> {
  const world = createWorld(seed, serverOptions);
  const { server, faults, random } = world;
  const history = createHistory();
  const devices: Device[] = [];
  let violation: unknown = null;

  try {
    server.setRole(MEMBER_ID, 'staff');
    for (const userId of ['owner', 'owner', MEMBER_ID]) devices.push(await startDevice(world, userId));
    faults.probabilities = mapValues(
      BASE_PROBABILITIES,
      (probability) => probability * random.pickOne([0, 1, 1, 3]),
    );
    await runWorkload(world, devices, history);
    await waitForRecovery(world, devices);

    if (world.unexpectedErrors.length > 0) throw world.unexpectedErrors[0];
    assertServerInvariants(server, history);
    await assertNoVoucherLost(server, history);
    for (const device of devices) {
      assertProvisionalNumbersUnique(device, history);
      await assertOutboxDrained(device);
      assertDeviceConverged(server, device, devices[0].getBooks());
    }
  } catch (error) {
    violation = error;
  }
  devices.forEach((device) => device.kill());
  const postedTypes = [...server.documents.vouchers.values()].map(({ type }) => type);
  return { faultCount: faults.count, postedTypes, violation };
}
