import { formatRupees, type AccountGroup } from '../../../domain';
import { i18n } from '../../../i18n';

export type Side = 'debit' | 'credit';

export function getBalanceSide(balancePaise: number): Side | 'settled' {
  if (balancePaise === 0) return 'settled';
  return balancePaise > 0 ? 'debit' : 'credit';
}

/** "Dr", "Cr", or '' for a balance of zero. */
export function getSideLabel(balancePaise: number): string {
  const side = getBalanceSide(balancePaise);
  return side === 'settled' ? '' : i18n.t(`vouchers.${side}Short`);
}

/** "₹48,200 Dr" */
export function formatBalance(balancePaise: number): string {
  return `${formatRupees(Math.abs(balancePaise))} ${getSideLabel(balancePaise)}`.trim();
}

/** "Dr · spent", or '' for a balance of zero. */
export function describeAccountBalance(group: AccountGroup, balancePaise: number): string {
  const side = getBalanceSide(balancePaise);
  if (side === 'settled') return '';
  return `${getSideLabel(balancePaise)} · ${i18n.t(`vouchers.accounts.meanings.${group}.${side}`)}`;
}

/** The side on which an account of `group` grows. */
export function getNormalSide(group: AccountGroup): Side {
  return group === 'asset' || group === 'expense' ? 'debit' : 'credit';
}

/** "₹600 Dr · owes you", or "Settled". */
export function describePartyBalance(balancePaise: number): string {
  const meaning = i18n.t(`parties.balance.${getBalanceSide(balancePaise)}`);
  return balancePaise === 0 ? meaning : `${formatRupees(Math.abs(balancePaise))} ${meaning}`;
}
