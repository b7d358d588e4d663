import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  AmountText,
  Card,
  confirmAction,
  DetailRow,
  FieldError,
  Header,
  HeaderButton,
  Screen,
} from '../../../components';
import { getAccount, getLedger, getParty, type AccountRow } from '../../../database';
import { type DateRange } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { DateRangeChips, formatRange, parseRange, useDateRange } from '../../dateRange';
import { routes } from '../../routes';
import { NotFoundScreen, requirePermission, usePermission, useQuery } from '../../session';
import { AccountFormSheet } from '../components/AccountFormSheet';
import { ArchivedNotice } from '../components/ArchivedNotice';
import { BalanceHeadline } from '../components/BalanceHeadline';
import { LedgerList } from '../components/LedgerList';
import { useArchiving } from '../hooks/useArchiving';
import { canHaveOpeningBalance } from '../services/accountKinds';
import { getAccountName } from '../services/accountNames';
import { describeAccountBalance, formatBalance, getNormalSide } from '../services/balances';

function PeriodTotals({ account, range }: Pick<AccountRow, 'account'> & { range: DateRange }) {
  const { t } = useTranslation();
  const totals = useQuery(getLedger, account.id, { range, limit: 0 });
  const isDebitAccount = getNormalSide(account.group) === 'debit';
  const [debitLabel, creditLabel] = isDebitAccount
    ? (['added', 'reduced'] as const)
    : (['reduced', 'added'] as const);
  return (
    <Card>
      <DetailRow label={`${t(`vouchers.ledger.${debitLabel}`)} (${t('vouchers.debitShort')})`}>
        <AmountText variant="labelStrong" paise={totals.debitPaise} />
      </DetailRow>
      <DetailRow label={`${t(`vouchers.ledger.${creditLabel}`)} (${t('vouchers.creditShort')})`}>
        <AmountText variant="labelStrong" paise={totals.creditPaise} />
      </DetailRow>
      <DetailRow label={t('vouchers.ledger.closing', { date: formatLocalizedDate(range.to) })}>
        {formatBalance(totals.closingPaise)}
      </DetailRow>
    </Card>
  );
}

function AccountLedger({
  account,
  balancePaise,
  initialRange,
}: AccountRow & { initialRange: DateRange | null }) {
  const { t } = useTranslation();
  const canManage = usePermission('manage');
  const dateRange = useDateRange(initialRange ?? 'thisYear');
  const { setArchived, errorMessage } = useArchiving('accounts', account);
  const [isEditing, setIsEditing] = useState(false);
  const name = getAccountName(account);

  async function archiveAccount() {
    const isConfirmed = await confirmAction({
      title: t('parties.archive.title', { name }),
      message: t('vouchers.accounts.archiveMessage'),
      confirmLabel: t('parties.archive.action'),
      isDestructive: true,
    });
    if (isConfirmed) await setArchived(true);
  }

  const actions = canManage && !account.deleted && (
    <>
      {!account.isSystem && (
        <HeaderButton icon="archive-outline" label={t('parties.archive.action')} onPress={archiveAccount} />
      )}
      {(!account.isSystem || canHaveOpeningBalance(account)) && (
        <HeaderButton
          icon="create-outline"
          label={t('vouchers.accounts.edit')}
          onPress={() => setIsEditing(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <Header title={name} subtitle={formatRange(dateRange.range)} actions={actions}>
          <BalanceHeadline
            label={t('vouchers.accounts.balance')}
            paise={balancePaise}
            suffix={describeAccountBalance(account.group, balancePaise)}
          />
        </Header>
      }
    >
      <LedgerList
        accountId={account.id}
        normalSide={getNormalSide(account.group)}
        range={dateRange.range}
        header={
          <>
            {account.deleted && (
              <ArchivedNotice onRestore={canManage ? () => setArchived(false) : undefined} />
            )}
            <FieldError error={errorMessage} />
            <DateRangeChips state={dateRange} />
            <PeriodTotals account={account} range={dateRange.range} />
          </>
        }
      />
      {isEditing && (
        <AccountFormSheet
          account={account}
          onSaved={() => setIsEditing(false)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

function AccountRoute() {
  const { id, from, to } = useLocalSearchParams<{ id: string; from?: string; to?: string }>();
  const accountRow = useQuery(getAccount, String(id));
  const partyRow = useQuery(getParty, String(id));
  if (accountRow) return <AccountLedger {...accountRow} initialRange={parseRange({ from, to })} />;
  return partyRow ? <Redirect href={routes.party(id)} /> : <NotFoundScreen />;
}

export const AccountLedgerScreen = requirePermission('viewBooks', AccountRoute);
