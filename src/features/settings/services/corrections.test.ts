import {
  buildContext,
  buildItem,
  buildParty,
  buildPendingVoucher,
  buildSale,
} from '../../../../test/support/builders';
import { createTestDatabase } from '../../../../test/support/database';
import { createOpeningStock } from '../../../domain';
import { routes } from '../../routes';
import { describeChange } from './changeDescriptions';
import { getCorrection } from './corrections';

const sale = buildPendingVoucher(buildSale());
const saleChange = { kind: 'voucher', voucher: sale };
const createRecordsChange = (collection, ...records) => ({
  kind: 'records',
  records: records.map((record) => ({ collection, record })),
  vouchers: [],
});
const findCorrection = (role, change, reason) =>
  getCorrection(createTestDatabase(), role, { change, reason });

describe('getCorrection', () => {
  it('opens a refused sale in the bill editor', () => {
    expect(findCorrection('staff', saleChange, 'futureDate')).toEqual({
      kind: 'correctBill',
      href: routes.newBill({ copyFromId: sale.id }),
    });
  });

  it.each(['awaitingOwner', 'discardedByOwner'])('offers nothing for a sale refused as %s', (reason) => {
    expect(findCorrection('staff', saleChange, reason)).toBeNull();
  });

  it('offers nothing to a role that cannot save the change', () => {
    expect(findCorrection('accountant', saleChange, 'roleNotAllowed')).toBeNull();
  });

  it('opens the original bill for a refused return', () => {
    const change = { kind: 'voucher', voucher: { ...sale, type: 'creditNote', originalVoucherId: 'bill' } };

    expect(findCorrection('owner', change, 'returnExceedsOriginal').href).toBe(routes.voucher('bill'));
  });

  it('opens the import for a refused opening stock of several items', () => {
    const entries = [buildItem(), buildItem()].map((item) => ({ item, qtyMilli: 1000, ratePaise: 5000 }));
    const vouchers = [buildPendingVoucher(createOpeningStock(buildContext(), entries))];

    expect(findCorrection('owner', { kind: 'records', records: [], vouchers }, 'openingChanged')).toEqual({
      kind: 'importAgain',
      href: routes.importFile({ kind: 'items' }),
    });
  });

  it('opens the party editor with the name of a refused new customer', () => {
    const change = createRecordsChange('parties', buildParty());

    expect(findCorrection('staff', change, 'serverError')).toEqual({
      kind: 'enterAgain',
      href: routes.editParty({ type: 'customer', name: 'Corner Bakery' }),
    });
  });

  it('offers no editor for several records', () => {
    expect(
      findCorrection('owner', createRecordsChange('items', buildItem(), buildItem()), 'serverError'),
    ).toBeNull();
  });
});

describe('describeChange', () => {
  it('counts an item and its cost as one record', () => {
    const change = createRecordsChange('items', buildItem());
    change.records.unshift({ collection: 'itemCosts', record: { id: 'item' } });

    expect(describeChange(change).title).toBe('Item · LED bulb');
  });

  it('names the first of several records', () => {
    const change = createRecordsChange('items', buildItem(), buildItem(), buildItem());

    expect(describeChange(change).title).toBe('Item · LED bulb and 2 more');
  });
});
