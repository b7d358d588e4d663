import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet } from '../components';
import { getIndiaDate, type CalendarDate } from '../domain';
import { useTranslation } from '../i18n';
import type { DatePickerProps } from '../services/datePicker';
import { useTheme } from '../theme';

const getIndiaNoon = (date: CalendarDate) => new Date(`${date}T12:00:00+05:30`);

export function DatePicker({ title, value, minimum, maximum, onPick, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => getIndiaNoon(value));
  const sharedProps = {
    value: date,
    timeZoneName: 'Asia/Kolkata',
    minimumDate: minimum ? getIndiaNoon(minimum) : undefined,
    maximumDate: maximum ? getIndiaNoon(maximum) : undefined,
  };

  if (Platform.OS === 'android') {
    const handleDialogResult = (event: DateTimePickerEvent, pickedDate?: Date) =>
      event.type === 'set' && pickedDate ? onPick(getIndiaDate(pickedDate.getTime())) : onCancel();
    return <DateTimePicker {...sharedProps} onChange={handleDialogResult} />;
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...sharedProps}
        display="inline"
        themeVariant={isDark ? 'dark' : 'light'}
        onChange={(_event, pickedDate) => pickedDate && setDate(pickedDate)}
      />
      <Button label={t('common.done')} onPress={() => onPick(getIndiaDate(date.getTime()))} />
    </Sheet>
  );
}
