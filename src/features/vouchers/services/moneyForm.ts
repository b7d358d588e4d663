import sumBy from 'lodash/sumBy';
import { array, mixed, number, object, string, type ObjectSchema } from 'yup';

import {
  amountRule,
  createMoneyVoucher,
  formatDecimal,
  noteRule,
  parsePaise,
  positiveAmountRule,
  SCALE,
  type Account,
  type CalendarDate,
  type Party,
  type PartyType,
  type VoucherContext,
  type VoucherDraft,
} from '../../../domain';
import { allocateToBills, type ChosenBill } from './allocations';
import {
  createPaymentValues,
  parseTypedPaise,
  paymentRules,
  toPayment,
  type PaymentValues,
} from './paymentFields';

export type MoneyType = 'receipt' | 'payment';

export interface MoneyValues extends PaymentValues {
  counterparty: 'party' | 'account';
  party: Party | null;
  account: Account | null;
  amount: string;
  deductionKind: 'discount' | 'tds';
  deductionAmount: string;
  chosenBills: ChosenBill[];
  date: CalendarDate;
  note: string;
}

/** The type of party that a receipt or payment normally has. With the other type it is a refund. */
export const USUAL_PARTY_TYPES: Record<MoneyType, PartyType> = { receipt: 'customer', payment: 'supplier' };

/** The part of a party's signed balance that a voucher of `type` can settle. */
export function getDuePaise(type: MoneyType, balancePaise: number): number {
  return Math.max(0, type === 'receipt' ? balancePaise : -balancePaise);
}

/** The amount posted to the party: the payment plus the deduction. */
export function getTypedTotal(values: Pick<MoneyValues, 'amount' | 'deductionAmount'>): number {
  return parseTypedPaise(values.amount) + parseTypedPaise(values.deductionAmount);
}

export function createMoneyValues(
  today: CalendarDate,
  party: Party | null,
  bill: ChosenBill | null,
): MoneyValues {
  return {
    ...createPaymentValues(today),
    counterparty: 'party',
    party,
    account: null,
    amount: bill ? formatDecimal(bill.duePaise, SCALE.paise) : '',
    deductionKind: 'discount',
    deductionAmount: '',
    chosenBills: bill ? [bill] : [],
    date: today,
    note: '',
  };
}

const chosenBillSchema = object({
  voucherId: string().defined(),
  duePaise: number().defined(),
  amount: amountRule.test(
    'withinBill',
    'vouchers.errors.allocationAboveBill',
    (text, { parent }) => parseTypedPaise(text) <= parent.duePaise,
  ),
});

export function createMoneySchema(getPartyDuePaise: (party: Party) => number): ObjectSchema<MoneyValues> {
  // Tax can be deducted from an advance, but a discount cannot create one.
  function isDiscountWithinDue(values: MoneyValues): boolean {
    const hasDiscount = values.deductionKind === 'discount' && parseTypedPaise(values.deductionAmount) > 0;
    return !hasDiscount || values.party === null || getTypedTotal(values) <= getPartyDuePaise(values.party);
  }

  function isAllocationWithinTotal(values: MoneyValues): boolean {
    return sumBy(values.chosenBills, (bill) => parseTypedPaise(bill.amount)) <= getTypedTotal(values);
  }

  return object({
    counterparty: mixed<MoneyValues['counterparty']>().defined(),
    party: mixed<Party>()
      .nullable()
      .defined()
      .when('counterparty', { is: 'party', then: (rule) => rule.nonNullable('vouchers.errors.chooseParty') }),
    account: mixed<Account>()
      .nullable()
      .defined()
      .when('counterparty', {
        is: 'account',
        then: (rule) => rule.nonNullable('vouchers.errors.chooseAccount'),
      }),
    // A write-off has a deduction and no money.
    amount: amountRule.when('deductionAmount', ([deductionAmount]) =>
      (parseTypedPaise(deductionAmount) > 0 ? amountRule : positiveAmountRule).test(
        'coversBills',
        'vouchers.errors.allocationAboveTotal',
        (_, { parent }) => isAllocationWithinTotal(parent),
      ),
    ),
    ...paymentRules,
    deductionKind: mixed<MoneyValues['deductionKind']>().defined(),
    deductionAmount: amountRule.test('withinDue', 'vouchers.errors.deductionAboveDue', (_, { parent }) =>
      isDiscountWithinDue(parent),
    ),
    chosenBills: array(chosenBillSchema).defined(),
    date: string().defined(),
    note: noteRule,
  });
}

function getDeductionAccountId(type: MoneyType, kind: MoneyValues['deductionKind']) {
  if (type === 'payment') return 'discountReceived';
  return kind === 'tds' ? 'tdsReceivable' : 'discountAllowed';
}

export function toMoneyVoucher(context: VoucherContext, type: MoneyType, values: MoneyValues): VoucherDraft {
  const amountPaise = parsePaise(values.amount);
  const common = { payments: amountPaise > 0 ? [toPayment(values, amountPaise)] : [], note: values.note };
  if (values.counterparty === 'account') {
    return createMoneyVoucher(context, type, { ...common, accountId: values.account?.id });
  }

  const deduction = {
    accountId: getDeductionAccountId(type, values.deductionKind),
    amountPaise: parsePaise(values.deductionAmount),
  } as const;
  return createMoneyVoucher(context, type, {
    ...common,
    party: values.party,
    deductions: deduction.amountPaise > 0 ? [deduction] : [],
    allocations: allocateToBills(amountPaise + deduction.amountPaise, values.chosenBills),
  });
}
