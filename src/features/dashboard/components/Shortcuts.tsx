import { router } from 'expo-router';

import { Grid, Tile } from '../../../components';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useMember } from '../../session';

const SHORTCUTS = {
  purchase: { icon: 'cart-outline', tone: 'accent', href: routes.newPurchase() },
  moneyIn: { icon: 'arrow-down', tone: 'success', href: routes.newReceipt() },
  estimates: { icon: 'document-text-outline', tone: 'warning', href: routes.estimates },
  vouchers: { icon: 'receipt-outline', tone: 'primary', href: routes.vouchers() },
  accounts: { icon: 'wallet-outline', tone: 'success', href: routes.accounts },
  reports: { icon: 'bar-chart-outline', tone: 'accent', href: routes.reports },
} as const;

const SHORTCUTS_BY_ROLE = {
  owner: ['purchase', 'moneyIn', 'estimates', 'vouchers'],
  staff: ['moneyIn', 'estimates', 'vouchers', 'reports'],
  accountant: ['reports', 'accounts', 'estimates', 'vouchers'],
} as const;

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <Grid columnCount={4}>
      {SHORTCUTS_BY_ROLE[useMember().role].map((name) => {
        const { icon, tone, href } = SHORTCUTS[name];
        return (
          <Tile
            key={name}
            label={t(`dashboard.shortcuts.${name}`)}
            icon={icon}
            tone={tone}
            onPress={() => router.navigate(href)}
          />
        );
      })}
    </Grid>
  );
}
