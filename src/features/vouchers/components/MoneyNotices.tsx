import { useWatch, type Control } from 'react-hook-form';

import { DetailRow, Notice } from '../../../components';
import { getAccountBalance } from '../../../database';
import { formatRupees, type Party } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { describePartyBalance } from '../../accounts/services/balances';
import { useQuery } from '../../session';
import { reachesCashLimit } from '../services/cashLimit';
import {
  getDuePaise,
  getTypedTotal,
  USUAL_PARTY_TYPES,
  type MoneyType,
  type MoneyValues,
} from '../services/moneyForm';
import { parseTypedPaise } from '../services/paymentFields';

interface MoneyNoticeProps {
  control: Control<MoneyValues>;
  type: MoneyType;
  party: Party | null;
}

/** Counts the party's other cash of the same day too. */
export function CashLimitNotice({ control, type, party }: MoneyNoticeProps) {
  const { t } = useTranslation();
  const [amount, method, date] = useWatch({ control, name: ['amount', 'method', 'date'] });
  const cashPaise = method === 'cash' ? parseTypedPaise(amount) : 0;
  const isLimitReached = useQuery(reachesCashLimit, {
    direction: type,
    partyId: party?.id ?? null,
    date,
    cashPaise,
  });
  if (!isLimitReached) return null;
  return <Notice tone="warning" message={t(`vouchers.money.${type}.cashLimit`)} />;
}

/** The party's balance after saving. */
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
