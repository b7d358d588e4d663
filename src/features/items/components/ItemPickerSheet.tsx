import { useState } from 'react';

import { EmptyState, ListRow, ListSheet, SearchField, Text } from '../../../components';
import { listItems } from '../../../database';
import type { Item } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { usePagedQuery } from '../../session';
import { useStockText } from '../hooks/useStockText';
import { describeItem } from '../services/itemText';

export function ItemPickerSheet({ onPick, onClose }: { onPick: (item: Item) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatStockQty } = useStockText();
  const [search, setSearch] = useState('');
  const { rows, loadMore } = usePagedQuery(listItems, { search });
  return (
    <ListSheet
      title={t('items.adjustment.chooseItem')}
      onClose={onClose}
      header={<SearchField isMuted value={search} onChangeText={setSearch} placeholder={t('items.search')} />}
      rows={rows}
      onEndReached={loadMore}
      getKey={(row) => row.item.id}
      renderRow={(row) => (
        <ListRow
          title={row.item.name}
          subtitle={describeItem(row.item)}
          trailing={
            <Text variant="labelStrong">
              {row.item.tracksStock ? formatStockQty(row) : t('items.notTracked')}
            </Text>
          }
        />
      )}
      onPick={(row) => onPick(row.item)}
      empty={
        <EmptyState
          icon="cube-outline"
          message={search ? t('common.noResults', { search }) : t('items.empty.readOnly')}
        />
      }
    />
  );
}
