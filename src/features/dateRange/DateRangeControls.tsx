import { useState } from 'react';

import { Button, ChipGroup, IconButton } from '../../components';
import { useTranslation } from '../../i18n';
import { useWindowClass } from '../../theme';
import { DateRangeSheet } from './DateRangeSheet';
import type { RangePreset } from './presets';
import type { DateRangeState } from './useDateRange';

const COMMON_PRESETS: readonly RangePreset[] = ['today', 'thisMonth', 'thisYear'];

/** A row of presets that ends with "Custom". */
export function DateRangeChips({
  state,
  presets = COMMON_PRESETS,
}: {
  state: DateRangeState;
  presets?: readonly RangePreset[];
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipGroup<RangePreset | 'custom'>
        scrolls
        options={[...presets, 'custom' as const].map((value) => ({
          value,
          label: t(`common.ranges.${value}`),
        }))}
        value={presets.find((preset) => preset === state.selection) ?? 'custom'}
        onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : state.setSelection(value))}
      />
      {isSheetOpen && <DateRangeSheet state={state} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** One button that names the selection and opens the sheet. A narrow window shows only its icon. */
export function DateRangeButton({ state }: { state: DateRangeState }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const preset = typeof state.selection === 'string' ? state.selection : 'custom';
  const button = {
    icon: 'calendar-outline',
    label: t(`common.ranges.${preset}`),
    onPress: () => setIsSheetOpen(true),
  } as const;
  return (
    <>
      {isNarrow ? (
        <IconButton color="primaryText" {...button} />
      ) : (
        <Button isCompact variant="text" {...button} />
      )}
      {isSheetOpen && <DateRangeSheet state={state} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
