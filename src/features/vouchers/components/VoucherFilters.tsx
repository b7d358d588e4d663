import { useState } from 'react';

import { Chip, OptionSheet, Row, type Option } from '../../../components';
import { VOUCHER_TYPES, type DateRange, type VoucherType } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { DateRangeSheet, formatRange, type RangeSelection } from '../../dateRange';
import { usePermission } from '../../session';

const STATUSES = ['unpaid', 'partial', 'overdue', 'paid', 'cancelled'] as const;
const STAFF_TYPES: VoucherType[] = ['sale', 'receipt', 'creditNote'];
const LISTED_TYPES = VOUCHER_TYPES.filter((type) => type !== 'reversal');

/** A null field does not filter. */
export interface VoucherFilter {
  type: VoucherType | null;
  status: (typeof STATUSES)[number] | null;
  dates: RangeSelection | null;
}

export const NO_FILTER: VoucherFilter = { type: null, status: null, dates: null };

interface FilterChipProps<Value> {
  /** The chip's text while nothing is selected, and the sheet's title. */
  title: string;
  options: Option<Value | null>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterChip<Value>({ title, ...choice }: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choice.options.find((option) => option.value !== null && option.value === choice.value);
  return (
    <>
      <Chip
        label={selected?.label ?? title}
        icon="chevron-down"
        isSelected={Boolean(selected)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={title} {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface DateChipProps {
  value: RangeSelection | null;
  range: DateRange;
  onChange: (value: RangeSelection) => void;
}

function DateChip({ value, range, onChange }: DateChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = typeof value === 'string' ? t(`common.ranges.${value}`) : formatRange(range);
  return (
    <>
      <Chip
        label={value ? selectedLabel : t('common.date')}
        icon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          state={{ range, selection: value ?? range, setSelection: onChange }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface VoucherFiltersProps {
  filter: VoucherFilter;
  /** The dates of `filter`, or those that the date sheet starts with. */
  range: DateRange;
  onChange: (filter: VoucherFilter) => void;
}

export function VoucherFilters({ filter, range, onChange }: VoucherFiltersProps) {
  const { t } = useTranslation();
  const types = usePermission('viewBooks') ? LISTED_TYPES : STAFF_TYPES;
  return (
    <Row wraps>
      <FilterChip
        title={t('vouchers.list.type')}
        options={[
          { value: null, label: t('vouchers.list.allTypes') },
          ...types.map((value) => ({ value, label: t(`common.voucherTypes.${value}`) })),
        ]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <FilterChip
        title={t('vouchers.list.status')}
        options={[
          { value: null, label: t('vouchers.list.anyStatus') },
          ...STATUSES.map((value) => ({
            value,
            label: value === 'cancelled' ? t('common.cancelled') : t(`common.payStatuses.${value}`),
          })),
        ]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <DateChip value={filter.dates} range={range} onChange={(dates) => onChange({ ...filter, dates })} />
      {isFiltering(filter) && (
        <Chip label={t('common.clear')} icon="close" onPress={() => onChange(NO_FILTER)} />
      )}
    </Row>
  );
}

export function isFiltering(filter: VoucherFilter): boolean {
  return Object.values(filter).some((value) => value !== null);
}
