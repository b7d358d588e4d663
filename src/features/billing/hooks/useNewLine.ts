import { createLine, type LineInput } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useBusiness } from '../../session';
import { getChargeTaxFields, isCartFull } from '../services/cart';
import { openSheet, type Editor } from '../services/editor';

/** Opens the form for a line that names no item: an amount, an expense or a charge. */
export function useNewLine(editor: Editor) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { pricesIncludeGst } = useBusiness();

  function startLine(fields: Partial<LineInput> = {}): void {
    const { cart } = editor.cartStore.getState();
    if (isCartFull(cart)) return feedback.showToast(t('voucherErrors.tooManyLines'));
    const input = createLine({
      description: t(fields.isCharge ? 'billing.line.defaultCharge' : 'billing.line.defaultDescription'),
      isTaxInclusive: editor.kind !== 'purchase' && pricesIncludeGst,
      ...(fields.isCharge ? getChargeTaxFields(cart) : {}),
      ...fields,
    });
    openSheet(editor, { name: 'line', lineKey: null, input, focusedField: 'rate' });
  }

  return { startLine };
}
