import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Column, Notice, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { spacing, useWindowClass } from '../../../theme';
import { useBusiness } from '../../session';
import { useCartValue, usePricedCart } from '../hooks/useCart';
import { sumStockQtys, type CartLine } from '../services/cart';
import type { EditorProps } from '../services/editor';
import { isTaxedCart } from '../services/pricing';
import { CartActions } from './CartActions';
import { CartLineRow } from './CartLineRow';
import { GstSwitch } from './GstSwitch';
import { ItemTiles } from './ItemTiles';
import { PartyCard } from './PartyCard';

const getLineKey = (line: CartLine) => String(line.key);

/** In a narrow window it is as short as possible, so that the first line shows above the footer's warnings. */
const CartHeader = memo(function CartHeader({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { isWide, isNarrow } = useWindowClass();
  const lineCount = useCartValue(editor, (cart) => cart.lines.length);
  const sourceNumber = useCartValue(editor, (cart) => cart.source?.number);
  const isScanning = useStore(editor.viewStore, (state) => state.isScanning);
  return (
    <Column gap="md" style={lineCount > 0 && !isNarrow ? styles.headerAboveLines : styles.header}>
      {sourceNumber !== undefined && <Notice message={t('billing.correcting', { number: sourceNumber })} />}
      <PartyCard editor={editor} />
      {!isWide && !isScanning && (
        <ItemTiles editor={editor} columnCount={3} rowCount={2} isSingleRow={isNarrow} />
      )}
      {lineCount > 0 && !isNarrow && (
        <Text variant="labelStrong" color="textSecondary" role="heading">
          {t('billing.lineCount', { count: lineCount })}
        </Text>
      )}
    </Column>
  );
});

export function CartList({ editor }: EditorProps) {
  const { isNarrow } = useWindowClass();
  const { cart, bill } = usePricedCart(editor);
  const isTaxed = isTaxedCart(cart, useBusiness());
  const soldQtys = sumStockQtys(editor.kind === 'sale' ? bill.lines : []);
  const revealedLine = useStore(editor.viewStore, (state) => state.revealedLine);
  const listRef = useRef<FlashListRef<CartLine>>(null);

  useEffect(() => {
    const index = editor.cartStore.getState().cart.lines.findIndex((line) => line.key === revealedLine?.key);
    if (index > 0) void listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: true });
  }, [editor, revealedLine]);

  return (
    <FlashList
      ref={listRef}
      data={cart.lines}
      keyExtractor={getLineKey}
      renderItem={({ item: line, index }) => (
        <CartLineRow
          editor={editor}
          line={line}
          amountPaise={bill.lines[index]?.amountPaise ?? 0}
          soldQtyMilli={soldQtys.get(line.input.itemId ?? '')}
          isTaxed={isTaxed}
          isFirst={index === 0}
          isNarrow={isNarrow}
        />
      )}
      ListHeaderComponent={<CartHeader editor={editor} />}
      ListFooterComponent={
        <Column gap="md">
          <CartActions editor={editor} />
          {isNarrow && <GstSwitch editor={editor} />}
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { paddingBottom: spacing.md },
  headerAboveLines: { paddingBottom: spacing.sm },
});
