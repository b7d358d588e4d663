import { isSystemAccountId, type Account } from '../../../domain';
import { i18n } from '../../../i18n';

/** A system account's name is translated. Any other account keeps the name that the owner typed. */
export function getAccountName(account: Pick<Account, 'id' | 'name'>): string {
  return isSystemAccountId(account.id) ? i18n.t(`vouchers.accounts.names.${account.id}`) : account.name;
}

/** Matches both the stored name and its translation. */
export function matchesAccountName(account: Pick<Account, 'id' | 'name'>, search: string): boolean {
  return `${account.name} ${getAccountName(account)}`.toLowerCase().includes(search.trim().toLowerCase());
}
