import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { getAccountBalance, listVouchers } from '../../src/database';
import { createLine } from '../../src/domain';
import { buildParty, buildSale } from './builders';

export async function saveParty(books, fields = {}) {
  const party = buildParty({ ...books.createRecordMetadata(), ...fields });
  await books.saveRecords([{ collection: 'parties', record: party }]);
  return party;
}

/** Saves a sale of 2 × ₹500 without tax, unless `fields` say otherwise. */
export function saveSale(books, fields = {}, date = books.getToday()) {
  const lines = [createLine({ description: 'Goods', qtyMilli: 2000, ratePaise: 50_000 })];
  return books.saveVoucher(buildSale({ lines, ...fields }, books.createVoucherContext({ date })));
}

export function getBalance(books, accountOrPartyId) {
  return getAccountBalance(books.database, accountOrPartyId);
}

export function listVouchersOfType(books, type) {
  return listVouchers(books.database, { types: [type], limit: 100 });
}

export function waitForBalance(books, accountOrPartyId, expectedPaise) {
  return waitFor(() => expect(getBalance(books, accountOrPartyId)).toBe(expectedPaise));
}

export async function expectServerToAcceptChanges(books) {
  await waitForEmptyOutbox(books);
  expect(books.store.getState().rejectedChanges).toEqual([]);
}

export async function pressChip(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}
