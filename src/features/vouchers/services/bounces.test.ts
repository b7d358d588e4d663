import { buildContext, buildParty, buildSale } from '../../../../test/support/builders';
import { createBounce, createMoneyVoucher, createPayment, listUnbouncedCheques } from '../../../domain';
import { createBounceSchema } from './bounces';
import { findCancellationBlocker } from './cancellation';

const buildCheque = (chequeNo) => ({ ...createPayment('cheque', 50_000), chequeNo });
const cheques = [buildCheque('000001'), buildCheque('000002')];
const sale = buildSale({ party: buildParty(), payments: cheques });
const bounce = createBounce(buildContext(), sale, { cheque: cheques[0], party: null, note: '' });

it('offers only the cheque that has not bounced', () => {
  expect(listUnbouncedCheques(sale, [bounce])).toEqual([cheques[1]]);
});

it('offers no cheque on a bounce itself', () => {
  expect(listUnbouncedCheques(bounce, [])).toEqual([]);
});

it('records a bounce of the shop’s own cheque as money in', () => {
  const supplier = buildParty({ type: 'supplier' });
  const payment = createMoneyVoucher(buildContext(), 'payment', { party: supplier, payments: [cheques[0]] });

  expect(createBounce(buildContext(), payment, { cheque: cheques[0], party: null, note: '' }).type).toBe(
    'receipt',
  );
});

it('asks who owes a walk-in’s bounced cheque', () => {
  const schema = createBounceSchema(buildSale({ payments: cheques }));

  expect(() => schema.validateSync({ chequeIndex: 0, party: null, date: '2026-06-15', note: '' })).toThrow(
    'vouchers.errors.chooseParty',
  );
});

it('blocks cancelling a voucher whose cheque has bounced', () => {
  expect(findCancellationBlocker({ voucher: sale, notes: [], bounces: [bounce] }, null)).toBe('hasBounces');
});
