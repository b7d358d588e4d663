import type { Href } from 'expo-router';

import type { IconName } from '../../../components';
import { hasPermission, type Permission, type Role } from '../../../domain';
import type { Tone } from '../../../theme';
import { routes } from '../../routes';

interface Shortcut {
  icon: IconName;
  tone: Tone;
  href: Href;
  /** Absent when every role may open it. */
  permission?: Permission;
}

export const SHORTCUTS = {
  purchase: { icon: 'cart-outline', tone: 'accent', href: routes.newPurchase(), permission: 'manage' },
  moneyIn: { icon: 'arrow-down', tone: 'success', href: routes.newReceipt(), permission: 'sell' },
  moneyOut: { icon: 'arrow-up', tone: 'danger', href: routes.newPayment(), permission: 'manage' },
  moveMoney: { icon: 'swap-horizontal', tone: 'primary', href: routes.moveMoney, permission: 'manage' },
  adjustStock: { icon: 'cube-outline', tone: 'warning', href: routes.adjustStock(), permission: 'manage' },
  journal: { icon: 'book-outline', tone: 'neutral', href: routes.newJournal, permission: 'manage' },
  vouchers: { icon: 'receipt-outline', tone: 'primary', href: routes.vouchers() },
  estimates: { icon: 'document-text-outline', tone: 'warning', href: routes.estimates },
  accounts: { icon: 'wallet-outline', tone: 'success', href: routes.accounts, permission: 'viewBooks' },
  reports: { icon: 'bar-chart-outline', tone: 'accent', href: routes.reports },
  importFile: {
    icon: 'cloud-upload-outline',
    tone: 'accent',
    href: routes.importFile(),
    permission: 'manage',
  },
  settings: { icon: 'settings-outline', tone: 'neutral', href: routes.settings },
} satisfies Record<string, Shortcut>;

export type ShortcutName = keyof typeof SHORTCUTS;

export function canOpenShortcut(role: Role, name: ShortcutName): boolean {
  const { permission }: Shortcut = SHORTCUTS[name];
  return permission === undefined || hasPermission(role, permission);
}
