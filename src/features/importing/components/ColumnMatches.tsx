import partition from 'lodash/partition';
import { useState } from 'react';

import {
  Disclosure,
  FieldError,
  IconTile,
  ListRow,
  OptionSheet,
  RowGroup,
  Section,
  Text,
} from '../../../components';
import { joinDetails } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { assignColumn } from '../services/columns';
import { FIELDS, type ColumnMapping, type Field } from '../services/fields';
import { describeColumn, shortenText } from '../services/messages';
import { findSampleText } from '../services/settings';
import type { Table } from '../services/table/readTable';
import { formatColumnLetters } from '../services/table/sheetRows';

interface ColumnMatchesProps {
  table: Table;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** "Column C, Price · 120" */
function describeColumnWithSample(table: Table, columnIndex: number): string {
  return joinDetails(describeColumn(table, columnIndex), shortenText(findSampleText(table, columnIndex)));
}

export function ColumnMatches({ table, mapping, onChange }: ColumnMatchesProps) {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<Field | null>(null);
  const [mainFields, otherFields] = partition<Field>(
    FIELDS[table.kind],
    (field) => field === 'name' || field in mapping,
  );
  const columnIndexes = [...table.headings.keys()].filter(
    (index) => table.headings[index] || findSampleText(table, index),
  );
  const unusedHeadings = columnIndexes
    .filter((index) => !Object.values(mapping).includes(index))
    .map((index) => shortenText(table.headings[index] || formatColumnLetters(index)));

  function renderField(field: Field) {
    const columnIndex = mapping[field];
    const isMatched = columnIndex !== undefined;
    return (
      <ListRow
        key={field}
        title={t(`importing.fields.${field}`)}
        subtitle={isMatched ? describeColumnWithSample(table, columnIndex) : t('importing.columns.none')}
        leading={
          <IconTile
            name={isMatched ? 'checkmark' : 'add'}
            tone={isMatched ? 'success' : 'neutral'}
            size={32}
          />
        }
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <>
      <Section title={t('importing.columns.matched')}>
        <RowGroup>{mainFields.map(renderField)}</RowGroup>
        {mapping.name === undefined && <FieldError error="importing.columns.nameNeeded" />}
        {unusedHeadings.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('importing.columns.unused', { headings: unusedHeadings.join(', ') })}
          </Text>
        )}
      </Section>
      {otherFields.length > 0 && (
        <Disclosure
          label={t('importing.columns.unmatched', { total: otherFields.length })}
          isForcedOpen={mainFields.length === 1}
        >
          <RowGroup>{otherFields.map(renderField)}</RowGroup>
        </Disclosure>
      )}
      {openField && (
        <OptionSheet<number | null>
          title={t(`importing.fields.${openField}`)}
          options={[
            { value: null, label: t('importing.columns.none') },
            ...columnIndexes.map((value) => ({ value, label: describeColumnWithSample(table, value) })),
          ]}
          value={mapping[openField] ?? null}
          onChange={(columnIndex) => onChange(assignColumn(mapping, openField, columnIndex))}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
