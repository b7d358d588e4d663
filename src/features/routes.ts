import type { Href } from 'expo-router';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';

import type { PartyType, VoucherType } from '../domain';

type RouteParameters = Record<string, string | undefined>;

function createHref(pathname: string, parameters: RouteParameters = {}): Href {
  return { pathname, params: omitBy(parameters, isUndefined) };
}

/** Every screen's address and parameters. The files in app/ follow these paths. */
export const routes = {
  home: '/',
  more: '/more',

  /** `copyFromId` starts from the lines and payments of a cancelled voucher. `search` adds its match. */
  newBill: (parameters?: { partyId?: string; copyFromId?: string; search?: string }) =>
    createHref('/bill', parameters),
  newPurchase: (parameters?: { partyId?: string; copyFromId?: string }) =>
    createHref('/purchase', parameters),
  /** The printable document of a sale, credit note or debit note. */
  invoice: (id: string, parameters?: { justSaved?: 'true'; changePaise?: string }) =>
    createHref(`/invoices/${id}`, parameters),

  estimates: '/estimates',
  estimate: (id: string) => `/estimates/${id}`,
  editEstimate: (parameters?: { id?: string; partyId?: string }) => createHref('/estimates/edit', parameters),

  items: (parameters?: { filter?: 'low' }) => createHref('/items', parameters),
  item: (id: string) => `/items/${id}`,
  editItem: (parameters?: { id?: string; name?: string; barcode?: string }) =>
    createHref('/items/edit', parameters),
  adjustStock: (parameters?: { itemId?: string; mode?: 'count' }) =>
    createHref('/stock-adjustment', parameters),

  parties: (parameters?: { type?: PartyType }) => createHref('/parties', parameters),
  party: (id: string) => `/parties/${id}`,
  editParty: (parameters?: { id?: string; type?: PartyType; name?: string }) =>
    createHref('/parties/edit', parameters),

  vouchers: (parameters?: { type?: VoucherType; from?: string; to?: string }) =>
    createHref('/vouchers', parameters),
  voucher: (id: string) => `/vouchers/${id}`,
  newReceipt: (parameters?: { partyId?: string; billId?: string }) =>
    createHref('/vouchers/receipt', parameters),
  newPayment: (parameters?: { partyId?: string; billId?: string }) =>
    createHref('/vouchers/payment', parameters),
  newJournal: '/vouchers/journal',
  moveMoney: '/vouchers/transfer',
  newReturn: (billId: string) => createHref('/vouchers/return', { billId }),

  accounts: '/accounts',
  account: (id: string, parameters?: { from?: string; to?: string }) =>
    createHref(`/accounts/${id}`, parameters),

  reports: '/reports',
  report: (name: string, parameters?: RouteParameters) => createHref(`/reports/${name}`, parameters),

  importFile: (parameters?: { kind?: 'items' | 'parties' }) => createHref('/import', parameters),

  settings: '/settings',
  businessProfile: '/settings/business',
  printers: '/settings/printers',
  staff: '/settings/staff',
  inviteStaff: '/settings/invite',
  /** The vouchers of removed or demoted members that wait for the owner's decision. */
  heldVouchers: '/settings/review',
  syncStatus: '/settings/sync',
  deleteAccount: '/settings/delete-account',
} as const;
