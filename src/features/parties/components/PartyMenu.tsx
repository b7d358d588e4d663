import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useState } from 'react';

import { ActionSheet, confirmAction, HeaderButton, type SheetAction } from '../../../components';
import type { PartyRow } from '../../../database';
import { formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { usePermission } from '../../session';

interface PartyMenuProps {
  row: PartyRow;
  canEdit: boolean;
  onArchive: () => Promise<unknown>;
}

/** The header buttons of a party that is not archived. */
export function PartyMenu({ row: { party, balancePaise }, canEdit, onArchive }: PartyMenuProps) {
  const { t } = useTranslation();
  const canSell = usePermission('sell');
  const canManage = usePermission('manage');
  const [isOpen, setIsOpen] = useState(false);
  const isCustomer = party.type === 'customer';
  const parameters = { partyId: party.id };

  async function archiveParty() {
    const isConfirmed = await confirmAction({
      title: t('parties.archive.title', { name: party.name }),
      message:
        balancePaise === 0
          ? t('parties.archive.message')
          : t('parties.archive.withBalance', { amount: formatRupees(Math.abs(balancePaise)) }),
      confirmLabel: t('parties.archive.action'),
      isDestructive: true,
    });
    if (isConfirmed) await onArchive();
  }

  const actions = compact<SheetAction>([
    canSell &&
      isCustomer && {
        label: t('parties.detail.newEstimate'),
        icon: 'document-text-outline',
        onPress: () => router.push(routes.editEstimate(parameters)),
      },
    canManage && {
      label: t(`parties.detail.refund.${party.type}`),
      icon: 'return-down-back',
      tone: 'warning',
      onPress: () => router.push(isCustomer ? routes.newPayment(parameters) : routes.newReceipt(parameters)),
    },
    canEdit && {
      label: t('parties.archive.action'),
      icon: 'archive-outline',
      tone: 'danger',
      onPress: archiveParty,
    },
  ]);

  return (
    <>
      {canEdit && (
        <HeaderButton
          icon="create-outline"
          label={t(`parties.edit.${party.type}`)}
          onPress={() => router.push(routes.editParty({ id: party.id }))}
        />
      )}
      {actions.length > 0 && (
        <HeaderButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <ActionSheet title={party.name} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
