import { useState } from 'react';

import { Button, ChipGroup, DateInput, Row, Sheet } from '../../components';
import { useTranslation } from '../../i18n';
import { RANGE_PRESETS } from './presets';
import type { DateRangeState, RangeSelection } from './useDateRange';

/** Every preset, and two date inputs for any other range. */
export function DateRangeSheet({ state, onClose }: { state: DateRangeState; onClose: () => void }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(state.range);

  function applySelection(selection: RangeSelection) {
    onClose();
    state.setSelection(selection);
  }

  return (
    <Sheet title={t('common.ranges.title')} onClose={onClose}>
      <ChipGroup<RangeSelection>
        options={RANGE_PRESETS.map((value) => ({ value, label: t(`common.ranges.${value}`) }))}
        value={state.selection}
        onChange={applySelection}
      />
      <Row gap="md" align="flex-start">
        <DateInput
          fills
          label={t('common.ranges.from')}
          value={range.from}
          onChange={(from) => setRange({ from, to: from > range.to ? from : range.to })}
        />
        <DateInput
          fills
          label={t('common.ranges.to')}
          value={range.to}
          onChange={(to) => setRange({ from: to < range.from ? to : range.from, to })}
        />
      </Row>
      <Button label={t('common.done')} onPress={() => applySelection(range)} />
    </Sheet>
  );
}
