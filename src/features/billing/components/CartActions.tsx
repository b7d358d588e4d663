import { memo } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../components';
import { formatRupeesWithPaise } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius } from '../../../theme';
import { useCartValue } from '../hooks/useCart';
import { useNewLine } from '../hooks/useNewLine';
import { openSheet, type EditorProps } from '../services/editor';
import { calculateBillDiscount } from '../services/pricing';
import { ActionRow } from './ActionRow';

/** The last rows of the cart's card. */
export const CartActions = memo(function CartActions({ editor }: EditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { startLine } = useNewLine(editor);
  const hasLines = useCartValue(editor, (cart) => cart.lines.length > 0);
  const discountPaise = useCartValue(editor, calculateBillDiscount);
  const note = useCartValue(editor, (cart) => cart.note);

  return (
    <View style={[styles.card, !hasLines && styles.standalone]}>
      {hasLines && (
        <>
          <ActionRow
            icon="pricetag-outline"
            label={t(discountPaise > 0 ? 'vouchers.detail.billDiscount' : 'billing.discount.add')}
            value={discountPaise > 0 ? formatRupeesWithPaise(discountPaise) : undefined}
            onPress={() => openSheet(editor, { name: 'discount' })}
          />
          <Divider />
        </>
      )}
      <ActionRow
        icon="calculator-outline"
        label={t(editor.kind === 'purchase' ? 'billing.line.addExpense' : 'billing.line.addAmount')}
        onPress={() => startLine()}
      />
      <Divider />
      <ActionRow
        icon="document-text-outline"
        label={note || t(`billing.details.open.${editor.kind}`)}
        onPress={() => openSheet(editor, { name: 'details' })}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  standalone: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
}));
