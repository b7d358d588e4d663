import { AmountText, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { getBalanceSide } from '../../accounts/services/balances';

const COLORS = { debit: 'success', credit: 'danger', settled: 'textSecondary' } as const;

/** The trailing part of a party's row: the amount above its plain meaning. */
export function PartyBalance({ balancePaise }: { balancePaise: number }) {
  const { t } = useTranslation();
  const side = getBalanceSide(balancePaise);
  return (
    <>
      <AmountText paise={Math.abs(balancePaise)} color={COLORS[side]} />
      <Text variant="caption" color="textSecondary">
        {t(`parties.balance.${side}`)}
      </Text>
    </>
  );
}
