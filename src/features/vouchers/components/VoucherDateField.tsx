import max from 'lodash/max';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { DateField } from '../../../components';
import { getFirstUnlockedDate, type CalendarDate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useBooks, useBusiness } from '../../session';

interface VoucherDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
  minimum?: CalendarDate;
}

/** A date field whose picker offers the days after the books lock, up to today. */
export function VoucherDateField<Values extends FieldValues>({
  label,
  minimum,
  ...binding
}: VoucherDateFieldProps<Values>) {
  const { t } = useTranslation();
  const today = useBooks().getToday();
  const { booksLockedThrough } = useBusiness();
  const firstDate = max([minimum, getFirstUnlockedDate(booksLockedThrough)]);
  return (
    <DateField
      {...binding}
      label={label ?? t('common.date')}
      minimum={firstDate && firstDate > today ? today : firstDate}
      maximum={today}
    />
  );
}
