import times from 'lodash/times';

import {
  applyPendingRecords,
  applyServerRecords,
  applyVouchers,
  discardPendingRecords,
  removePendingVouchers,
} from '../../../dev/node/writes';
import {
  buildItem,
  buildPendingVoucher,
  buildPostedVoucher,
  buildSale,
} from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/database';
import {
  applyPendingAttachment,
  applyServerAttachments,
  getCursor,
  getHighestCounters,
  getItemTotals,
  getRecord,
  getVoucher,
  listAttachments,
  listPendingAttachmentIds,
  iteratePendingRecordKeys,
  listPendingVoucherIds,
  removePendingAttachments,
  setCursor,
} from '..';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

describe('a pending voucher', () => {
  const sale = buildSale();
  const pending = buildPendingVoucher(sale);
  const posted = buildPostedVoucher(sale, 7);

  it('is listed until its posted copy replaces it', () => {
    applyVouchers(database, [pending]);
    expect(listPendingVoucherIds(database)).toEqual([sale.id]);
    applyVouchers(database, [posted]);
    expect(listPendingVoucherIds(database)).toEqual([]);
  });

  it('never replaces its posted copy', () => {
    applyVouchers(database, [posted, pending]);
    expect(getVoucher(database, sale.id)).toEqual(posted);
  });

  it('cannot be removed once it is posted', () => {
    applyVouchers(database, [pending, posted]);
    removePendingVouchers(database, [sale.id]);
    expect(getVoucher(database, sale.id)).toEqual(posted);
  });

  it('keeps its provisional counter used after its removal', () => {
    applyVouchers(database, [pending, buildPostedVoucher(buildSale(), 7)]);
    removePendingVouchers(database, [sale.id]);
    expect(getHighestCounters(database, 'INV/2627/')).toEqual({ finalCounter: 7, provisionalCounter: 1 });
  });
});

describe('a record', () => {
  const key = { collection: 'items', id: 'item' };
  const buildVersion = (updatedAt) => [{ collection: 'items', record: buildItem({ id: 'item', updatedAt }) }];
  const getStoredVersion = () => getRecord(database, 'items', 'item')?.updatedAt;

  it('is not replaced by an older server version', () => {
    applyServerRecords(database, [...buildVersion(2), ...buildVersion(1)]);
    expect(getStoredVersion()).toBe(2);
  });

  it('keeps a local edit that is later than the server version', () => {
    applyPendingRecords(database, buildVersion(3));
    applyServerRecords(database, buildVersion(2));
    expect([getStoredVersion(), [...iteratePendingRecordKeys(database)]]).toEqual([3, [key]]);
  });

  it('loses a local edit to a later server version', () => {
    applyPendingRecords(database, buildVersion(3));
    applyServerRecords(database, buildVersion(4));
    expect([getStoredVersion(), [...iteratePendingRecordKeys(database)]]).toEqual([4, []]);
  });

  it('returns to the latest server version when its edits are discarded', () => {
    applyServerRecords(database, buildVersion(1));
    applyPendingRecords(database, buildVersion(5));
    applyServerRecords(database, [...buildVersion(3), ...buildVersion(2)]);
    applyPendingRecords(database, buildVersion(6));
    discardPendingRecords(database, [key]);
    expect(getStoredVersion()).toBe(3);
  });

  it('is removed when its creation is discarded', () => {
    applyPendingRecords(database, buildVersion(1));
    discardPendingRecords(database, [key]);
    expect([getStoredVersion(), getItemTotals(database).itemCount]).toEqual([undefined, 0]);
  });
});

describe('an attachment', () => {
  const attachment = {
    id: 'photo',
    voucherId: 'bill',
    mimeType: 'image/jpeg',
    sizeBytes: 9,
    createdBy: 'owner',
    createdAt: 1,
  };

  it('is pending until it is removed', () => {
    applyPendingAttachment(database, attachment);
    expect(listPendingAttachmentIds(database)).toEqual(['photo']);
    removePendingAttachments(database, ['photo']);
    expect(listAttachments(database, 'bill')).toEqual([]);
  });

  it('stays once the server has it', () => {
    applyServerAttachments(database, [attachment]);
    applyPendingAttachment(database, attachment);
    removePendingAttachments(database, ['photo']);
    expect(listAttachments(database, 'bill')).toEqual([{ ...attachment, isPending: false }]);
  });
});

it('a failed transaction keeps neither its page nor its cursor', () => {
  const voucher = buildPostedVoucher(buildSale(), 1);
  setCursor(database, 'vouchers', '0');
  const writePage = () => {
    applyVouchers(database, [voucher]);
    setCursor(database, 'vouchers', '1');
    throw new Error('simulated failure');
  };
  expect(() => database.transaction(writePage)).toThrow('simulated failure');
  expect([getVoucher(database, voucher.id), getCursor(database, 'vouchers')]).toEqual([null, '0']);
});

it('lists each pending record once when they fill several pages', () => {
  const items = times(1001, () => buildItem());
  applyPendingRecords(
    database,
    items.map((record) => ({ collection: 'items', record })),
  );

  const ids = [...iteratePendingRecordKeys(database)].map((key) => key.id);

  expect(ids.sort()).toEqual(items.map((item) => item.id).sort());
});
