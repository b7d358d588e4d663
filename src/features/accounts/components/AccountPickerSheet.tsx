import { useState, type ReactNode } from 'react';

import { Button, EmptyState, IconTile, ListRow, ListSheet, SearchField } from '../../../components';
import { listAccounts } from '../../../database';
import type { Account, AccountGroup } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { usePermission, useQuery } from '../../session';
import { getAccountAppearance, isCategoryAccount } from '../services/accountKinds';
import { getAccountName, matchesAccountName } from '../services/accountNames';
import { AccountFormSheet } from './AccountFormSheet';

interface AccountPickerSheetProps {
  /** Lists only these groups, in this order. */
  groups?: readonly AccountGroup[];
  /** With `groups`, the default leaves out payment methods and the accounts that bills maintain. */
  isIncluded?: (account: Account) => boolean;
  /** Shown below the search field. */
  header?: ReactNode;
  onPick: (account: Account) => void;
  onClose: () => void;
}

export function AccountPickerSheet({
  groups,
  isIncluded = groups ? isCategoryAccount : () => true,
  header,
  onPick,
  onClose,
}: AccountPickerSheetProps) {
  const { t } = useTranslation();
  const canAdd = usePermission('manage');
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  const matches = useQuery(listAccounts)
    .map((row) => row.account)
    .filter((account) => !account.deleted && isIncluded(account))
    .filter((account) => matchesAccountName(account, search));
  const accounts =
    groups?.flatMap((group) => matches.filter((account) => account.group === group)) ?? matches;

  function pickAccount(account: Account) {
    onClose();
    onPick(account);
  }

  if (isAdding) {
    return (
      <AccountFormSheet
        initialName={search.trim()}
        groups={groups}
        onSaved={pickAccount}
        onClose={() => setIsAdding(false)}
      />
    );
  }
  return (
    <ListSheet
      title={t('vouchers.accounts.choose')}
      onClose={onClose}
      header={
        <>
          <SearchField
            isMuted
            value={search}
            onChangeText={setSearch}
            placeholder={t('vouchers.accounts.search')}
          />
          {header}
          {canAdd && (
            <Button
              isCompact
              variant="secondary"
              icon="add"
              label={t('vouchers.accounts.add')}
              onPress={() => setIsAdding(true)}
            />
          )}
        </>
      }
      rows={accounts}
      getKey={(account) => account.id}
      renderRow={(account) => (
        <ListRow
          title={getAccountName(account)}
          subtitle={t(`vouchers.accounts.groups.${account.group}`)}
          leading={<IconTile {...getAccountAppearance(account)} />}
        />
      )}
      onPick={pickAccount}
      empty={<EmptyState icon="search" message={t('common.noResults', { search })} />}
    />
  );
}
