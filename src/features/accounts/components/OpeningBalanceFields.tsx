import { useWatch, type Control } from 'react-hook-form';

import { ChipsField, TextField } from '../../../components';
import { useTranslation } from '../../../i18n';
import { VoucherDateField } from '../../vouchers/components/VoucherDateField';
import type { OpeningBalanceValues } from '../services/openingBalance';

interface OpeningBalanceFieldsProps<Values extends OpeningBalanceValues> {
  control: Control<Values>;
  texts: { hint: string; side: string; debit: string; credit: string };
}

/** The amount, and once there is one, its side and date. */
export function OpeningBalanceFields<Values extends OpeningBalanceValues>({
  control: formControl,
  texts,
}: OpeningBalanceFieldsProps<Values>) {
  const { t } = useTranslation();
  // react-hook-form cannot resolve the field names of a generic `Values`.
  const control = formControl as unknown as Control<OpeningBalanceValues>;
  const [amount, date] = useWatch({ control, name: ['openingAmount', 'openingDate'] });
  return (
    <>
      <TextField
        control={control}
        name="openingAmount"
        kind="amount"
        isOptional
        label={t('vouchers.opening.amount')}
        hint={texts.hint}
      />
      {amount !== '' && (
        <ChipsField
          control={control}
          name="openingSide"
          label={texts.side}
          options={[
            { value: 'debit', label: texts.debit },
            { value: 'credit', label: texts.credit },
          ]}
        />
      )}
      {amount !== '' && date !== null && (
        <VoucherDateField control={control} name="openingDate" label={t('vouchers.opening.date')} />
      )}
    </>
  );
}
