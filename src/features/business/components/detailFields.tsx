import range from 'lodash/range';
import { useController, useWatch, type Control } from 'react-hook-form';

import { Button, DateInput, PickerField, SwitchField, TextField } from '../../../components';
import { addDays, formatFinalNumber, type CalendarDate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { getMonthName } from '../../../i18n/formatting';
import { getInvoiceSeries, type ProfileValues } from '../services/profileForm';

interface FieldsProps {
  control: Control<ProfileValues>;
}

export function ContactFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="phone" kind="phone" label={t('business.phone')} isOptional />
      <TextField
        control={control}
        name="upiId"
        kind="email"
        label={t('business.upiId')}
        hint={t('business.upiIdHint')}
        isOptional
      />
      <TextField
        control={control}
        name="bankDetails"
        label={t('business.bankDetails')}
        isOptional
        multiline
      />
      <TextField control={control} name="terms" label={t('business.terms')} isOptional multiline />
    </>
  );
}

interface NumberingFieldsProps extends FieldsProps {
  today: CalendarDate;
  /** Returns the next counter of `series`, and whether a bill has used the series. */
  getSeriesState: (series: string) => { nextCounter: number; isUsed: boolean };
}

export function NumberingFields({ control, today, getSeriesState }: NumberingFieldsProps) {
  const { t } = useTranslation();
  const [prefix, fyStartMonth, gstin, firstNumber] = useWatch({
    control,
    name: ['invoicePrefix', 'fyStartMonth', 'gstin', 'firstNumber'],
  });
  const series = getInvoiceSeries({ invoicePrefix: prefix.trim().toUpperCase(), fyStartMonth, gstin }, today);
  const { nextCounter, isUsed } = getSeriesState(series);
  const nextNumber = formatFinalNumber(series, (!isUsed && Number(firstNumber)) || nextCounter);
  return (
    <>
      <TextField
        control={control}
        name="invoicePrefix"
        kind="code"
        label={t('business.invoicePrefix')}
        hint={t('business.nextNumber', { number: nextNumber })}
      />
      {!isUsed && (
        <TextField
          control={control}
          name="firstNumber"
          kind="digits"
          label={t('business.firstNumber')}
          hint={t('business.firstNumberHint')}
          isOptional
        />
      )}
      <PickerField
        control={control}
        name="fyStartMonth"
        label={t('business.fyStartMonth')}
        hint={gstin ? t('business.fyStartMonthHint') : undefined}
        options={range(1, 13).map((month) => ({ value: month, label: getMonthName(month) }))}
      />
    </>
  );
}

export function AccountingFields({ control, today }: FieldsProps & { today: CalendarDate }) {
  const { t } = useTranslation();
  const [gstin, scheme] = useWatch({ control, name: ['gstin', 'scheme'] });
  const { field: lock } = useController({ control, name: 'booksLockedThrough' });
  return (
    <>
      <SwitchField
        control={control}
        name="isServedAtPremises"
        label={t('business.servedAtPremises')}
        hint={t('business.servedAtPremisesHint')}
      />
      {gstin !== '' && scheme === 'regular' && (
        <SwitchField
          control={control}
          name="claimsInputCredit"
          label={t('business.claimsInputCredit')}
          hint={t('business.claimsInputCreditHint')}
        />
      )}
      <DateInput
        label={t('business.booksLock')}
        hint={t('business.booksLockHint')}
        placeholder={t('business.notLocked')}
        maximum={addDays(today, -1)}
        value={lock.value}
        onChange={lock.onChange}
      />
      {lock.value && (
        <Button
          isCompact
          variant="secondary"
          icon="lock-open-outline"
          label={t('business.unlock')}
          onPress={() => lock.onChange(null)}
        />
      )}
    </>
  );
}
