import { mixed, object, string, type InferType } from 'yup';

import {
  amountRule,
  negate,
  noteRule,
  parseDecimal,
  parseQtyMilli,
  positiveQtyRule,
  qtyRule,
  REQUIRED_MESSAGE,
  SCALE,
} from '../../../domain';

export const ADJUSTMENT_MODES = ['in', 'out', 'count'] as const;
export type AdjustmentMode = (typeof ADJUSTMENT_MODES)[number];

export const adjustmentSchema = object({
  itemId: string().required('items.errors.item'),
  mode: mixed<AdjustmentMode>().required(),
  qty: qtyRule.required(REQUIRED_MESSAGE).when('mode', { is: 'count', otherwise: () => positiveQtyRule }),
  rate: amountRule,
  reason: noteRule.required(REQUIRED_MESSAGE),
});

export type AdjustmentValues = InferType<typeof adjustmentSchema>;

export function isQtyText(text: string): boolean {
  return (parseDecimal(text, SCALE.milli) ?? -1) >= 0;
}

/** Returns the signed change in stock. A count posts its difference from `currentQtyMilli`. */
export function calculateQtyChange(
  { mode, qty }: Pick<AdjustmentValues, 'mode' | 'qty'>,
  currentQtyMilli: number,
): number {
  const qtyMilli = parseQtyMilli(qty);
  if (mode === 'count') return qtyMilli - currentQtyMilli;
  return mode === 'in' ? qtyMilli : negate(qtyMilli);
}
