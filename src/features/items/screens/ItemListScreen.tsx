import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  ActionSheet,
  EmptyState,
  FloatingButton,
  Header,
  HeaderButton,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
  type SheetAction,
} from '../../../components';
import { getItemTotals, listItems, type ItemFilter, type ItemSort } from '../../../database';
import { formatRupees, joinDetails, roundToRupee } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useIsHistoryComplete, usePagedQuery, usePermission, useQuery } from '../../session';
import { EmptyItemList } from '../components/EmptyItemList';
import { ItemCard } from '../components/ItemCard';

const FILTERS: ItemFilter[] = ['all', 'low', 'outOfStock', 'archived'];
const SORT_ICONS = {
  name: 'text-outline',
  oftenSold: 'flame-outline',
  qty: 'trending-down-outline',
  value: 'cash-outline',
} as const;

export function ItemListScreen() {
  const { t } = useTranslation();
  const canManage = usePermission('manage');
  const canViewCosts = usePermission('viewBooks');
  const isStockKnown = useIsHistoryComplete();
  // The filter is a route parameter, so that Home can open this tab on the low-stock items.
  const parameters = useLocalSearchParams<{ filter?: string }>();
  const filter = FILTERS.find((value) => value === parameters.filter) ?? 'all';
  const setFilter = (value: ItemFilter) => router.setParams({ filter: value });
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<ItemSort>('name');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const totals = useQuery(getItemTotals);
  const { rows, loadMore } = usePagedQuery(listItems, { filter, sort, search });
  const isWaitingForStock = !isStockKnown && (filter === 'low' || filter === 'outOfStock');

  const sorts: ItemSort[] = canViewCosts
    ? ['name', 'oftenSold', 'qty', 'value']
    : ['name', 'oftenSold', 'qty'];
  const menuActions: SheetAction[] = sorts.map((value) => ({
    label: t(`items.sorts.${value}`),
    icon: value === sort ? 'checkmark' : SORT_ICONS[value],
    tone: value === sort ? 'primary' : 'neutral',
    onPress: () => setSort(value),
  }));
  if (totals.archivedCount > 0) {
    menuActions.push({
      label: t('items.showArchived'),
      icon: 'archive-outline',
      tone: 'neutral',
      onPress: () => setFilter('archived'),
    });
  }

  const subtitle = joinDetails(
    t('items.count', { count: totals.itemCount }),
    canViewCosts &&
      isStockKnown &&
      t('items.stockWorth', { amount: formatRupees(roundToRupee(totals.stockValuePaise)) }),
  );
  const lowStockLabel = isStockKnown
    ? t('items.lowStockFilter', { lowCount: totals.lowStockCount })
    : t('items.lowStock');

  return (
    <Screen
      header={
        <Header
          isRoot
          title={t(filter === 'archived' ? 'items.archivedTitle' : 'common.tabs.items')}
          subtitle={subtitle}
          actions={
            <HeaderButton icon="swap-vertical" label={t('items.sort')} onPress={() => setIsMenuOpen(true)} />
          }
        >
          <SegmentedControl<ItemFilter>
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'low', label: lowStockLabel },
              { value: 'outOfStock', label: t('items.outOfStock') },
            ]}
            value={filter}
            onChange={setFilter}
          />
          <SearchField value={search} onChangeText={setSearch} placeholder={t('items.search')} />
        </Header>
      }
      floatingButton={
        canManage &&
        totals.itemCount > 0 && (
          <FloatingButton label={t('items.addItem')} onPress={() => router.push(routes.editItem())} />
        )
      }
    >
      <PagedList
        appearance="cards"
        rows={isWaitingForStock ? [] : rows}
        onEndReached={loadMore}
        getKey={(row) => row.item.id}
        renderRow={(row) => <ItemCard row={row} showsValue={canViewCosts} />}
        empty={
          isWaitingForStock ? (
            <EmptyState icon="cloud-download-outline" message={t('items.empty.restoring')} />
          ) : (
            <EmptyItemList filter={filter} search={search.trim()} />
          )
        }
      />
      {isMenuOpen && (
        <ActionSheet title={t('items.sort')} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
