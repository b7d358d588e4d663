import { getAccount, type VoucherSummary } from '../../../database';
import type { Database } from '../../../database/types';
import { useTranslation } from '../../../i18n';
import { getAccountName } from '../../accounts/services/accountNames';
import { useQuery } from '../../session';

function findAccount(database: Database, accountId: string | null) {
  return accountId === null ? undefined : getAccount(database, accountId)?.account;
}

/** The party's or account's name, "Walk-in", or '' when the voucher has no counterparty. */
export function useCounterpartyName(voucher: VoucherSummary): string {
  const { t } = useTranslation();
  const account = useQuery(findAccount, voucher.accountId);
  if (account) return getAccountName(account);
  const isWalkIn = voucher.partyId === null && (voucher.type === 'sale' || voucher.type === 'creditNote');
  return isWalkIn ? t('common.walkIn') : voucher.partyName;
}
