import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';

import { ChipsField, FormFooter, FormSheet, Text, TextField } from '../../../components';
import { createBounce, formatRupees, joinDetails, type Payment, type Voucher } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { PartyInput } from '../../parties/components/PartyInput';
import { useBooks } from '../../session';
import { createBounceSchema, needsBounceParty, type BounceValues } from '../services/bounces';
import { useVoucherEntry } from '../hooks/useVoucherEntry';
import { VoucherDateField } from './VoucherDateField';

interface BounceSheetProps {
  original: Voucher;
  cheques: Payment[];
  onClose: () => void;
}

export function BounceSheet({ original, cheques, onClose }: BounceSheetProps) {
  const { t } = useTranslation();
  const books = useBooks();
  const { saveEntry, errorMessage } = useVoucherEntry();
  const { control, handleSubmit, formState } = useForm<BounceValues>({
    resolver: yupResolver(createBounceSchema(original)),
    defaultValues: { chequeIndex: 0, party: null, date: books.getToday(), note: '' },
  });

  async function saveBounce({ chequeIndex, party, date, note }: BounceValues) {
    const cheque = cheques[chequeIndex];
    if (!cheque) return;
    if (await saveEntry(date, (context) => createBounce(context, original, { cheque, party, note })))
      onClose();
  }

  return (
    <FormSheet
      title={t('vouchers.bounce.action')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <FormFooter
          errorMessage={errorMessage}
          variant="danger"
          label={t('vouchers.bounce.confirm')}
          onPress={handleSubmit(saveBounce)}
        />
      }
    >
      <Text color="textSecondary">{t('vouchers.bounce.message')}</Text>
      <ChipsField
        control={control}
        name="chequeIndex"
        label={t('vouchers.bounce.cheque')}
        options={cheques.map((cheque, value) => ({
          value,
          label: joinDetails(cheque.chequeNo, formatRupees(cheque.amountPaise)),
        }))}
      />
      {needsBounceParty(original) && (
        <Controller
          control={control}
          name="party"
          render={({ field, fieldState }) => (
            <PartyInput
              label={t('vouchers.bounce.party')}
              initialType={
                original.type === 'purchase' || original.type === 'debitNote' ? 'supplier' : 'customer'
              }
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <VoucherDateField
        control={control}
        name="date"
        label={t('vouchers.bounce.date')}
        minimum={original.date}
      />
      <TextField control={control} name="note" isLast isOptional label={t('common.note')} />
    </FormSheet>
  );
}
