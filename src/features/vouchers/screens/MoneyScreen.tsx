import { yupResolver } from '@hookform/resolvers/yup';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import {
  FormFooter,
  goBack,
  Header,
  Screen,
  ScrollBody,
  SegmentedControl,
  useLeaveGuard,
} from '../../../components';
import { getAccountBalance, getVoucherSummary } from '../../../database';
import { formatRupees, type Party } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useVisibleParty } from '../../parties/hooks/useVisibleParty';
import { routes } from '../../routes';
import { requirePermission, useBooks, usePermission, useQuery } from '../../session';
import { MoneyFields } from '../components/MoneyFields';
import { BalancePreview } from '../components/MoneyNotices';
import {
  createMoneySchema,
  createMoneyValues,
  getDuePaise,
  toMoneyVoucher,
  type MoneyType,
  type MoneyValues,
} from '../services/moneyForm';
import { useVoucherEntry } from '../hooks/useVoucherEntry';

/** Reads the route's party and bill. A bill that this voucher cannot settle is ignored. */
function useInitialValues(type: MoneyType): MoneyValues {
  const { partyId, billId } = useLocalSearchParams<{ partyId?: string; billId?: string }>();
  const bill = useQuery(getVoucherSummary, String(billId));
  const party = useVisibleParty(partyId ?? bill?.partyId ?? undefined)?.party ?? null;
  const isSettleable =
    bill?.type === (type === 'receipt' ? 'sale' : 'purchase') &&
    bill.partyId === party?.id &&
    !bill.isCancelled &&
    bill.remainingPaise > 0;
  const chosenBill = isSettleable ? { voucherId: bill.id, duePaise: bill.remainingPaise, amount: '' } : null;
  return createMoneyValues(useBooks().getToday(), party, chosenBill);
}

function MoneyScreen({ type }: { type: MoneyType }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { database } = useBooks();
  const canUseAccounts = usePermission('manage');
  const isOpenedFromBill = useLocalSearchParams().billId !== undefined;
  const { saveEntry, errorMessage } = useVoucherEntry();
  const schema = createMoneySchema((party) => getDuePaise(type, getAccountBalance(database, party.id)));
  const form = useForm<MoneyValues>({ resolver: yupResolver(schema), defaultValues: useInitialValues(type) });
  const { control, setValue } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [counterparty, chosenParty] = useWatch({ control, name: ['counterparty', 'party'] });
  const party = counterparty === 'party' ? chosenParty : null;

  function clearSettlement() {
    setValue('chosenBills', []);
    setValue('deductionAmount', '');
  }

  function pickParty(nextParty: Party | null) {
    if (nextParty?.id !== chosenParty?.id) clearSettlement();
    setValue('party', nextParty, { shouldDirty: true, shouldValidate: true });
  }

  function switchCounterparty(nextCounterparty: MoneyValues['counterparty']) {
    if (nextCounterparty !== counterparty) clearSettlement();
    setValue('counterparty', nextCounterparty);
  }

  async function saveMoneyVoucher(values: MoneyValues) {
    const voucher = await saveEntry(values.date, (context) => toMoneyVoucher(context, type, values));
    if (!voucher) return;
    allowLeaving();
    feedback.showToast(
      t(`vouchers.money.${type}.saved`, { amount: formatRupees(voucher.totals.totalPaise) }),
    );
    // A customer who pays at the counter may ask for the receipt, which the detail screen prints.
    if (type === 'receipt' && voucher.party && !isOpenedFromBill) router.replace(routes.voucher(voucher.id));
    else goBack();
  }

  return (
    <Screen
      header={
        <Header title={t(`common.voucherTypes.${type}`)}>
          {canUseAccounts && (
            <SegmentedControl
              options={(['party', 'account'] as const).map((value) => ({
                value,
                label: t(`vouchers.money.${type}.${value}Tab`),
              }))}
              value={counterparty}
              onChange={switchCounterparty}
            />
          )}
        </Header>
      }
      footer={
        <>
          {party && <BalancePreview control={control} type={type} party={party} />}
          <FormFooter
            errorMessage={errorMessage}
            label={t('common.save')}
            onPress={form.handleSubmit(saveMoneyVoucher)}
          />
        </>
      }
    >
      <ScrollBody>
        <MoneyFields form={form} type={type} party={party} onPickParty={pickParty} />
      </ScrollBody>
    </Screen>
  );
}

export const ReceiptScreen = requirePermission('sell', () => <MoneyScreen type="receipt" />);

export const PaymentScreen = requirePermission('manage', () => <MoneyScreen type="payment" />);
