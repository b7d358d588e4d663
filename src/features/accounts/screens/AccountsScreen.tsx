import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import {
  AmountText,
  EmptyState,
  FloatingButton,
  Header,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
} from '../../../components';
import { listAccounts, type AccountRow } from '../../../database';
import { joinDetails, type Account } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { requirePermission, usePermission, useQuery } from '../../session';
import { AccountFormSheet } from '../components/AccountFormSheet';
import { canHoldMoney, getAccountAppearance } from '../services/accountKinds';
import { getAccountName, matchesAccountName } from '../services/accountNames';
import { describeAccountBalance } from '../services/balances';

const TABS = ['money', 'incomeAndExpenses', 'other'] as const;
type Tab = (typeof TABS)[number];

function getTab(account: Account): Tab {
  if (canHoldMoney(account)) return 'money';
  return account.group === 'income' || account.group === 'expense' ? 'incomeAndExpenses' : 'other';
}

function AccountListRow({ account, balancePaise }: AccountRow) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={getAccountName(account)}
      titleColor={account.deleted ? 'textSecondary' : undefined}
      subtitle={joinDetails(
        t(`vouchers.accounts.groups.${account.group}`),
        account.deleted && t('vouchers.accounts.archived'),
      )}
      leading={<IconTile {...getAccountAppearance(account)} />}
      trailing={
        <>
          <AmountText paise={Math.abs(balancePaise)} color={balancePaise === 0 ? 'textSecondary' : 'text'} />
          {balancePaise !== 0 && (
            <Text variant="caption" color="textSecondary">
              {describeAccountBalance(account.group, balancePaise)}
            </Text>
          )}
        </>
      }
      onPress={() => router.push(routes.account(account.id))}
    />
  );
}

function AccountList() {
  const { t } = useTranslation();
  const canAdd = usePermission('manage');
  const [tab, setTab] = useState<Tab>('money');
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  const matches = useQuery(listAccounts).filter(({ account }) =>
    search.trim() === '' ? getTab(account) === tab : matchesAccountName(account, search),
  );
  const rows = sortBy(matches, ['account.deleted', 'account.group']);

  function showTab(nextTab: Tab) {
    setSearch('');
    setTab(nextTab);
  }

  return (
    <Screen
      header={
        <Header title={t('vouchers.accounts.title')} subtitle={t('vouchers.accounts.subtitle')}>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`vouchers.accounts.tabs.${value}`) }))}
            value={tab}
            onChange={showTab}
          />
          <SearchField value={search} onChangeText={setSearch} placeholder={t('vouchers.accounts.search')} />
        </Header>
      }
      floatingButton={
        canAdd && <FloatingButton label={t('vouchers.accounts.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <PagedList
        appearance="adaptive"
        rows={rows}
        getKey={(row) => row.account.id}
        renderRow={(row) => <AccountListRow {...row} />}
        empty={<EmptyState icon="search" message={t('common.noResults', { search })} />}
      />
      {isAdding && (
        <AccountFormSheet
          initialName={search.trim()}
          initialGroup={tab === 'incomeAndExpenses' ? 'expense' : 'asset'}
          onSaved={(account) => {
            setIsAdding(false);
            showTab(getTab(account));
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

export const AccountsScreen = requirePermission('viewBooks', AccountList);
