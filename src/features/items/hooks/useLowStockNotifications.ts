import { router } from 'expo-router';
import { useEffect } from 'react';

import { getItems, type ItemRow } from '../../../database';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import type { LocalNotification } from '../../../services/notifications';
import { routes } from '../../routes';
import { useBooks } from '../../session';
import { formatItemQty } from '../services/itemText';

function createNotification({ item, qtyMilli }: ItemRow): LocalNotification {
  return {
    title: i18n.t('items.notification.title', { name: item.name }),
    body: i18n.t('items.notification.body', { qty: formatItemQty(item, qtyMilli) }),
    path: routes.item(item.id),
  };
}

/** Raises one notification for each item that falls to its reorder level, and opens the item on a tap. */
export function useLowStockNotifications(): void {
  const books = useBooks();
  const { notifications } = useServices();

  useEffect(
    () =>
      books.subscribe(async (event) => {
        if (event.type !== 'lowStock') return;
        const lowStockNotifications = getItems(books.database, event.itemIds).map(createNotification);
        if (!(await notifications.requestPermission())) return;
        for (const notification of lowStockNotifications) await notifications.show(notification);
      }),
    [books, notifications],
  );

  useEffect(() => notifications.subscribeToTaps((path) => router.push(path)), [notifications]);
}
