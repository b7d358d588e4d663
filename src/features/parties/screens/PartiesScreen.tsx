import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  Avatar,
  ChipGroup,
  EmptyState,
  FloatingButton,
  Header,
  HeaderButton,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
} from '../../../components';
import { countParties, listParties, type PartyRow } from '../../../database';
import { getPartyPermission, PARTY_TYPES, type CalendarDate, type PartyType } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { routes } from '../../routes';
import { usePagedQuery, usePermission, useQuery, useToday } from '../../session';
import { DueTotals } from '../components/DueTotals';
import { PartyBalance } from '../components/PartyBalance';
import { getPartyStatus } from '../services/partyStatus';

const VIEWS = ['highestDue', 'overdue', 'name', 'recent', 'archived'] as const;
type ListView = (typeof VIEWS)[number];

function PartyListRow({ row, today }: { row: PartyRow; today: CalendarDate }) {
  const { isNarrow } = useWindowClass();
  const status = getPartyStatus(row, today);
  return (
    <ListRow
      title={row.party.name}
      subtitle={
        <Text variant="caption" color={status.isOverdue ? 'danger' : 'textSecondary'}>
          {status.text}
        </Text>
      }
      leading={!isNarrow && <Avatar name={row.party.name} />}
      trailing={<PartyBalance balancePaise={row.balancePaise} />}
      onPress={() => router.push(routes.party(row.party.id))}
    />
  );
}

interface EmptyPartiesProps {
  type: PartyType;
  view: ListView;
  search: string;
  canAdd: boolean;
}

function EmptyParties({ type, view, search, canAdd }: EmptyPartiesProps) {
  const { t } = useTranslation();
  const isFiltered = view === 'overdue' || view === 'archived';
  const action = {
    label: search ? t(`parties.addNamed.${type}`, { name: search }) : t(`parties.add.${type}`),
    icon: 'add' as const,
    onPress: () => router.push(routes.editParty({ type, name: search || undefined })),
  };
  if (search) {
    return (
      <EmptyState
        icon="search"
        message={t('common.noResults', { search })}
        action={canAdd && !isFiltered ? action : undefined}
      />
    );
  }
  if (isFiltered)
    return <EmptyState icon="checkmark-done" tone="success" message={t(`parties.empty.${view}`)} />;
  return (
    <EmptyState
      icon="people-outline"
      message={t(`parties.empty.${canAdd ? type : 'readOnly'}`)}
      action={canAdd ? action : undefined}
    />
  );
}

export function PartiesScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const canViewSuppliers = usePermission('viewBooks');
  const parameters = useLocalSearchParams<{ type?: string }>();
  const type: PartyType = canViewSuppliers && parameters.type === 'supplier' ? 'supplier' : 'customer';
  const canAdd = usePermission(getPartyPermission(type));
  const [view, setView] = useState<ListView>('highestDue');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = searchText?.trim() ?? '';

  const overdueCount = useQuery(countParties, { type, overdueOn: today });
  const hasArchived = useQuery(countParties, { type, isArchived: true }) > 0;
  const { rows, loadMore } = usePagedQuery(listParties, {
    type,
    search,
    sort: view === 'name' || view === 'recent' ? view : 'highestDue',
    overdueOn: view === 'overdue' ? today : undefined,
    isArchived: view === 'archived',
  });
  const views = VIEWS.filter((value) => value !== 'archived' || hasArchived || view === 'archived');
  const hasNoParties = rows.length === 0 && search === '' && view !== 'overdue' && view !== 'archived';

  return (
    <Screen
      header={
        <Header
          isRoot
          title={canViewSuppliers ? t('parties.title') : t('parties.tabs.customer')}
          actions={
            searchText === null ? (
              <HeaderButton icon="search" label={t('common.search')} onPress={() => setSearchText('')} />
            ) : (
              <HeaderButton
                icon="close"
                label={t('parties.closeSearch')}
                onPress={() => setSearchText(null)}
              />
            )
          }
        >
          {canViewSuppliers && (
            <SegmentedControl
              options={PARTY_TYPES.map((value) => ({ value, label: t(`parties.tabs.${value}`) }))}
              value={type}
              onChange={(value) => router.setParams({ type: value })}
            />
          )}
          {searchText === null ? (
            <DueTotals />
          ) : (
            <SearchField
              autoFocus
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('parties.search')}
            />
          )}
        </Header>
      }
      floatingButton={
        canAdd &&
        rows.length > 0 && (
          <FloatingButton
            label={t(`parties.add.${type}`)}
            onPress={() => router.push(routes.editParty({ type }))}
          />
        )
      }
    >
      <PagedList
        appearance="adaptive"
        header={
          hasNoParties && !hasArchived ? null : (
            <ChipGroup
              scrolls
              options={views.map((value) => ({
                value,
                label: t(`parties.views.${value}`, { count: overdueCount }),
              }))}
              value={view}
              onChange={setView}
            />
          )
        }
        rows={rows}
        getKey={(row) => row.party.id}
        renderRow={(row) => <PartyListRow row={row} today={today} />}
        onEndReached={loadMore}
        empty={<EmptyParties type={type} view={view} search={search} canAdd={canAdd} />}
      />
    </Screen>
  );
}
