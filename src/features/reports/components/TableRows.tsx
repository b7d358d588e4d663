import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Row, Text } from '../../../components';
import { joinDetails } from '../../../domain';
import { spacing, type ColorName, type TextVariant } from '../../../theme';
import { BLANK_CELL, formatCell, formatWrappingHeading } from '../formatting';
import type { ReportRow } from '../model';
import { COLUMN_GAP, type PositionedColumn, type TableLayout } from '../tableLayout';

interface LineProps {
  layout: TableLayout;
  title: ReactNode;
  renderCell: (column: PositionedColumn) => ReactNode;
}

/** The title and the visible columns, side by side or stacked. */
function Line({ layout, title, renderCell }: LineProps) {
  const cells = layout.visible.map((column) => (
    <View key={column.index} style={[{ width: column.width }, layout.isStacked && styles.stackedCell]}>
      {renderCell(column)}
    </View>
  ));
  if (layout.isStacked) {
    return (
      <View style={styles.stack}>
        {title}
        <View style={styles.stackedLine}>{cells}</View>
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <View style={styles.title}>{title}</View>
      {cells}
    </View>
  );
}

export function HeadingLine({ layout }: { layout: TableLayout }) {
  const renderHeading = (column: PositionedColumn) => (
    <Text variant="captionStrong" color="textSecondary" align={column.role === 'title' ? 'left' : 'right'}>
      {formatWrappingHeading(column)}
    </Text>
  );
  const title = layout.title && !layout.isStacked && renderHeading(layout.title);
  return <Line layout={layout} title={title} renderCell={renderHeading} />;
}

export function getRowTitle({ title }: TableLayout, row: ReportRow): string {
  return title ? formatCell(row.cells[title.index], title.kind) : '';
}

export function getRowCaption({ captions }: TableLayout, row: ReportRow): string {
  return joinDetails(...captions.map(({ index, kind }) => formatCell(row.cells[index], kind)));
}

export function RowLine({
  layout,
  row,
  isTotal,
}: {
  layout: TableLayout;
  row: ReportRow;
  isTotal?: boolean;
}) {
  const variant: TextVariant = isTotal ? 'labelStrong' : 'label';
  const caption = getRowCaption(layout, row);

  const title = (
    <View>
      <Text variant={isTotal || caption || layout.isStacked ? 'labelStrong' : 'label'} numberOfLines={3}>
        {getRowTitle(layout, row)}
      </Text>
      {(caption !== '' || row.flag) && (
        <Row gap="xs" wraps>
          {caption !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={3} style={styles.caption}>
              {caption}
            </Text>
          )}
          {row.flag && <Badge {...row.flag} />}
        </Row>
      )}
    </View>
  );

  function renderCell({ index, kind }: PositionedColumn) {
    const value = row.cells[index];
    const text = formatCell(value, kind);
    let color: ColorName = text === BLANK_CELL ? 'textSecondary' : 'text';
    if (kind === 'qty' && Number(value) < 0) color = 'danger';
    return (
      <Text
        variant={variant}
        color={color}
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.figure}
      >
        {text}
      </Text>
    );
  }

  return <Line layout={layout} title={title} renderCell={renderCell} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  stack: { gap: spacing.xs },
  // Cells have the same widths in every row, so the headings wrap where the figures do.
  stackedLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP },
  stackedCell: { flexGrow: 1, maxWidth: '100%' },
  title: { flex: 1 },
  caption: { flexShrink: 1 },
  figure: { fontVariant: ['tabular-nums'] },
});
