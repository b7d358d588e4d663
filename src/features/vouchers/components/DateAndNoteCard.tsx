import type { Control, FieldPath } from 'react-hook-form';

import { Card, TextField } from '../../../components';
import type { CalendarDate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { usePermission } from '../../session';
import { VoucherDateField } from './VoucherDateField';

interface DatedValues {
  date: CalendarDate;
  note: string;
}

interface DateAndNoteCardProps<Values extends DatedValues> {
  control: Control<Values>;
  minimumDate?: CalendarDate;
  noteLabel?: string;
}

/** The last card of a voucher form. Staff get no date field, because their vouchers are dated today. */
export function DateAndNoteCard<Values extends DatedValues>({
  control,
  minimumDate,
  noteLabel,
}: DateAndNoteCardProps<Values>) {
  const { t } = useTranslation();
  const canChooseDate = usePermission('manage');
  return (
    <Card>
      {canChooseDate && (
        <VoucherDateField control={control} name={'date' as FieldPath<Values>} minimum={minimumDate} />
      )}
      <TextField
        control={control}
        name={'note' as FieldPath<Values>}
        isLast
        isOptional
        label={noteLabel ?? t('common.note')}
      />
    </Card>
  );
}
