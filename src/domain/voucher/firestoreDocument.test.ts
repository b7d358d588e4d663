import { buildItem, buildParty, buildPendingVoucher, buildSale } from '../../../test/support/builders';
import { createItemLine, createPayment } from './draft';
import { fromFirestoreDocument, toFirestoreDocument, toStaffDocument } from './firestoreDocument';

const plainSale = buildPendingVoucher(buildSale());

it('omits the unused fields of a line', () => {
  expect(toFirestoreDocument(plainSale).lines[0]).not.toHaveProperty('note');
});

it('restores the omitted fields', () => {
  expect(fromFirestoreDocument(toFirestoreDocument(plainSale))).toStrictEqual(plainSale);
});

it('keeps the fields that differ from their defaults', () => {
  const sale = buildPendingVoucher(
    buildSale({
      party: buildParty({ stateCode: '29' }),
      lines: [createItemLine(buildItem(), { note: 'IMEI 1', discountBps: 500, isTaxInclusive: true })],
      payments: [{ ...createPayment('cheque', 1000), chequeNo: '000123', chequeDate: '2026-06-15' }],
      dueDate: '2026-07-15',
    }),
  );

  expect(fromFirestoreDocument(toFirestoreDocument(sale))).toStrictEqual(sale);
});

it('reads a document that has every field', () => {
  expect(fromFirestoreDocument(plainSale)).toStrictEqual(plainSale);
});

it('restores a staff copy from its JSON field', () => {
  expect(fromFirestoreDocument(toStaffDocument(plainSale))).toStrictEqual(plainSale);
});
