import { useWatch, type Control } from 'react-hook-form';

import { DetailRow, Notice } from '../../../components';
import { getAccountBalance } from '../../../database';
import { getPartyCashTotal } from '../../../database/queries/cashReceipts';
import { formatRupees, type Party, type VoucherType } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { describePartyBalance } from '../../accounts/services/balances';
import { useQuery } from '../../session';
import {
  getDuePaise,
  getTypedTotal,
  USUAL_PARTY_TYPES,
  type MoneyType,
  type MoneyValues,
} from '../services/moneyForm';
import { CASH_LIMIT_PAISE, parseTypedPaise } from '../services/paymentFields';

const SAME_DIRECTION_TYPES: Record<MoneyType, VoucherType[]> = {
  receipt: ['receipt', 'sale'],
  payment: ['payment', 'purchase'],
};

interface MoneyNoticeProps {
  control: Control<MoneyValues>;
  type: MoneyType;
  party: Party | null;
}

/** Counts the party's other cash of the same day too. */
export function CashLimitNotice({ control, type, party }: MoneyNoticeProps) {
  const { t } = useTranslation();
  const [amount, method, date] = useWatch({ control, name: ['amount', 'method', 'date'] });
  const earlierPaise = useQuery(getPartyCashTotal, party?.id ?? '', date, SAME_DIRECTION_TYPES[type]);
  const amountPaise = parseTypedPaise(amount);
  if (method !== 'cash' || amountPaise === 0 || earlierPaise + amountPaise < CASH_LIMIT_PAISE) return null;
  return <Notice tone="warning" message={t(`vouchers.money.${type}.cashLimit`)} />;
}

/** Where the party's khata will stand after saving. */
export function BalancePreview({ control, type, party }: MoneyNoticeProps & { party: Party }) {
  const { t } = useTranslation();
  const [amount, deductionAmount] = useWatch({ control, name: ['amount', 'deductionAmount'] });
  const balancePaise = useQuery(getAccountBalance, party.id);
  const totalPaise = getTypedTotal({ amount, deductionAmount });
  const advancePaise = totalPaise - getDuePaise(type, balancePaise);
  if (totalPaise === 0) return null;
  if (advancePaise > 0 && party.type === USUAL_PARTY_TYPES[type]) {
    return <Notice message={t('vouchers.money.advance', { amount: formatRupees(advancePaise) })} />;
  }
  return (
    <DetailRow label={t('vouchers.money.balanceAfter')}>
      {describePartyBalance(type === 'receipt' ? balancePaise - totalPaise : balancePaise + totalPaise)}
    </DetailRow>
  );
}
