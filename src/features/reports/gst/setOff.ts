export const TAX_HEADS = ['igst', 'cgst', 'sgst'] as const;
export type TaxHead = (typeof TAX_HEADS)[number];
export type HeadAmounts = Record<TaxHead, number>;

export interface SetOff {
  /** The tax of each head that each head's credit pays: `paidByCredit[creditHead][taxHead]`. */
  paidByCredit: Record<TaxHead, HeadAmounts>;
  cashPaise: HeadAmounts;
  unusedCreditPaise: HeadAmounts;
}

function mapHeads<Value>(getValue: (head: TaxHead) => Value): Record<TaxHead, Value> {
  return { igst: getValue('igst'), cgst: getValue('cgst'), sgst: getValue('sgst') };
}

/**
 * Pays `taxPaise` from `creditPaise` in the order of Rule 88A. Returns can make either negative:
 * a negative credit is tax to pay, and a negative tax is no payment and no credit.
 */
export function calculateSetOff(taxPaise: HeadAmounts, creditPaise: HeadAmounts): SetOff {
  const due = mapHeads((head) => Math.max(taxPaise[head] - Math.min(creditPaise[head], 0), 0));
  const credit = mapHeads((head) => Math.max(creditPaise[head], 0));
  const paidByCredit = mapHeads(() => mapHeads(() => 0));

  function applyCredit(creditHead: TaxHead, taxHead: TaxHead, limitPaise = Infinity) {
    const paise = Math.max(Math.min(credit[creditHead], due[taxHead], limitPaise), 0);
    credit[creditHead] -= paise;
    due[taxHead] -= paise;
    paidByCredit[creditHead][taxHead] += paise;
  }

  applyCredit('igst', 'igst');
  // CGST and SGST cannot pay each other, so IGST credit first covers what their own credit cannot.
  applyCredit('igst', 'cgst', due.cgst - credit.cgst);
  applyCredit('igst', 'sgst', due.sgst - credit.sgst);
  applyCredit('igst', 'cgst');
  applyCredit('igst', 'sgst');
  applyCredit('cgst', 'cgst');
  applyCredit('cgst', 'igst');
  applyCredit('sgst', 'sgst');
  applyCredit('sgst', 'igst');
  return { paidByCredit, cashPaise: due, unusedCreditPaise: credit };
}
