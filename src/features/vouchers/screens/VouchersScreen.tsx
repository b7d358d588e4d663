import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { EmptyState, FloatingButton, Header, PagedList, Screen, SearchField } from '../../../components';
import { listVouchers } from '../../../database';
import { VOUCHER_TYPES } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { getPresetRange, parseRange } from '../../dateRange';
import { useBooks, useBusiness, usePagedQuery, usePermission } from '../../session';
import { NewVoucherSheet } from '../components/NewVoucherSheet';
import { isFiltering, NO_FILTER, VoucherFilters, type VoucherFilter } from '../components/VoucherFilters';
import { VoucherRow } from '../components/VoucherRow';

export function VouchersScreen() {
  const { t } = useTranslation();
  const today = useBooks().getToday();
  const { fyStartMonth } = useBusiness();
  const canCreate = usePermission('sell');
  const parameters = useLocalSearchParams<{ type?: string; from?: string; to?: string }>();
  const [filter, setFilter] = useState<VoucherFilter>({
    type: VOUCHER_TYPES.find((type) => type === parameters.type) ?? null,
    status: null,
    dates: parseRange(parameters),
  });
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());
  const [isCreating, setIsCreating] = useState(false);

  const dates = filter.dates ?? 'thisMonth';
  const range = typeof dates === 'string' ? getPresetRange(dates, today, fyStartMonth) : dates;
  const { rows, loadMore } = usePagedQuery(listVouchers, {
    search,
    types: filter.type ? [filter.type] : undefined,
    range: filter.dates ? range : undefined,
    ...(filter.status === 'overdue' ? { overdueOn: today } : { status: filter.status ?? undefined }),
  });
  const hasNoVouchers = rows.length === 0 && search === '' && !isFiltering(filter);
  const createAction = { label: t('vouchers.list.create'), onPress: () => setIsCreating(true) };
  const clearAction = { label: t('vouchers.list.clearFilters'), onPress: () => setFilter(NO_FILTER) };

  return (
    <Screen
      header={
        <Header title={t('vouchers.title')}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('vouchers.list.search')}
          />
        </Header>
      }
      floatingButton={canCreate && !hasNoVouchers && <FloatingButton {...createAction} />}
    >
      <PagedList
        header={hasNoVouchers ? null : <VoucherFilters filter={filter} range={range} onChange={setFilter} />}
        rows={rows}
        getKey={(voucher) => voucher.id}
        renderRow={(voucher) => <VoucherRow voucher={voucher} />}
        onEndReached={loadMore}
        empty={
          hasNoVouchers ? (
            <EmptyState
              icon="receipt-outline"
              message={t('vouchers.list.empty')}
              action={canCreate ? { ...createAction, icon: 'add' } : undefined}
            />
          ) : (
            <EmptyState
              icon="search"
              message={search ? t('common.noResults', { search }) : t('vouchers.list.noMatches')}
              action={isFiltering(filter) ? clearAction : undefined}
            />
          )
        }
      />
      {isCreating && <NewVoucherSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
