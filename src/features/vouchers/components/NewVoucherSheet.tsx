import { router, type Href } from 'expo-router';

import { ActionSheet, type SheetAction } from '../../../components';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { usePermission } from '../../session';
import { VOUCHER_APPEARANCES } from '../services/voucherAppearance';

/** The entries that this role can create. */
export function NewVoucherSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const canManage = usePermission('manage');

  function createAction(
    type: 'sale' | 'purchase' | 'receipt' | 'payment' | 'journal',
    href: Href,
  ): SheetAction {
    return {
      label: t(`common.voucherTypes.${type}`),
      description: t(`vouchers.create.${type}`),
      icon: VOUCHER_APPEARANCES[type].name,
      tone: VOUCHER_APPEARANCES[type].tone,
      onPress: () => router.push(href),
    };
  }

  const counterActions = [
    createAction('sale', routes.newBill()),
    createAction('receipt', routes.newReceipt()),
  ];
  const ownerActions: SheetAction[] = [
    createAction('purchase', routes.newPurchase()),
    // A red label would mark this action as destructive.
    { ...createAction('payment', routes.newPayment()), labelColor: 'text' },
    {
      label: t('vouchers.transfer.title'),
      description: t('vouchers.create.transfer'),
      icon: 'swap-horizontal',
      onPress: () => router.push(routes.moveMoney),
    },
    { ...createAction('journal', routes.newJournal), icon: 'book-outline' },
  ];
  return (
    <ActionSheet
      title={t('vouchers.list.create')}
      actions={canManage ? [...counterActions, ...ownerActions] : counterActions}
      onClose={onClose}
    />
  );
}
