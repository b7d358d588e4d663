import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../i18n';
import { createStylesHook, radius, spacing, useWindowClass } from '../theme';
import { RowGroup } from './Card';
import { MemoizedRow } from './MemoizedRow';
import { useBottomClearance } from './Screen';

interface PagedListProps<Row> {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row, index: number) => ReactElement;
  onEndReached?: () => void;
  /**
   * 'grouped' joins the rows into one card. 'cards' spaces rows that are cards, in two columns in a wide
   * window. 'adaptive' groups the rows, but in a wide window makes a card of each.
   */
  appearance?: 'grouped' | 'cards' | 'adaptive';
  header?: ReactElement | null;
  empty: ReactElement;
}

/** A virtualised list that fills the body of a `Screen`. */
export function PagedList<Row>({
  rows,
  getKey,
  renderRow,
  onEndReached,
  appearance = 'grouped',
  header,
  empty,
}: PagedListProps<Row>) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const { isWide } = useWindowClass();
  const clearance = useBottomClearance();
  const columnCount = appearance !== 'grouped' && isWide ? 2 : 1;
  const framesRows = appearance === 'adaptive' && isWide;
  const RowFrame = framesRows ? RowGroup : Fragment;

  const getCellStyle = (index: number) =>
    appearance === 'cards' || framesRows
      ? styles.cardCell
      : [styles.groupedCell, index === 0 && styles.firstCell, index === rows.length - 1 && styles.lastCell];

  return (
    <FlashList
      // A new language changes no row's props, so the memoized rows must mount again.
      key={`${columnCount}/${i18n.language}`}
      data={rows}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={getCellStyle(index)}>
          <RowFrame>
            <MemoizedRow element={renderRow(item, index)} />
          </RowFrame>
        </View>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Otherwise a row inserted at the top, such as a new bill, is scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: spacing.md, paddingBottom: clearance.atRest }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  cardCell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  groupedCell: {
    marginHorizontal: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
