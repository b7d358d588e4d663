import { router, useLocalSearchParams } from 'expo-router';

import {
  Badge,
  Button,
  EmptyState,
  Figure,
  Header,
  HeaderButton,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../../components';
import { getItem, listItemMoves, type Database, type ItemRow, type Page } from '../../../database';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { NotFoundScreen, useIsHistoryComplete, usePagedQuery, usePermission, useQuery } from '../../session';
import { ArchiveItemButton, RestoreItemButton } from '../components/ArchiveItemButton';
import { ItemFacts } from '../components/ItemFacts';
import { StockMoveRow } from '../components/StockMoveRow';
import { useStockText } from '../hooks/useStockText';
import { describeItem } from '../services/itemText';

function ItemHeader({ row }: { row: ItemRow }) {
  const { t } = useTranslation();
  const canManage = usePermission('manage');
  const canViewCosts = usePermission('viewBooks');
  const { formatStockQty, formatStockValue, getAlert } = useStockText();
  const { item } = row;
  const alert = getAlert(row);
  return (
    <Header
      title={item.name}
      subtitle={describeItem(item)}
      actions={
        canManage && (
          <>
            {!item.deleted && <ArchiveItemButton row={row} />}
            <HeaderButton
              icon="create-outline"
              label={t('items.editItem')}
              onPress={() => router.push(routes.editItem({ id: item.id }))}
            />
          </>
        )
      }
    >
      {item.tracksStock && (
        <Row gap="lg" align="flex-end">
          <Figure color="onHeader" variant="title" label={t('items.inStock')} value={formatStockQty(row)} />
          {canViewCosts && (
            <Figure
              color="onHeader"
              variant="title"
              align="right"
              label={t('items.stockValue')}
              value={formatStockValue(row)}
            />
          )}
        </Row>
      )}
      {alert && (
        <Row>
          <Badge {...alert} />
        </Row>
      )}
    </Header>
  );
}

function ItemFooter({ row }: { row: ItemRow }) {
  const { t } = useTranslation();
  const itemId = row.item.id;
  if (row.item.deleted) return <RestoreItemButton row={row} />;
  return (
    <Row align="stretch">
      <Button
        fills
        isCompact
        variant="secondary"
        label={t('items.adjustment.setCount')}
        onPress={() => router.push(routes.adjustStock({ itemId, mode: 'count' }))}
      />
      <Button
        fills
        isCompact
        label={t('items.adjustment.action')}
        onPress={() => router.push(routes.adjustStock({ itemId }))}
      />
    </Row>
  );
}

function EmptyMoveList({ row }: { row: ItemRow }) {
  const { t } = useTranslation();
  const isHistoryComplete = useIsHistoryComplete();
  const { tracksStock } = row.item;
  if (tracksStock && !isHistoryComplete)
    return <EmptyState icon="cloud-download-outline" message={t('items.empty.restoring')} />;
  return (
    <EmptyState
      icon="swap-vertical"
      tone="neutral"
      message={t(tracksStock ? 'items.empty.moves' : 'items.empty.untracked')}
    />
  );
}

function listMoves(database: Database, query: Page & { itemId: string }) {
  return listItemMoves(database, query.itemId, query);
}

export function ItemDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const canManage = usePermission('manage');
  const row = useQuery(getItem, id);
  const { rows: moves, loadMore } = usePagedQuery(listMoves, { itemId: id });
  if (!row) return <NotFoundScreen />;

  const { item } = row;
  return (
    <Screen
      header={<ItemHeader row={row} />}
      footer={canManage && (item.tracksStock || item.deleted) && <ItemFooter row={row} />}
    >
      <PagedList
        header={
          <>
            <ItemFacts row={row} />
            <Text variant="labelStrong" color="textSecondary" role="heading">
              {t('items.moves')}
            </Text>
          </>
        }
        rows={moves}
        onEndReached={loadMore}
        getKey={(move) => move.id}
        renderRow={(move) => <StockMoveRow item={item} move={move} />}
        empty={<EmptyMoveList row={row} />}
      />
    </Screen>
  );
}
