import { router } from 'expo-router';
import { useState } from 'react';

import { ActionSheet, confirmAction, HeaderButton } from '../../../components';
import type { Estimate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { routes } from '../../routes';
import { getSaveErrorMessage, useBooks } from '../../session';
import { cancelEstimate } from '../services/estimates';

export function EstimateMenuButton({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const books = useBooks();
  const { feedback } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmAndCancel() {
    const isConfirmed = await confirmAction({
      title: t('estimates.cancel.title', { number: estimate.number }),
      message: t('estimates.cancel.message'),
      confirmLabel: t('estimates.cancel.action'),
      cancelLabel: t('estimates.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelEstimate(books, estimate).catch((error: unknown) =>
      feedback.showToast(getSaveErrorMessage(error)),
    );
  }

  return (
    <>
      <HeaderButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={estimate.number}
          actions={[
            {
              label: t('estimates.edit'),
              icon: 'create-outline',
              onPress: () => router.push(routes.editEstimate({ id: estimate.id })),
            },
            {
              label: t('estimates.cancel.action'),
              icon: 'close-circle-outline',
              tone: 'danger',
              onPress: confirmAndCancel,
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
