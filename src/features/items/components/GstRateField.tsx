import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Chip, FieldFrame, GST_RATE_OPTIONS, OptionSheet, Row } from '../../../components';
import { formatPercent, GST_RATES_BPS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import type { ItemValues } from '../services/itemForm';

const COMMON_RATES_BPS = GST_RATES_BPS.slice(0, 4);

export function GstRateField({ control }: { control: Control<ItemValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'gstRateBps' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <FieldFrame label={t('items.fields.gstRate')} error={fieldState.error?.message}>
      <Row wraps>
        {uniq([...COMMON_RATES_BPS, field.value ?? 0]).map((rateBps) => (
          <Chip
            key={rateBps}
            role="radio"
            label={formatPercent(rateBps)}
            isSelected={rateBps === field.value}
            onPress={() => field.onChange(rateBps)}
          />
        ))}
        <Chip label={t('items.fields.otherRate')} onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && (
        <OptionSheet<number | null>
          title={t('items.fields.gstRate')}
          options={GST_RATE_OPTIONS}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
