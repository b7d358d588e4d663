import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button, ChipGroup, FieldError, Header, Row, Screen } from '../../../components';
import { countOpenItems, type PartyRow } from '../../../database';
import { canEditRecord, getPartyPermission, joinDetails, type Party } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { getLocalizedStateName } from '../../../i18n/formatting';
import { ArchivedNotice } from '../../accounts/components/ArchivedNotice';
import { BalanceHeadline } from '../../accounts/components/BalanceHeadline';
import { LedgerList } from '../../accounts/components/LedgerList';
import { useArchiving } from '../../accounts/hooks/useArchiving';
import { getBalanceSide, getSideLabel } from '../../accounts/services/balances';
import { DateRangeButton, useDateRange } from '../../dateRange';
import { routes } from '../../routes';
import { NotFoundScreen, useMember, usePermission, useQuery } from '../../session';
import { PartyMenu } from '../components/PartyMenu';
import { PartyShortcuts } from '../components/PartyShortcuts';
import { UnpaidBillList } from '../components/UnpaidBillList';
import { useVisibleParty } from '../hooks/useVisibleParty';

function EntryButtons({ party }: { party: Party }) {
  const { t } = useTranslation();
  const isCustomer = party.type === 'customer';
  const parameters = { partyId: party.id };
  return (
    <Row align="stretch">
      <Button
        fills
        variant="secondary"
        label={t(isCustomer ? 'parties.detail.newBill' : 'parties.detail.newPurchase')}
        onPress={() => router.push(isCustomer ? routes.newBill(parameters) : routes.newPurchase(parameters))}
      />
      <Button
        fills
        label={t(isCustomer ? 'vouchers.recordReceipt' : 'vouchers.recordPayment')}
        onPress={() =>
          router.push(isCustomer ? routes.newReceipt(parameters) : routes.newPayment(parameters))
        }
      />
    </Row>
  );
}

function PartyDetail({ row }: { row: PartyRow }) {
  const { t } = useTranslation();
  const { party, balancePaise } = row;
  const canEdit = canEditRecord(useMember(), party);
  const canEnterVouchers = usePermission(getPartyPermission(party.type));
  const billSide = party.type === 'customer' ? 'debit' : 'credit';
  const unpaidCount = useQuery(countOpenItems, party.id, billSide);
  const dateRange = useDateRange('thisYear');
  const [view, setView] = useState<'ledger' | 'unpaid'>('ledger');
  const { setArchived, errorMessage } = useArchiving('parties', party);

  const listHeader = (
    <>
      {party.deleted && <ArchivedNotice onRestore={canEdit ? () => setArchived(false) : undefined} />}
      <FieldError error={errorMessage} />
      <Row wraps gap="none" justify="space-between">
        <ChipGroup
          options={[
            { value: 'ledger', label: t('parties.detail.ledger') },
            { value: 'unpaid', label: t('parties.detail.unpaidBills', { count: unpaidCount }) },
          ]}
          value={view}
          onChange={setView}
        />
        {view === 'ledger' && <DateRangeButton state={dateRange} />}
      </Row>
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={party.name}
          subtitle={joinDetails(t(`common.partyTypes.${party.type}`), getLocalizedStateName(party.stateCode))}
          actions={
            !party.deleted && <PartyMenu row={row} canEdit={canEdit} onArchive={() => setArchived(true)} />
          }
        >
          <BalanceHeadline
            label={t(`parties.balanceHeading.${getBalanceSide(balancePaise)}`)}
            paise={balancePaise}
            suffix={getSideLabel(balancePaise)}
          />
          <PartyShortcuts row={row} dateRange={dateRange} />
        </Header>
      }
      footer={canEnterVouchers && !party.deleted && <EntryButtons party={party} />}
    >
      {view === 'ledger' ? (
        <LedgerList accountId={party.id} normalSide={billSide} range={dateRange.range} header={listHeader} />
      ) : (
        <UnpaidBillList partyId={party.id} side={billSide} header={listHeader} />
      )}
    </Screen>
  );
}

export function PartyDetailScreen() {
  const row = useVisibleParty(useLocalSearchParams<{ id: string }>().id);
  return row ? <PartyDetail row={row} /> : <NotFoundScreen />;
}
