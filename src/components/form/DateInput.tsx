import { useState } from 'react';

import { getIndiaDate, type CalendarDate } from '../../domain';
import { formatLocalizedDate } from '../../i18n/formatting';
import { useServices } from '../../services';
import type { FieldFrameProps } from './FieldFrame';
import { PressableInput } from './SelectInput';

export interface DateInputProps extends FieldFrameProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minimum?: CalendarDate;
  maximum?: CalendarDate;
  placeholder?: string;
}

export function DateInput({ value, onChange, minimum, maximum, ...inputProps }: DateInputProps) {
  const { DatePicker } = useServices();
  const [initialDate, setInitialDate] = useState<CalendarDate | null>(null);
  return (
    <>
      <PressableInput
        {...inputProps}
        icon="calendar-outline"
        text={value ? formatLocalizedDate(value) : ''}
        onPress={() => setInitialDate(value ?? getIndiaDate(Date.now()))}
      />
      {initialDate && (
        <DatePicker
          title={inputProps.label}
          value={initialDate}
          minimum={minimum}
          maximum={maximum}
          onPick={(date) => {
            setInitialDate(null);
            onChange(date);
          }}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
