import { useState } from 'react';

import { EmptyState, ListRow, ListSheet, SearchField, Text } from '../../../components';
import { listItems } from '../../../database';
import type { Item } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { usePagedQuery } from '../../session';
import { describeItem, formatItemQty } from '../services/itemText';

export function ItemPickerSheet({ onPick, onClose }: { onPick: (item: Item) => void; onClose: () => void }) {
  const { t } = useTranslation();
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
      renderRow={({ item, qtyMilli }) => (
        <ListRow
          title={item.name}
          subtitle={describeItem(item)}
          trailing={
            <Text variant="labelStrong">
              {item.tracksStock ? formatItemQty(item, qtyMilli) : t('items.notTracked')}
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
