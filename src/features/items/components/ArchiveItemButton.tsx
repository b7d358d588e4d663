import { Button, confirmAction, HeaderButton } from '../../../components';
import type { ItemRow } from '../../../database';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { getLatestRecord, getSaveErrorMessage, useBooks, useIsHistoryComplete } from '../../session';
import { findCodeConflict } from '../services/itemForm';
import { formatItemQty } from '../services/itemText';

function useSetArchived({ item }: ItemRow) {
  const books = useBooks();
  const { feedback } = useServices();
  return (deleted: boolean) =>
    books
      .saveRecords([{ collection: 'items', record: { ...getLatestRecord(books, 'items', item), deleted } }])
      .catch((error) => feedback.showToast(getSaveErrorMessage(error)));
}

export function ArchiveItemButton({ row }: { row: ItemRow }) {
  const { t } = useTranslation();
  const setArchived = useSetArchived(row);
  const hasKnownStock = useIsHistoryComplete() && row.qtyMilli !== 0;

  async function archiveItem() {
    const isConfirmed = await confirmAction({
      title: t('items.archive.title', { name: row.item.name }),
      message: t(hasKnownStock ? 'items.archive.messageWithStock' : 'items.archive.message', {
        qty: formatItemQty(row.item, row.qtyMilli),
      }),
      confirmLabel: t('items.archive.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await setArchived(true);
  }

  return <HeaderButton icon="archive-outline" label={t('items.archive.action')} onPress={archiveItem} />;
}

export function RestoreItemButton({ row }: { row: ItemRow }) {
  const { t } = useTranslation();
  const { database } = useBooks();
  const { feedback } = useServices();
  const setArchived = useSetArchived(row);

  async function restoreItem() {
    const conflict = findCodeConflict(database, row.item);
    if (conflict)
      feedback.showToast(t(`items.errors.${conflict.field}Taken`, { name: conflict.otherItem.name }));
    else await setArchived(false);
  }

  return <Button icon="arrow-undo-outline" label={t('items.archive.restore')} onPress={restoreItem} />;
}
