import { useState } from 'react';

import type { DateRange } from '../../domain';
import { useBooks, useBusiness } from '../session';
import { getPresetRange, type RangePreset } from './presets';

export type RangeSelection = RangePreset | DateRange;

export interface DateRangeState {
  range: DateRange;
  selection: RangeSelection;
  setSelection(selection: RangeSelection): void;
}

export function useDateRange(initialSelection: RangeSelection): DateRangeState {
  const books = useBooks();
  const { fyStartMonth } = useBusiness();
  const [selection, setSelection] = useState(initialSelection);
  const range =
    typeof selection === 'string' ? getPresetRange(selection, books.getToday(), fyStartMonth) : selection;
  return { range, selection, setSelection };
}
