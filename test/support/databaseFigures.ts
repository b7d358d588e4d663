import {
  getDueTotals,
  getItemTotals,
  getVoucherDetail,
  listAccountTotals,
  listDailyRevenue,
  listItemMoves,
  listItems,
  listMonthlyTrade,
  listOpenItems,
  listParties,
  listVouchers,
  searchItems,
  type Database,
} from '../../src/database';
import { HISTORY_RANGE } from './databaseHistory';

const FIRST_PAGE = { limit: 1000 };

/** Returns every derived figure of a small database, for a comparison with another one. */
export function readFigures(database: Database, range = HISTORY_RANGE) {
  return {
    items: listItems(database, { sort: 'oftenSold', ...FIRST_PAGE }).map((row) => ({
      ...row,
      moves: listItemMoves(database, row.item.id, FIRST_PAGE),
      searchResults: searchItems(database, row.item.name[0], 10).map(({ item }) => item.id),
    })),
    parties: listParties(database, FIRST_PAGE).map((row) => ({
      ...row,
      debits: listOpenItems(database, row.party.id, { side: 'debit', ...FIRST_PAGE }),
      credits: listOpenItems(database, row.party.id, { side: 'credit', ...FIRST_PAGE }),
    })),
    vouchers: listVouchers(database, FIRST_PAGE).map(({ id }) => getVoucherDetail(database, id)),
    accountTotals: listAccountTotals(database, range),
    partyTotals: listAccountTotals(database, range, 'party'),
    itemTotals: getItemTotals(database),
    dueTotals: getDueTotals(database),
    monthlyTrade: listMonthlyTrade(database, range.to),
    dailyRevenue: listDailyRevenue(database, range),
  };
}
