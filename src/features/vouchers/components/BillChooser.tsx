import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  AmountText,
  Button,
  Column,
  Icon,
  ListRow,
  RowGroup,
  Section,
  Text,
  TextField,
  Touchable,
} from '../../../components';
import { getVoucherSummary, listOpenItems, type OpenItemRow } from '../../../database';
import type { Database } from '../../../database/types';
import { formatDecimal, formatRupees, joinDetails, SCALE } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatShortDate } from '../../../i18n/formatting';
import { spacing } from '../../../theme';
import { useBooks, useQuery } from '../../session';
import { previewSettlement, type ChosenBill } from '../services/allocations';
import { getTypedTotal, type MoneyType, type MoneyValues } from '../services/moneyForm';
import { getVoucherTitle } from '../services/voucherAppearance';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

/** The bill that the form was opened for can be newer than every bill on the first page. */
function getBillRows(database: Database, voucherId: string): OpenItemRow[] {
  const voucher = getVoucherSummary(database, voucherId);
  return voucher ? [{ voucher, remainingPaise: voucher.remainingPaise }] : [];
}

interface BillOptionProps extends OpenItemRow {
  isChosen: boolean;
  settledPaise: number;
  onToggle: () => void;
}

function BillOption({ voucher, remainingPaise, isChosen, settledPaise, onToggle }: BillOptionProps) {
  const { t } = useTranslation();
  const today = useBooks().getToday();
  return (
    <Touchable role="checkbox" aria-checked={isChosen} onPress={onToggle}>
      <ListRow
        title={getVoucherTitle(voucher)}
        subtitle={joinDetails(
          formatShortDate(voucher.date, today),
          t('vouchers.dueAmount', { amount: formatRupees(remainingPaise) }),
        )}
        leading={
          <Icon
            name={isChosen ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChosen ? 'primary' : 'textSecondary'}
          />
        }
        trailing={
          settledPaise > 0 && (
            <>
              <AmountText paise={settledPaise} color="success" />
              <Text variant="caption" color="textSecondary">
                {t(
                  settledPaise < remainingPaise ? 'vouchers.money.settlesPart' : 'vouchers.money.settlesAll',
                )}
              </Text>
            </>
          )
        }
      />
    </Touchable>
  );
}

interface BillChooserProps {
  form: UseFormReturn<MoneyValues>;
  type: MoneyType;
  partyId: string;
}

/** Shows which of the party's bills the amount will settle, and lets the user choose others. */
export function BillChooser({ form, type, partyId }: BillChooserProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [amount, deductionAmount, chosenBills] = useWatch({
    control,
    name: ['amount', 'deductionAmount', 'chosenBills'],
  });
  const [initialBillId] = useState(chosenBills[0]?.voucherId ?? '');
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const side = type === 'receipt' ? 'debit' : 'credit';
  const fetchedRows = useQuery(listOpenItems, partyId, { side, limit: limit + 1 });
  const oldestRows = fetchedRows.slice(0, limit);
  const rows = uniqBy([...oldestRows, ...useQuery(getBillRows, initialBillId)], (row) => row.voucher.id);
  const settledAmounts = previewSettlement(
    getTypedTotal({ amount, deductionAmount }),
    chosenBills,
    oldestRows.map((row) => ({ voucherId: row.voucher.id, duePaise: row.remainingPaise })),
  );

  function setChosenBills(bills: ChosenBill[]) {
    // The amount follows the choice until the user types a different one.
    const formatDue = (list: ChosenBill[]) =>
      list.length ? formatDecimal(sumBy(list, 'duePaise'), SCALE.paise) : '';
    if (amount === formatDue(chosenBills))
      setValue('amount', formatDue(bills), { shouldValidate: bills.length > 0 });
    // A single bill has no amount field, so it must not keep a typed amount.
    setValue('chosenBills', bills.length > 1 ? bills : bills.map((bill) => ({ ...bill, amount: '' })));
  }

  function renderBill(row: OpenItemRow) {
    const voucherId = row.voucher.id;
    const index = chosenBills.findIndex((bill) => bill.voucherId === voucherId);
    const toggledBills =
      index < 0
        ? [...chosenBills, { voucherId, duePaise: row.remainingPaise, amount: '' }]
        : chosenBills.filter((bill) => bill.voucherId !== voucherId);
    return (
      <Column key={voucherId}>
        <BillOption
          {...row}
          isChosen={index >= 0}
          settledPaise={settledAmounts.get(voucherId) ?? 0}
          onToggle={() => setChosenBills(toggledBills)}
        />
        {index >= 0 && chosenBills.length > 1 && (
          <Column style={styles.amountField}>
            <TextField
              key={index}
              control={control}
              name={`chosenBills.${index}.amount`}
              kind="amount"
              isOptional
              label={t('vouchers.money.allocate', { number: getVoucherTitle(row.voucher) })}
            />
          </Column>
        )}
      </Column>
    );
  }

  if (rows.length === 0) return null;
  return (
    <Section title={t('vouchers.money.bills')}>
      <RowGroup>
        {rows.map(renderBill)}
        {fetchedRows.length > limit && (
          <Button
            isCompact
            variant="text"
            label={t('vouchers.money.showMore')}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t(chosenBills.length > 0 ? 'vouchers.money.restOldestFirst' : 'vouchers.money.oldestFirst')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ amountField: { padding: spacing.md, paddingTop: 0 } });
