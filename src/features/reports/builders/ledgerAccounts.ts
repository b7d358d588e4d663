import sortBy from 'lodash/sortBy';

import { listAccounts, listAccountTotals, PARTY_GROUP_IDS, type AccountTotalsRow } from '../../../database';
import { PARTY_TYPES, type AccountGroup } from '../../../domain';
import type { ReportTarget } from '../model';
import type { ReportContext } from './context';

export interface LedgerAccount extends AccountTotalsRow {
  name: string;
  group: AccountGroup;
  target: ReportTarget;
}

const GROUP_ORDER: AccountGroup[] = ['asset', 'liability', 'equity', 'income', 'expense'];

/** Lists the accounts with a balance or movement, by group. Parties are rolled up by type. */
export function listLedgerAccounts({ database, range, t, getAccountName }: ReportContext): LedgerAccount[] {
  const descriptions: Pick<LedgerAccount, 'accountId' | 'name' | 'group' | 'target'>[] = [
    ...listAccounts(database).map(({ account }) => ({
      accountId: account.id,
      name: getAccountName(account),
      group: account.group,
      target: { kind: 'account', id: account.id } as const,
    })),
    ...PARTY_TYPES.map((type) => ({
      accountId: PARTY_GROUP_IDS[type],
      name: t(`reports.accounts.${PARTY_GROUP_IDS[type]}`),
      group: type === 'customer' ? ('asset' as const) : ('liability' as const),
      target: { kind: 'parties', type } as const,
    })),
  ];

  const accounts = listAccountTotals(database, range)
    .filter((totals) => totals.openingPaise !== 0 || totals.debitPaise !== 0 || totals.creditPaise !== 0)
    .map((totals) => {
      const index = descriptions.findIndex(({ accountId }) => accountId === totals.accountId);
      // A voucher can arrive before the record of its account, and the totals must still balance.
      const description = descriptions[index] ?? {
        name: t('reports.accounts.unknown'),
        group: 'asset' as const,
        target: { kind: 'account', id: totals.accountId } as const,
      };
      return { ...description, ...totals, index };
    });
  return sortBy(accounts, [(account) => GROUP_ORDER.indexOf(account.group), 'index']);
}
