import { router } from 'expo-router';

import { Button, EmptyState } from '../../../components';
import type { ItemFilter } from '../../../database';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { usePermission } from '../../session';

export function EmptyItemList({ filter, search }: { filter: ItemFilter; search: string }) {
  const { t } = useTranslation();
  const canManage = usePermission('manage');

  if (search) {
    const action = {
      label: t('items.addNamed', { name: search }),
      onPress: () => router.push(routes.editItem({ name: search })),
    };
    return (
      <EmptyState
        icon="search"
        message={t('common.noResults', { search })}
        action={canManage && filter === 'all' ? action : undefined}
      />
    );
  }
  if (filter !== 'all')
    return <EmptyState icon="checkmark-circle-outline" tone="success" message={t(`items.empty.${filter}`)} />;
  if (!canManage) return <EmptyState icon="cube-outline" message={t('items.empty.readOnly')} />;
  return (
    <>
      <EmptyState
        icon="cube-outline"
        message={t('items.empty.all')}
        action={{ label: t('items.addItem'), icon: 'add', onPress: () => router.push(routes.editItem()) }}
      />
      <Button
        isCompact
        variant="text"
        icon="document-text-outline"
        label={t('items.importItems')}
        onPress={() => router.push(routes.importFile({ kind: 'items' }))}
      />
    </>
  );
}
