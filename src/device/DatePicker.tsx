import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet } from '../components';
import { getIndiaDate, type CalendarDate } from '../domain';
import { useTranslation } from '../i18n';
import type { DatePickerProps } from '../services/datePicker';
import { useTheme } from '../theme';

const getIndiaNoon = (date: CalendarDate) => new Date(`${date}T12:00:00+05:30`);

function getPickerOptions({ value, minimum, maximum }: DatePickerProps) {
  return {
    value: getIndiaNoon(value),
    timeZoneName: 'Asia/Kolkata',
    minimumDate: minimum ? getIndiaNoon(minimum) : undefined,
    maximumDate: maximum ? getIndiaNoon(maximum) : undefined,
  };
}

/** Opens the dialog once. The library's component would reset the user's selection on each render. */
export function DateDialog(props: DatePickerProps) {
  const [options] = useState(() => getPickerOptions(props));
  const handleResult = useEffectEvent((event: DateTimePickerEvent, pickedDate?: Date) => {
    if (event.type === 'set' && pickedDate) props.onPick(getIndiaDate(pickedDate.getTime()));
    else props.onCancel();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({ ...options, onChange: (event, date) => handleResult(event, date) });
    return () => void DateTimePickerAndroid.dismiss('date');
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [options]);

  return null;
}

function DateSheet(props: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(props.value);
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        {...getPickerOptions({ ...props, value: date })}
        display="inline"
        locale={`${i18n.language}-IN`}
        themeVariant={isDark ? 'dark' : 'light'}
        onChange={(_event, pickedDate) => pickedDate && setDate(getIndiaDate(pickedDate.getTime()))}
      />
      <Button label={t('common.done')} onPress={() => props.onPick(date)} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? DateDialog : DateSheet;
