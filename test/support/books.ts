import { waitFor } from '@testing-library/react-native';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { getAccountBalance, listVouchers } from '../../src/database';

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
