import { memo } from 'react';
import { View } from 'react-native';

import { AmountText, Icon, Text, Touchable } from '../../../components';
import { getItem } from '../../../database';
import { formatQty, ONE_UNIT_MILLI } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius, sizes, spacing } from '../../../theme';
import { formatItemQty } from '../../items/services/itemText';
import { useIsHistoryComplete, useQuery } from '../../session';
import { changeQty, type CartLine } from '../services/cart';
import { updateCart } from '../services/cartStore';
import { openSheet, type EditorProps } from '../services/editor';
import { formatLinePrice } from '../services/lineLabels';

// Longer figures leave no room for the name beside them. A costly item is stacked from its first
// unit, so that the stepper does not move under the user's finger.
const MAX_INLINE_RATE_PAISE = 999_999;
const MAX_INLINE_AMOUNT_PAISE = 9_999_999;
const MAX_INLINE_QTY_LENGTH = 6;

/** The step buttons extend outwards only, so that they take no touches from the quantity. */
const STEPPER_HIT_SLOPS = {
  decrease: { top: 6, bottom: 6, left: 16 },
  qty: { top: 6, bottom: 6 },
  increase: { top: 6, bottom: 6, right: 16 },
};

function StockWarning({ itemId, soldQtyMilli }: { itemId: string; soldQtyMilli: number }) {
  const { t } = useTranslation();
  const row = useQuery(getItem, itemId);
  const isStockKnown = useIsHistoryComplete();
  if (!row || !isStockKnown || soldQtyMilli <= row.qtyMilli) return null;
  const stock = formatItemQty(row.item, row.qtyMilli);
  return (
    <Text variant="captionStrong" color="warning">
      {row.qtyMilli > 0 ? t('billing.stock.onlyLeft', { stock }) : t('billing.stock.none')}
    </Text>
  );
}

function QtyStepper({ editor, line: { key, input } }: EditorProps & { line: CartLine }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = input.description;
  const removesLine = input.qtyMilli <= ONE_UNIT_MILLI;
  const stepQty = (deltaMilli: number) =>
    updateCart(editor.cartStore, (cart) => changeQty(cart, key, deltaMilli));
  return (
    <View style={styles.stepper}>
      <Touchable
        aria-label={t(removesLine ? 'billing.line.remove' : 'billing.line.decrease', { name })}
        hitSlop={STEPPER_HIT_SLOPS.decrease}
        onPress={() => stepQty(-ONE_UNIT_MILLI)}
        style={styles.step}
      >
        <Icon name={removesLine ? 'trash-outline' : 'remove'} size={18} />
      </Touchable>
      <Touchable
        aria-label={t('billing.line.qtyOf', { name })}
        aria-valuetext={formatQty(input.qtyMilli)}
        hitSlop={STEPPER_HIT_SLOPS.qty}
        onPress={() => openSheet(editor, { name: 'line', lineKey: key, input, focusedField: 'qty' })}
        style={styles.qty}
      >
        <Text variant="labelStrong">{formatQty(input.qtyMilli)}</Text>
      </Touchable>
      <Touchable
        aria-label={t('billing.line.increase', { name })}
        hitSlop={STEPPER_HIT_SLOPS.increase}
        onPress={() => stepQty(ONE_UNIT_MILLI)}
        style={styles.step}
      >
        <Icon name="add" size={18} />
      </Touchable>
    </View>
  );
}

interface CartLineRowProps extends EditorProps {
  line: CartLine;
  amountPaise: number;
  /** The quantity that the whole cart takes from this item's stock, or undefined when it takes none. */
  soldQtyMilli: number | undefined;
  isTaxed: boolean;
  isFirst: boolean;
  isNarrow: boolean;
}

/** Every prop is a primitive or a stable object, so a change to one line renders one row. */
export const CartLineRow = memo(function CartLineRow(props: CartLineRowProps) {
  const { editor, line, amountPaise, soldQtyMilli, isTaxed, isFirst, isNarrow } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { key, input } = line;
  const isStacked =
    isNarrow ||
    input.ratePaise > MAX_INLINE_RATE_PAISE ||
    amountPaise > MAX_INLINE_AMOUNT_PAISE ||
    formatQty(input.qtyMilli).length > MAX_INLINE_QTY_LENGTH;

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isStacked && styles.stackedRow]}>
      <Touchable
        aria-label={t('billing.line.edit', { name: input.description })}
        onPress={() => openSheet(editor, { name: 'line', lineKey: key, input })}
        style={[styles.description, !isStacked && styles.inlineDescription]}
      >
        <Text variant="labelStrong" numberOfLines={2}>
          {input.description}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatLinePrice(t, input, isTaxed)}
        </Text>
        {input.note !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {input.note}
          </Text>
        )}
        {input.itemId !== null && soldQtyMilli !== undefined && (
          <StockWarning itemId={input.itemId} soldQtyMilli={soldQtyMilli} />
        )}
      </Touchable>
      <View style={styles.figures}>
        {!input.isCharge && <QtyStepper editor={editor} line={line} />}
        <AmountText
          paise={amountPaise}
          format="rupeesWithPaise"
          variant="labelStrong"
          align="right"
          style={styles.amount}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  stackedRow: {
    rowGap: spacing.xs,
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingBottom: spacing.sm + 2,
  },
  description: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  inlineDescription: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { minWidth: 74, flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  step: { width: 32, minHeight: 38, alignItems: 'center', justifyContent: 'center' },
  qty: { minWidth: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
