import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, EmptyState, Grid, Section, Text } from '../../../components';
import { listOftenSoldItems } from '../../../database';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { usePermission, useQuery } from '../../session';
import { useCartValue } from '../hooks/useCart';
import { useItemEntry } from '../hooks/useItemEntry';
import { createCartItemLine } from '../services/cart';
import { openSheet, type EditorProps } from '../services/editor';
import { formatUnitRate } from '../services/lineLabels';

function NoItems({ editor }: EditorProps) {
  const { t } = useTranslation();
  const canAddItem = usePermission('manage');
  const hasLines = useCartValue(editor, (cart) => cart.lines.length > 0);
  if (hasLines) return null;
  const action = {
    label: t('billing.search.addFirstItem'),
    icon: 'add' as const,
    onPress: () => openSheet(editor, { name: 'newItem', initial: {} }),
  };
  return (
    <EmptyState
      icon="cube-outline"
      message={t('billing.search.noItems')}
      action={canAddItem ? action : undefined}
    />
  );
}

interface ItemTilesProps extends EditorProps {
  columnCount: number;
  rowCount: number;
  /** Shows the same tiles in one row that scrolls sideways. */
  isSingleRow?: boolean;
}

export const ItemTiles = memo(function ItemTiles({
  editor,
  columnCount,
  rowCount,
  isSingleRow,
}: ItemTilesProps) {
  const { t } = useTranslation();
  const { addItem } = useItemEntry(editor);
  const rows = useQuery(listOftenSoldItems, columnCount * rowCount);
  if (rows.length === 0) return <NoItems editor={editor} />;

  const tiles = rows.map((row) => (
    <Card
      key={row.item.id}
      style={[styles.tile, isSingleRow && styles.rowTile]}
      onPress={() => addItem(row, 'tile')}
    >
      <Text variant="labelStrong" numberOfLines={isSingleRow ? 1 : 2}>
        {row.item.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatUnitRate(createCartItemLine(editor.kind, row.item, row.cost))}
      </Text>
    </Card>
  ));
  if (isSingleRow) {
    return (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {tiles}
      </ScrollView>
    );
  }
  return (
    <Section title={t(editor.kind === 'purchase' ? 'billing.yourItems' : 'billing.oftenSold')}>
      <Grid columnCount={columnCount}>{tiles}</Grid>
    </Section>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    justifyContent: 'space-between',
    paddingVertical: spacing.sm + 2,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.sm,
  },
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  rowTile: { flexGrow: 0, minWidth: 96, maxWidth: 180 },
});
