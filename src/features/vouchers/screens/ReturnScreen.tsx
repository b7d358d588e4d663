import { yupResolver } from '@hookform/resolvers/yup';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import {
  AmountText,
  Button,
  Card,
  ChipsField,
  DetailRow,
  EmptyState,
  FieldError,
  FormFooter,
  Header,
  Notice,
  Screen,
  ScrollBody,
  Section,
  useLeaveGuard,
} from '../../../components';
import { getVoucherDetail, type VoucherDetail } from '../../../database';
import { findMissedDeadline, formatDecimal, formatRupees, isBill, joinDetails, SCALE } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { routes } from '../../routes';
import { NotFoundScreen, requirePermission, useBooks, useIsHistoryComplete, useQuery } from '../../session';
import { DateAndNoteCard } from '../components/DateAndNoteCard';
import { LineGroup } from '../components/LineGroup';
import { PaymentFields } from '../components/PaymentFields';
import { ReturnLineRow } from '../components/ReturnLineRow';
import { useVoucherEntry } from '../hooks/useVoucherEntry';
import { canReturnItems } from '../services/cancellation';
import {
  createReturnSchema,
  createReturnValues,
  hasReturnedLines,
  priceTypedReturn,
  toReturnNote,
  type ReturnValues,
} from '../services/returnForm';

interface ReturnPartProps {
  control: Control<ReturnValues>;
  bill: VoucherDetail;
}

const getBillType = (bill: VoucherDetail) => (bill.voucher.type === 'sale' ? 'sale' : 'purchase');

function ReturnHeader({ bill }: { bill: VoucherDetail }) {
  const { t } = useTranslation();
  const subtitle = joinDetails(bill.summary.number, bill.summary.partyName);
  return <Header title={t(`vouchers.return.title.${getBillType(bill)}`)} subtitle={subtitle} />;
}

function RefundCard({ control, bill }: ReturnPartProps) {
  const { t } = useTranslation();
  const [lines, isRefunded, date] = useWatch({ control, name: ['lines', 'isRefunded', 'date'] });
  const { totals, refundablePaise } = priceTypedReturn(bill, lines, date);
  const clearedPaise = totals.totalPaise - refundablePaise;
  if (totals.totalPaise === 0) return null;
  if (refundablePaise === 0) {
    return <Notice message={t('vouchers.return.reducesDue', { amount: formatRupees(clearedPaise) })} />;
  }
  return (
    <Card>
      {bill.voucher.party && (
        <ChipsField
          control={control}
          name="isRefunded"
          label={t('vouchers.return.settlement')}
          options={[
            { value: false, label: t('vouchers.return.onKhata') },
            { value: true, label: t('vouchers.return.refundNow') },
          ]}
        />
      )}
      {isRefunded && clearedPaise > 0 && (
        <Notice
          message={t('vouchers.return.partialRefund', {
            due: formatRupees(clearedPaise),
            refund: formatRupees(refundablePaise),
          })}
        />
      )}
      {isRefunded && <PaymentFields control={control} label={t('vouchers.return.refundMethod')} />}
    </Card>
  );
}

function ReturnTotal({ control, bill, showsError }: ReturnPartProps & { showsError: boolean }) {
  const { t } = useTranslation();
  const [lines, date] = useWatch({ control, name: ['lines', 'date'] });
  return (
    <>
      <DetailRow label={t('vouchers.return.total')}>
        <AmountText variant="heading" paise={priceTypedReturn(bill, lines, date).totals.totalPaise} />
      </DetailRow>
      {showsError && !hasReturnedLines(lines) && <FieldError error="vouchers.errors.nothingReturned" />}
    </>
  );
}

function ReturnForm({ bill }: { bill: VoucherDetail }) {
  const { t } = useTranslation();
  const today = useBooks().getToday();
  const { voucher } = bill;
  const { saveEntry, errorMessage } = useVoucherEntry();
  const [defaultValues] = useState(() => createReturnValues(bill, today));
  const { control, formState, handleSubmit, setValue } = useForm<ReturnValues>({
    resolver: yupResolver(createReturnSchema(bill)),
    defaultValues,
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const missedDeadline = findMissedDeadline(voucher, useWatch({ control, name: 'date' }));
  const returnableLines = voucher.lines
    .map((line, index) => ({
      line,
      index,
      returnableMilli: defaultValues.lines[index]?.returnableMilli ?? 0,
    }))
    .filter((row) => row.returnableMilli > 0);

  function returnAllItems() {
    const lines = defaultValues.lines.map((line) => ({
      ...line,
      qty: formatDecimal(line.returnableMilli, SCALE.milli),
    }));
    setValue('lines', lines, { shouldDirty: true, shouldValidate: true });
  }

  async function saveNote(values: ReturnValues) {
    if (!hasReturnedLines(values.lines)) return;
    const note = await saveEntry(values.date, (context) => toReturnNote(context, bill, values));
    if (!note) return;
    allowLeaving();
    router.replace(routes.invoice(note.id));
  }

  return (
    <Screen
      header={<ReturnHeader bill={bill} />}
      footer={
        <>
          <ReturnTotal control={control} bill={bill} showsError={formState.isSubmitted} />
          <FormFooter
            errorMessage={errorMessage}
            label={t(`vouchers.return.save.${getBillType(bill)}`)}
            onPress={handleSubmit(saveNote)}
          />
        </>
      }
    >
      <ScrollBody>
        {missedDeadline && (
          <Notice
            tone="warning"
            message={t('vouchers.return.late', { date: formatLocalizedDate(missedDeadline) })}
          />
        )}
        <Section title={t('vouchers.return.items')}>
          <LineGroup
            lines={returnableLines}
            renderLine={(row) => <ReturnLineRow key={row.index} control={control} {...row} />}
          />
          <Button isCompact variant="secondary" label={t('vouchers.return.all')} onPress={returnAllItems} />
        </Section>
        <RefundCard control={control} bill={bill} />
        <DateAndNoteCard
          control={control}
          minimumDate={voucher.date}
          noteLabel={t('vouchers.fields.reason')}
        />
      </ScrollBody>
    </Screen>
  );
}

function ReturnRoute() {
  const { t } = useTranslation();
  const bill = useQuery(getVoucherDetail, String(useLocalSearchParams().billId));
  // Earlier notes may be missing from a partial history, and they set the amounts of this one.
  const isHistoryComplete = useIsHistoryComplete();
  // Saving the last return must not replace the form before it navigates.
  const [wasReturnable, setWasReturnable] = useState(false);
  if (!bill || !isBill(bill.voucher)) return <NotFoundScreen />;

  const isReturnable = isHistoryComplete && canReturnItems(bill);
  if (isReturnable && !wasReturnable) setWasReturnable(true);
  if (isReturnable || wasReturnable) return <ReturnForm bill={bill} />;

  const closedReason = bill.summary.isCancelled
    ? 'voucherErrors.originalCancelled'
    : 'vouchers.return.complete';
  return (
    <Screen header={<ReturnHeader bill={bill} />}>
      <EmptyState
        icon="return-down-back"
        tone="neutral"
        message={t(isHistoryComplete ? closedReason : 'vouchers.historyIncomplete')}
      />
    </Screen>
  );
}

export const ReturnScreen = requirePermission('manage', ReturnRoute);
