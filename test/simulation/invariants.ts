import assert from 'node:assert/strict';

import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import {
  getAccountBalance,
  getAttachment,
  getItem,
  getVoucher,
  getVoucherSummary,
  isAttachmentRemoved,
  listAccountTotals,
  listOpenItems,
  listPendingAttachmentIds,
  iteratePendingRecordKeys,
  listPendingRemovalIds,
  listPendingVoucherIds,
  listRecords,
} from '../../src/database';
import { parseNumber, SYSTEM_ACCOUNTS } from '../../src/domain';
import type { Books } from '../../src/sync/types';
import type { Device } from './device';
import { calculateBalance, calculateStockLevel } from './model';
import type { Server } from './server';
import type { History } from './workload';

const PAGE = { limit: 1000 };
const RECORD_COLLECTIONS = ['items', 'itemCosts', 'parties', 'estimates'] as const;

const listPosted = (server: Server) => sortBy([...server.documents.vouchers.values()], 'sequence');
const createRangeFromOne = (count: number) => times(count, (index) => index + 1);

/** Clones both sides, because under Jest the arrays from SQLite have another realm's prototype. */
function assertSameValue(actual: unknown, expected: unknown, message?: string) {
  assert.deepEqual(structuredClone(actual), structuredClone(expected), message);
}

async function readOutboxText({ hardware: { storage } }: Device): Promise<string> {
  const keys = (await storage.getAllKeys()).filter((key) => key.includes('/outbox/'));
  return (await storage.multiGet(keys)).map(([, value]) => value).join();
}

/** Holds at every moment. It reads the devices' storage, not their memory. */
export async function assertNoVoucherLost({ documents }: Server, history: History) {
  for (const [id, { device }] of [...history.saved]) {
    const isOnServer = documents.vouchers.has(id) || documents.rejectedVouchers.has(id);
    if (isOnServer || history.discardedIds.has(id)) continue;
    assert.ok(
      (await readOutboxText(device)).includes(`"id":"${id}"`),
      `Voucher ${id} is in no outbox and not on the server`,
    );
  }
}

export function assertServerInvariants(server: Server, history: History) {
  const vouchers = listPosted(server);
  for (const voucher of vouchers) {
    const { id, postings } = voucher;
    assert.equal(
      sumBy(postings, 'debitPaise'),
      sumBy(postings, 'creditPaise'),
      `Voucher ${id} does not balance`,
    );
    assert.equal(server.voucherVersions.get(id).size, 1, `Voucher ${id} was posted twice or changed`);
    assert.ok(history.possiblySavedIds.has(id), `Voucher ${id} was posted although its save failed`);
    const draft = history.saved.get(id)?.draft;
    if (draft)
      assertSameValue(pick(voucher, Object.keys(draft)), draft, `Voucher ${id} differs from its draft`);
  }
  assertSameValue(
    vouchers.map(({ sequence }) => sequence),
    createRangeFromOne(vouchers.length),
    'Sequences have a gap',
  );
  const numbersBySeries = groupBy(
    vouchers.map(({ number }) => parseNumber(number)),
    'series',
  );
  for (const [series, numbers] of Object.entries(numbersBySeries)) {
    assertSameValue(
      numbers.map(({ counter }) => counter),
      createRangeFromOne(numbers.length),
      `Series ${series} has a gap`,
    );
  }
}

export function assertProvisionalNumbersUnique(device: Device, history: History) {
  const idsByNumber = new Map<string, string>();
  for (const { voucher } of history.receipts.filter((receipt) => receipt.device === device)) {
    const { id, provisionalNumber } = voucher;
    assert.equal(
      idsByNumber.get(provisionalNumber) ?? id,
      id,
      `Provisional number ${provisionalNumber} repeats`,
    );
    idsByNumber.set(provisionalNumber, id);
  }
}

function assertNothingPending({ database, store }: Books) {
  const { pendingCount, historyProgress, hasRecords } = store.getState().status;
  assertSameValue(
    { pendingCount, historyProgress, hasRecords },
    { pendingCount: 0, historyProgress: null, hasRecords: true },
  );
  const pendingRows = [
    ...listPendingVoucherIds(database),
    ...iteratePendingRecordKeys(database),
    ...listPendingAttachmentIds(database),
    ...listPendingRemovalIds(database),
  ];
  assertSameValue(pendingRows, [], 'The database has pending rows that the outbox lacks');
}

function assertSameDocuments(server: Server, { database, store }: Books, isStaff: boolean) {
  assertSameValue(store.getState().business, server.state.business);
  for (const collection of RECORD_COLLECTIONS) {
    const expectedRecords = [...server.collections[collection].values()].filter(
      (record) => !isStaff || (collection !== 'itemCosts' && record.type !== 'supplier'),
    );
    assertSameValue(listRecords(database, collection, PAGE), sortBy(expectedRecords, 'id'));
  }
  for (const [id, voucher] of server.documents.vouchers) {
    assertSameValue(
      getVoucher(database, id),
      isStaff ? (server.documents.staffVouchers.get(id) ?? null) : voucher,
    );
  }
  for (const { id, removedAt } of server.collections.attachments.values()) {
    assert.equal(
      isAttachmentRemoved(database, id),
      Boolean(removedAt),
      `The removal of attachment ${id} differs`,
    );
    assert.ok(removedAt || getAttachment(database, id), `Attachment ${id} was not pulled`);
  }
}

function assertSameFigures(server: Server, { database }: Books, isStaff: boolean) {
  const vouchers = listPosted(server);
  for (const accountId of Object.keys(SYSTEM_ACCOUNTS)) {
    const expectedPaise = isStaff ? 0 : calculateBalance(vouchers, accountId);
    assert.equal(
      getAccountBalance(database, accountId),
      expectedPaise,
      `The balance of ${accountId} differs`,
    );
  }
  for (const { id, type } of server.documents.parties.values()) {
    const expectedPaise = isStaff && type === 'supplier' ? 0 : calculateBalance(vouchers, id);
    const sumOpenItems = (side) => sumBy(listOpenItems(database, id, { side, ...PAGE }), 'remainingPaise');
    assert.equal(getAccountBalance(database, id), expectedPaise, `The balance of party ${id} differs`);
    assert.equal(
      sumOpenItems('debit') - sumOpenItems('credit'),
      expectedPaise,
      `The open items of ${id} differ`,
    );
  }
  for (const itemId of server.documents.items.keys()) {
    const level = calculateStockLevel(vouchers, itemId);
    const expectedLevel = isStaff ? { ...level, avgCostMicro: 0 } : level;
    assertSameValue(pick(getItem(database, itemId), 'qtyMilli', 'avgCostMicro'), expectedLevel);
  }
  if (isStaff) return;
  for (const date of new Set(vouchers.map((voucher) => voucher.date))) {
    const closingPaise = sumBy(listAccountTotals(database, { from: date, to: date }), 'closingPaise');
    assert.equal(closingPaise, 0, `The Trial Balance of ${date} does not balance`);
  }
}

/** Holds once the faults have stopped and `device` has synced. */
export function assertDeviceConverged(server: Server, device: Device, ownerBooks: Books) {
  const role = server.getRole(device.userId);
  if (role === null) {
    assert.equal(device.getSession().store.getState().phase, 'needsBusiness');
    assertSameValue([...device.hardware.databaseNames], [], "A removed member's replica was kept");
    return;
  }
  const books = device.getBooks();
  assert.equal(books?.store.getState().member.role, role);
  assertNothingPending(books);
  assertSameDocuments(server, books, role === 'staff');
  assertSameFigures(server, books, role === 'staff');

  for (const { id } of listPosted(server).filter(({ type }) => type === 'sale')) {
    const getDues = ({ database }: Books) =>
      pick(getVoucherSummary(database, id), 'payStatus', 'remainingPaise', 'isCancelled');
    assertSameValue(getDues(books), getDues(ownerBooks), `The dues of sale ${id} differ between devices`);
  }
  const reasons = books.store.getState().rejectedChanges.map(({ reason }) => reason);
  assert.ok(!reasons.includes('malformed'), 'A valid change was refused as malformed');
}

/** A removed member's device has sent everything that it could. */
export async function assertOutboxDrained(device: Device) {
  assert.ok(
    !(await readOutboxText(device)).includes('"status":"pending"'),
    `The outbox of ${device.userId} is stuck`,
  );
}
