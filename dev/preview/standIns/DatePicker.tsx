import { useState } from 'react';

import { Button, Sheet } from '../../../src/components';
import { useTranslation } from '../../../src/i18n';
import type { DatePickerProps } from '../../../src/services/datePicker';

export function DatePicker({ title, value, minimum, maximum, onPick, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  const isInRange = date !== '' && date >= (minimum ?? date) && date <= (maximum ?? date);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="date"
        value={date}
        min={minimum}
        max={maximum}
        onChange={(event) => setDate(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
      <Button label={t('common.done')} isDisabled={!isInRange} onPress={() => onPick(date)} />
    </Sheet>
  );
}
