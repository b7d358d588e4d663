import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';

import { Card, Chip, ChipsField, Disclosure, Notice, Row, TextField } from '../../../components';
import { getAccountBalance } from '../../../database';
import { formatDecimal, formatRupees, SCALE, type AccountGroup, type Party } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { AccountInput } from '../../accounts/components/AccountInput';
import { describePartyBalance } from '../../accounts/services/balances';
import { PartyInput } from '../../parties/components/PartyInput';
import { useQuery } from '../../session';
import { getDuePaise, USUAL_PARTY_TYPES, type MoneyType, type MoneyValues } from '../services/moneyForm';
import { BillChooser } from './BillChooser';
import { DateAndNoteCard } from './DateAndNoteCard';
import { CashLimitNotice } from './MoneyNotices';
import { PaymentFields } from './PaymentFields';

const COUNTERPARTY_GROUPS: Record<MoneyType, AccountGroup[]> = {
  receipt: ['income', 'equity', 'liability', 'asset'],
  payment: ['expense', 'equity', 'liability', 'asset'],
};

interface MoneyFieldsProps {
  form: UseFormReturn<MoneyValues>;
  type: MoneyType;
}

function DeductionFields({ form, type }: MoneyFieldsProps) {
  const { t } = useTranslation();
  const { control, formState } = form;
  return (
    <Disclosure
      label={t(`vouchers.money.${type}.deduction`)}
      isForcedOpen={Boolean(formState.errors.deductionAmount)}
    >
      {type === 'receipt' && (
        <ChipsField
          control={control}
          name="deductionKind"
          label={t('vouchers.money.deductionKind')}
          options={(['discount', 'tds'] as const).map((value) => ({
            value,
            label: t(`vouchers.money.${value}`),
          }))}
        />
      )}
      <TextField
        control={control}
        name="deductionAmount"
        kind="amount"
        label={t('vouchers.money.deductionAmount')}
        hint={t('vouchers.money.deductionHint')}
      />
    </Disclosure>
  );
}

interface MoneyBodyProps extends MoneyFieldsProps {
  /** Null while the counterparty is an account or has not been chosen. */
  party: Party | null;
  onPickParty: (party: Party | null) => void;
}

export function MoneyFields({ form, type, party, onPickParty }: MoneyBodyProps) {
  const { t } = useTranslation();
  const { control, formState, setValue } = form;
  const [counterparty, amount] = useWatch({ control, name: ['counterparty', 'amount'] });
  const balancePaise = useQuery(getAccountBalance, party?.id ?? '');
  const duePaise = getDuePaise(type, balancePaise);
  const isRefund = party !== null && party.type !== USUAL_PARTY_TYPES[type];

  return (
    <>
      <Card>
        {counterparty === 'party' ? (
          <PartyInput
            label={t(`vouchers.money.${type}.party`)}
            hint={party ? describePartyBalance(balancePaise) : undefined}
            error={formState.errors.party?.message}
            initialType={USUAL_PARTY_TYPES[type]}
            value={party}
            onChange={onPickParty}
          />
        ) : (
          <Controller
            control={control}
            name="account"
            render={({ field, fieldState }) => (
              <AccountInput
                label={t(`vouchers.money.${type}.account`)}
                groups={COUNTERPARTY_GROUPS[type]}
                error={fieldState.error?.message}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        {isRefund && <Notice message={t(`vouchers.money.${type}.refund`)} />}
        <TextField control={control} name="amount" kind="amount" label={t(`vouchers.money.${type}.amount`)} />
        {duePaise > 0 && amount === '' && (
          <Row>
            <Chip
              label={t('vouchers.money.fullAmount', { amount: formatRupees(duePaise) })}
              onPress={() =>
                setValue('amount', formatDecimal(duePaise, SCALE.paise), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          </Row>
        )}
        <PaymentFields control={control} label={t('vouchers.fields.method')} />
        <CashLimitNotice control={control} type={type} party={party} />
        {party && !isRefund && <DeductionFields form={form} type={type} />}
      </Card>
      {party && <BillChooser key={party.id} form={form} type={type} partyId={party.id} />}
      <DateAndNoteCard control={control} />
    </>
  );
}
