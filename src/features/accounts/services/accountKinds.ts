import type { IconName } from '../../../components';
import { METHOD_ACCOUNT_IDS, type Account, type AccountGroup, type SystemAccountId } from '../../../domain';
import type { Tone } from '../../../theme';

/** Bills and stock entries maintain these accounts. Only a journal may post to them directly. */
const AUTOMATIC_ACCOUNT_IDS: readonly string[] = [
  'sales',
  'stock',
  'roundOff',
  'discountAllowed',
  'discountReceived',
  'outputCgst',
  'outputSgst',
  'outputIgst',
  'inputCgst',
  'inputSgst',
  'inputIgst',
] satisfies SystemAccountId[];

const GROUP_APPEARANCES: Record<AccountGroup, { name: IconName; tone: Tone }> = {
  asset: { name: 'wallet-outline', tone: 'primary' },
  liability: { name: 'document-text-outline', tone: 'warning' },
  income: { name: 'trending-up', tone: 'success' },
  expense: { name: 'trending-down', tone: 'danger' },
  equity: { name: 'person-outline', tone: 'accent' },
};

const ACCOUNT_ICONS: Record<string, IconName> = {
  cash: 'cash-outline',
  bank: 'business-outline',
  upi: 'qr-code-outline',
  card: 'card-outline',
  stock: 'cube-outline',
  rent: 'storefront-outline',
  salaries: 'people-outline',
  electricity: 'flash-outline',
};

export function getAccountAppearance(account: Account): { name: IconName; tone: Tone } {
  const appearance = GROUP_APPEARANCES[account.group];
  return { ...appearance, name: (account.isSystem && ACCOUNT_ICONS[account.id]) || appearance.name };
}

function isPaymentMethodAccount(account: Pick<Account, 'id'>): boolean {
  return Object.values<string>(METHOD_ACCOUNT_IDS).includes(account.id);
}

/** True for an account that can be the purpose of a receipt, payment or purchase line. */
export function isCategoryAccount(account: Pick<Account, 'id'>): boolean {
  return !isPaymentMethodAccount(account) && !AUTOMATIC_ACCOUNT_IDS.includes(account.id);
}

/** Cash, Bank, UPI, Card and the owner's own asset and loan accounts. */
export function canHoldMoney(account: Account): boolean {
  const isBalanceSheetAccount = account.group === 'asset' || account.group === 'liability';
  return isPaymentMethodAccount(account) || (isBalanceSheetAccount && !account.isSystem);
}

/** Stock opens through its items, and Capital is the other side of every opening balance. */
export function canHaveOpeningBalance(account: Pick<Account, 'id' | 'group'>): boolean {
  return (account.group === 'asset' || account.group === 'liability') && account.id !== 'stock';
}
