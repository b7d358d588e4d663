import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import {
  Button,
  ChipsField,
  DetailRow,
  FormFooter,
  FormSheet,
  Notice,
  Sheet,
  Text,
  TextField,
} from '../../../components';
import type { VoucherDetail } from '../../../database';
import { canKeepPaymentsAsAdvance, createReversal, formatRupees, isBill, sumAmounts } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { useServices } from '../../../services';
import { routes } from '../../routes';
import { useBooks, useBusiness } from '../../session';
import {
  cancellationSchema,
  canReturnItems,
  findCancellationBlocker,
  mayBeInFiledReturn,
  type CancellationValues,
} from '../services/cancellation';
import { useVoucherEntry } from '../hooks/useVoucherEntry';
import { getCopyRoute } from '../services/voucherLinks';

interface CancelSheetProps {
  detail: VoucherDetail;
  /** Opens a copy of the bill afterwards. The copy takes over the payments, so none stays as an advance. */
  isCorrection: boolean;
  onClose: () => void;
}

function ReturnOffer({ detail, onClose }: Omit<CancelSheetProps, 'isCorrection'>) {
  const { t } = useTranslation();
  if (!canReturnItems(detail)) return null;
  return (
    <Button
      variant="secondary"
      label={t(`vouchers.cancel.offerNote.${detail.voucher.type === 'sale' ? 'sale' : 'purchase'}`)}
      onPress={() => {
        onClose();
        router.push(routes.newReturn(detail.voucher.id));
      }}
    />
  );
}

function CancelFormSheet({ detail, isCorrection, onClose }: CancelSheetProps) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { voucher, summary, settlements } = detail;
  const mayBeFiled = mayBeInFiledReturn(voucher, useBooks().getToday());
  const settledPaise = isBill(voucher) ? sumAmounts(settlements) : 0;
  const { saveEntry, errorMessage } = useVoucherEntry();
  const { control, handleSubmit, formState } = useForm<CancellationValues>({
    resolver: yupResolver(cancellationSchema),
    defaultValues: { reason: '', keepsPaymentsAsAdvance: false },
  });

  const hasPaymentToUndo = isBill(voucher) && voucher.payments.length > 0 && !isCorrection;
  const paidAmount = formatRupees(sumAmounts(voucher.payments));
  const paymentOptions = [
    { value: false, label: t('vouchers.cancel.moneyReturned') },
    { value: true, label: t('vouchers.cancel.keepAsAdvance') },
  ];

  async function cancelVoucher(values: CancellationValues) {
    if (!(await saveEntry(voucher.date, (context) => createReversal(context, voucher, values)))) return;
    onClose();
    feedback.showToast(t('vouchers.cancel.done', { number: summary.number }));
    if (isCorrection) router.push(getCopyRoute(voucher));
  }

  return (
    <FormSheet
      title={t('vouchers.cancel.title', { number: summary.number })}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormFooter
            errorMessage={errorMessage}
            variant="danger"
            label={t('vouchers.cancel.confirm')}
            onPress={handleSubmit(cancelVoucher)}
          />
          <Button variant="text" label={t('vouchers.cancel.keep')} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">
        {t(isCorrection ? 'vouchers.cancel.correctMessage' : 'vouchers.cancel.message')}
      </Text>
      {mayBeFiled && <Notice tone="warning" message={t('vouchers.cancel.earlierMonth')} />}
      {settledPaise > 0 && (
        <Notice message={t('vouchers.cancel.laterPayments', { amount: formatRupees(settledPaise) })} />
      )}
      <TextField control={control} name="reason" isLast label={t('vouchers.fields.reason')} />
      {hasPaymentToUndo && !canKeepPaymentsAsAdvance(voucher) && (
        <DetailRow label={t('vouchers.cancel.moneyReturned')}>{paidAmount}</DetailRow>
      )}
      {hasPaymentToUndo && canKeepPaymentsAsAdvance(voucher) && (
        <ChipsField
          control={control}
          name="keepsPaymentsAsAdvance"
          label={t('vouchers.cancel.paidQuestion', { amount: paidAmount })}
          options={paymentOptions}
        />
      )}
      {mayBeFiled && <ReturnOffer detail={detail} onClose={onClose} />}
    </FormSheet>
  );
}

export function CancelSheet(props: CancelSheetProps) {
  const { t } = useTranslation();
  const { detail, onClose } = props;
  const { booksLockedThrough } = useBusiness();
  const blocker = findCancellationBlocker(detail, booksLockedThrough);
  if (!blocker) return <CancelFormSheet {...props} />;

  const blockerMessages = {
    locked: t('vouchers.cancel.locked', {
      date: booksLockedThrough && formatLocalizedDate(booksLockedThrough),
    }),
    hasNotes: t('voucherErrors.hasNotes'),
    hasBounces: t('voucherErrors.hasBounces'),
  };
  return (
    <Sheet title={t('vouchers.cancel.title', { number: detail.summary.number })} onClose={onClose}>
      <Notice tone="warning" message={blockerMessages[blocker]} />
      <ReturnOffer detail={detail} onClose={onClose} />
      <Button variant="text" label={t('vouchers.cancel.keep')} onPress={onClose} />
    </Sheet>
  );
}
