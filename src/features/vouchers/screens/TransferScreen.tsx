import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';

import {
  AmountText,
  Card,
  ChipGroup,
  DetailRow,
  FormFooter,
  goBack,
  Header,
  Notice,
  Screen,
  ScrollBody,
  TextField,
  useLeaveGuard,
} from '../../../components';
import { getAccount, type AccountRow } from '../../../database';
import { formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { AccountInput } from '../../accounts/components/AccountInput';
import { canHoldMoney } from '../../accounts/services/accountKinds';
import { getAccountName } from '../../accounts/services/accountNames';
import { requirePermission, useBooks, useQuery } from '../../session';
import { DateAndNoteCard } from '../components/DateAndNoteCard';
import { parseTypedPaise } from '../services/paymentFields';
import { toTransfer, TRANSFER_PRESETS, transferSchema, type TransferValues } from '../services/transferForm';
import { useVoucherEntry } from '../hooks/useVoucherEntry';

interface MoneyAccountFieldProps {
  control: Control<TransferValues>;
  name: 'fromAccountId' | 'toAccountId';
  label: string;
  row: AccountRow | null;
}

function MoneyAccountField({ control, name, label, row }: MoneyAccountFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: ['toAccountId'] } });
  return (
    <AccountInput
      label={label}
      hint={t('vouchers.transfer.balance', { amount: formatRupees(row?.balancePaise ?? 0) })}
      error={fieldState.error?.message}
      groups={['asset', 'liability']}
      isIncluded={canHoldMoney}
      value={row?.account ?? null}
      onChange={(account) => field.onChange(account.id)}
    />
  );
}

function TransferForm() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const today = useBooks().getToday();
  const { saveEntry, errorMessage } = useVoucherEntry();
  const { control, formState, handleSubmit, setValue } = useForm<TransferValues>({
    resolver: yupResolver(transferSchema),
    defaultValues: { fromAccountId: 'cash', toAccountId: 'bank', amount: '', fee: '', date: today, note: '' },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const [fromAccountId, toAccountId, amount, fee] = useWatch({
    control,
    name: ['fromAccountId', 'toAccountId', 'amount', 'fee'],
  });
  const source = useQuery(getAccount, fromAccountId);
  const destination = useQuery(getAccount, toAccountId);
  const sourceName = source ? getAccountName(source.account) : '';
  const destinationName = destination ? getAccountName(destination.account) : '';
  const amountPaise = parseTypedPaise(amount);
  const overdrawsSource = source?.account.group === 'asset' && amountPaise > Math.max(0, source.balancePaise);
  const selectedPreset = TRANSFER_PRESETS.find(
    (preset) => preset.fromAccountId === fromAccountId && preset.toAccountId === toAccountId,
  );

  function applyPreset(name: string | undefined) {
    const preset = TRANSFER_PRESETS.find((candidate) => candidate.name === name);
    if (!preset) return;
    setValue('fromAccountId', preset.fromAccountId);
    setValue('toAccountId', preset.toAccountId, { shouldValidate: true });
  }

  async function saveTransfer(values: TransferValues) {
    const note = values.note || t('vouchers.transfer.defaultNote', { from: sourceName, to: destinationName });
    if (!(await saveEntry(values.date, (context) => toTransfer(context, { ...values, note })))) return;
    allowLeaving();
    feedback.showToast(t('common.saved'));
    goBack();
  }

  return (
    <Screen
      header={<Header title={t('vouchers.transfer.title')} subtitle={t('vouchers.transfer.subtitle')} />}
      footer={
        <>
          <DetailRow label={t('vouchers.transfer.arrives', { name: destinationName })}>
            <AmountText variant="heading" paise={Math.max(0, amountPaise - parseTypedPaise(fee))} />
          </DetailRow>
          <FormFooter
            errorMessage={errorMessage}
            label={t('common.save')}
            onPress={handleSubmit(saveTransfer)}
          />
        </>
      }
    >
      <ScrollBody>
        <ChipGroup
          scrolls
          options={TRANSFER_PRESETS.map(({ name }) => ({
            value: name,
            label: t(`vouchers.transfer.presets.${name}`),
          }))}
          value={selectedPreset?.name}
          onChange={applyPreset}
        />
        <Card>
          <MoneyAccountField
            control={control}
            name="fromAccountId"
            label={t('vouchers.transfer.from')}
            row={source}
          />
          <MoneyAccountField
            control={control}
            name="toAccountId"
            label={t('vouchers.transfer.to')}
            row={destination}
          />
          <TextField control={control} name="amount" kind="amount" label={t('common.amount')} />
          {overdrawsSource && (
            <Notice
              tone="warning"
              message={t('vouchers.transfer.aboveBalance', {
                name: sourceName,
                amount: formatRupees(source.balancePaise),
              })}
            />
          )}
          <TextField
            control={control}
            name="fee"
            kind="amount"
            isOptional
            label={t('vouchers.transfer.fee')}
            hint={t('vouchers.transfer.feeHint')}
          />
        </Card>
        <DateAndNoteCard control={control} />
      </ScrollBody>
    </Screen>
  );
}

export const TransferScreen = requirePermission('manage', TransferForm);
