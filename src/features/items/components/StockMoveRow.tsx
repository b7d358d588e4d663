import { router } from 'expo-router';

import { IconTile, ListRow, Text } from '../../../components';
import type { listItemMoves } from '../../../database';
import { joinDetails, type Item } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { useWindowClass } from '../../../theme';
import { routes } from '../../routes';
import { useIsHistoryComplete } from '../../session';
import { formatItemQty } from '../services/itemText';

export function StockMoveRow({ item, move }: { item: Item; move: ReturnType<typeof listItemMoves>[number] }) {
  const { t } = useTranslation();
  const { isNarrow, isWide } = useWindowClass();
  const isStockKnown = useIsHistoryComplete();
  const { voucher, qtyMilli, runningQtyMilli } = move;
  const isIncoming = qtyMilli > 0;
  const detail = voucher.type === 'adjustment' ? voucher.note : voucher.partyName || voucher.number;
  const date = formatLocalizedDate(voucher.date);
  return (
    <ListRow
      leading={
        !isNarrow && (
          <IconTile name={isIncoming ? 'arrow-down' : 'arrow-up'} tone={isIncoming ? 'success' : 'primary'} />
        )
      }
      title={voucher.type === 'opening' ? t('items.openingStock') : t(`common.voucherTypes.${voucher.type}`)}
      subtitle={isWide ? detail : joinDetails(date, detail)}
      columns={isWide ? [date] : undefined}
      trailing={
        <>
          <Text variant="bodyStrong" color={isIncoming ? 'success' : 'text'}>
            {`${isIncoming ? '+' : ''}${formatItemQty(item, qtyMilli)}`}
          </Text>
          {isStockKnown && (
            <Text variant="caption" color="textSecondary">
              {t('items.qtyLeft', { qty: formatItemQty(item, runningQtyMilli) })}
            </Text>
          )}
        </>
      }
      onPress={voucher.isRedacted ? undefined : () => router.push(routes.voucher(voucher.id))}
    />
  );
}
