import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AmountText, Column, FieldError, Row, Text } from '../../../components';
import { formatRupees, formatRupeesWithPaise, sumTaxes, type Bill } from '../../../domain';
import { useTranslation, type TFunction } from '../../../i18n';
import { useAdvance } from '../hooks/useAdvance';
import { usePricedCart } from '../hooks/useCart';
import { useRepeatedBillWarning } from '../hooks/useRepeatedBillWarning';
import type { EditorProps } from '../services/editor';
import { listSaleWarnings } from '../services/warnings';
import { WarningLine } from './WarningLine';

function formatBreakdown(t: TFunction, { totals, isInterState, lines }: Bill): string[] {
  const taxPaise = sumTaxes(totals);
  const taxSummary = t(isInterState ? 'billing.totals.withIgst' : 'billing.totals.withGst', {
    taxable: formatRupeesWithPaise(totals.taxablePaise),
    tax: formatRupeesWithPaise(taxPaise),
  });
  const summary =
    lines.length > 0 ? t('billing.lineCount', { count: lines.length }) : t('billing.totals.empty');
  const roundOff = t('billing.totals.roundOff', { amount: formatRupeesWithPaise(totals.roundOffPaise) });
  return [taxPaise > 0 ? taxSummary : summary, ...(totals.roundOffPaise === 0 ? [] : [roundOff])];
}

/** The warnings, the last error and the total, above the footer's buttons. */
export function CartTotals({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { cart, bill, error } = usePricedCart(editor);
  const saveError = useStore(editor.viewStore, (state) => (state.sheet ? null : state.saveError));
  const repeatedBillWarning = useRepeatedBillWarning(cart.party?.id, cart.supplierBillNumber);
  const { totalPaise } = bill.totals;
  const canUseAdvance = editor.kind !== 'estimate' && !cart.source?.payments.length;
  const advancePaise = useAdvance(editor.kind, canUseAdvance ? cart.party : null, totalPaise);
  const warnings = editor.kind === 'sale' ? listSaleWarnings(bill) : [];
  // An empty cart is an error only once the user tries to save it.
  const cartError = error && error !== 'noLines' ? t(`voucherErrors.${error}`) : undefined;

  useEffect(() => editor.viewStore.setState({ saveError: null }), [editor, cart]);

  return (
    <>
      {warnings.length > 0 && (
        <WarningLine message={warnings.map((warning) => t(`billing.warnings.${warning}`)).join('\n')} />
      )}
      {repeatedBillWarning && <WarningLine message={repeatedBillWarning} />}
      <FieldError error={saveError ?? cartError} />
      <Row gap="md">
        <Column fills>
          {formatBreakdown(t, bill).map((text, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {text}
            </Text>
          ))}
          {advancePaise > 0 && (
            <Text variant="captionStrong" color="success">
              {t('billing.totals.advance', {
                amount: formatRupees(advancePaise),
                due: formatRupees(totalPaise - advancePaise),
              })}
            </Text>
          )}
        </Column>
        <AmountText paise={totalPaise} variant="title" style={styles.total} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ total: { maxWidth: '65%' } });
