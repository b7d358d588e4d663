import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipGroup, MAX_FONT_SCALE, Text, Touchable } from '../../../components';
import { createStylesHook, radius, sizes, spacing } from '../../../theme';
import { usePageLimit } from '../../session';
import type { Report, ReportRow } from '../model';
import { openTarget } from '../navigation';
import type { TableLayout } from '../tableLayout';
import { createListEntries, type ListEntry } from './listEntries';
import { Conclusion, ReportFigures, ReportNotices } from './ReportSummary';
import { RowSheet } from './RowSheet';
import { HeadingLine, RowLine } from './TableRows';

/** From the window's edge to a cell: the page margin, the card's border and its padding. */
const CELL_INSET = spacing.lg + 1 + spacing.md;

interface ReportListProps {
  report: Report;
  /** A button for the footer. */
  action?: ReactNode;
}

/** The report's figures and tables, with the total and the conclusion fixed below them. */
export function ReportList({ report, action }: ReportListProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const [tabId, setTabId] = useState<string>();
  const [openedRow, setOpenedRow] = useState<{ layout: TableLayout; row: ReportRow } | null>(null);

  const filledTables = useMemo(() => report.tables.filter((table) => table.rowCount > 0), [report]);
  const showsOneTable = report.hasTabs || report.tables.length === 1;
  const singleTable = showsOneTable
    ? (filledTables.find(({ id }) => id === tabId) ?? filledTables[0])
    : undefined;
  const { limit, loadMore } = usePageLimit(singleTable?.id);
  const visibleTables = useMemo(
    () => (singleTable ? [singleTable] : filledTables),
    [singleTable, filledTables],
  );
  const hasMoreRows = visibleTables.some((table) => table.rowCount > limit);

  const availableWidth = width - insets.left - insets.right - 2 * CELL_INSET;
  const entries = useMemo(
    () =>
      visibleTables.flatMap((table) =>
        createListEntries(table, {
          limit,
          showsTitleAndTotal: !singleTable,
          availableWidth,
          fontScale: Math.min(fontScale, MAX_FONT_SCALE),
        }),
      ),
    [singleTable, visibleTables, limit, availableWidth, fontScale],
  );

  function renderLine(layout: TableLayout, row: ReportRow, isTotal: boolean) {
    const { target } = row;
    const line = <RowLine layout={layout} row={row} isTotal={isTotal} />;
    // A voucher's own screen shows everything that the hidden columns hold.
    const opensTarget = target && (target.kind === 'voucher' || !layout.hasHiddenColumns);
    if (!opensTarget && !layout.hasHiddenColumns) return <View style={styles.line}>{line}</View>;
    const openRow = () => (opensTarget ? openTarget(target, report.range) : setOpenedRow({ layout, row }));
    return (
      <Touchable onPress={openRow} style={styles.line}>
        {line}
      </Touchable>
    );
  }

  function renderEntry(entry: ListEntry) {
    switch (entry.type) {
      case 'title':
        return (
          <Text variant="bodyStrong" role="heading" style={styles.tableText}>
            {entry.text}
          </Text>
        );
      case 'description':
        return (
          <Text variant="caption" color="textSecondary" style={styles.tableText}>
            {entry.text}
          </Text>
        );
      case 'heading':
        return (
          <View style={[styles.cell, styles.heading]}>
            <HeadingLine layout={entry.layout} />
          </View>
        );
      default:
        return (
          <View style={[styles.cell, entry.isLast && styles.lastCell]}>
            {renderLine(entry.layout, entry.row, entry.type === 'total')}
          </View>
        );
    }
  }

  const hasHeader = Boolean(report.notices?.length || report.figures?.length || report.hasTabs);
  const header = (
    <View style={styles.header}>
      <ReportNotices notices={report.notices} range={report.range} />
      <ReportFigures figures={report.figures ?? []} />
      {report.hasTabs && (
        <ChipGroup
          scrolls
          options={filledTables.map(({ id, title }) => ({ value: id, label: title }))}
          value={singleTable?.id}
          onChange={setTabId}
        />
      )}
    </View>
  );
  const totalLine =
    singleTable?.total && entries[0] && renderLine(entries[0].layout, singleTable.total, true);
  const hasFooter = Boolean(totalLine || report.conclusion || action);

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={({ item }) => renderEntry(item)}
        onEndReached={hasMoreRows ? loadMore : undefined}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={hasHeader ? header : null}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: hasFooter ? 0 : insets.bottom,
        }}
      />
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          {totalLine}
          {(report.conclusion || action) && (
            <View style={[styles.closing, !totalLine && styles.closingWithoutTotal]}>
              {report.conclusion && <Conclusion {...report.conclusion} />}
              {action}
            </View>
          )}
        </View>
      )}
      {openedRow && <RowSheet {...openedRow} range={report.range} onClose={() => setOpenedRow(null)} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  tableText: { paddingBottom: spacing.sm },
  cell: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  heading: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    backgroundColor: colors.surfaceMuted,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  line: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.lg + 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  closing: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  closingWithoutTotal: { paddingTop: spacing.md, paddingHorizontal: 0 },
}));
