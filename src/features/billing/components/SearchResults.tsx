import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ListRow, RowGroup, Text } from '../../../components';
import { searchItems, type ItemRow } from '../../../database';
import { amountRule, formatRupees, joinDetails, parsePaise } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, spacing } from '../../../theme';
import { formatItemQty } from '../../items/services/itemText';
import { useIsHistoryComplete, usePermission, useQuery } from '../../session';
import { useItemEntry } from '../hooks/useItemEntry';
import { useNewLine } from '../hooks/useNewLine';
import { createCartItemLine } from '../services/cart';
import { openSheet, type EditorProps } from '../services/editor';
import { isCodeLike, MAX_SEARCH_RESULTS, parseSearch } from '../services/itemEntry';
import { formatUnitRate } from '../services/lineLabels';
import { ActionRow } from './ActionRow';

function ResultRow({ editor, row, qtyMilli }: EditorProps & { row: ItemRow; qtyMilli: number }) {
  const { t } = useTranslation();
  const { addItem } = useItemEntry(editor);
  const isStockKnown = useIsHistoryComplete();
  const { item } = row;
  const stock = t('billing.stock.onHand', { stock: formatItemQty(item, row.qtyMilli) });
  const details = joinDetails(item.tracksStock && isStockKnown && stock, item.sku);
  return (
    <ListRow
      title={item.name}
      subtitle={details}
      trailing={
        <Text variant="labelStrong">{formatUnitRate(createCartItemLine(editor.kind, item, row.cost))}</Text>
      }
      onPress={() => addItem(row, 'result', qtyMilli)}
    />
  );
}

function ResultList({ editor, search }: EditorProps & { search: string }) {
  const { t } = useTranslation();
  const canAddItem = usePermission('manage');
  const { startLine } = useNewLine(editor);
  const { qtyMilli, term } = parseSearch(search);
  const rows = useQuery(searchItems, term, MAX_SEARCH_RESULTS);
  const isBarcode = isCodeLike(term) && /^\d+$/.test(term);
  const amountPaise = !isBarcode && amountRule.isValidSync(term) ? parsePaise(term) : 0;

  return (
    <>
      {rows.length === 0 ? (
        <Text color="textSecondary">{t('common.noResults', { search: term })}</Text>
      ) : (
        <RowGroup>
          {rows.map((row) => (
            <ResultRow key={row.item.id} editor={editor} row={row} qtyMilli={qtyMilli} />
          ))}
        </RowGroup>
      )}
      {term !== '' && (
        <RowGroup>
          {canAddItem && (
            <ActionRow
              icon="add-circle-outline"
              label={t('billing.search.addAsItem', { search: term })}
              onPress={() =>
                openSheet(editor, {
                  name: 'newItem',
                  initial: isBarcode ? { barcode: term } : { name: term },
                })
              }
            />
          )}
          {amountPaise > 0 ? (
            <ActionRow
              icon="calculator-outline"
              label={t('billing.search.addAmount', { amount: formatRupees(amountPaise) })}
              onPress={() => startLine({ qtyMilli, ratePaise: amountPaise })}
            />
          ) : (
            <ActionRow
              icon="create-outline"
              label={t('billing.search.addOnce', { search: term })}
              onPress={() => startLine({ qtyMilli, description: term })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

/** Covers its parent while the search has text. The cart stays mounted underneath. */
export function SearchResults({ editor }: EditorProps) {
  const styles = useStyles();
  const currentSearch = useStore(editor.viewStore, (state) => state.search.trim());
  // The results may lag, so that the field keeps up with a scanner's keystrokes.
  const search = useDeferredValue(currentSearch);
  if (currentSearch === '' || search === '') return null;
  return (
    <View style={styles.overlay}>
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ResultList editor={editor} search={search} />
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.background },
  content: { padding: spacing.lg, gap: spacing.md },
}));
