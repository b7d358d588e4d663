import { useState, type ReactNode } from 'react';

import {
  AmountText,
  Button,
  Chip,
  DateInput,
  DetailRow,
  FieldError,
  Row,
  RowGroup,
  SheetBody,
  SheetFrame,
  SwitchInput,
  useCloseGuard,
} from '../../../components';
import { formatRupees, PAYMENT_METHODS, type CalendarDate, type PaymentMethod } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useBooks } from '../../session';
import { useAdvance } from '../hooks/useAdvance';
import type { CartParty } from '../services/cart';
import {
  convertPaymentToEntry,
  createPaymentEntry,
  findSplitError,
  getDefaultDueDate,
  getMethodPaise,
  listTenderSuggestions,
  splitPayment,
  validatePaymentEntry,
  type PaymentEntry,
} from '../services/payments';
import type { Settlement } from '../services/pricing';
import { PaymentEntryRow } from './PaymentEntryRow';
import { UpiQrCard } from './UpiQrCard';

interface PaymentSheetProps {
  type: 'sale' | 'purchase';
  totalPaise: number;
  party: CartParty | null;
  billDate: CalendarDate;
  /** A method that pays the whole total, the payments of a copied bill, or null for nothing paid. */
  initial: PaymentMethod | Settlement | null;
  focusesAmount?: boolean;
  saveError: string | null;
  /** Lets the user name a party without losing the split. Without it, a walk-in pays in full. */
  renderPartyPicker?: (onClose: () => void) => ReactNode;
  onSave: (settlement: Settlement, changePaise: number) => Promise<void>;
  onClose: () => void;
}

function PaymentForm(props: PaymentSheetProps & { onEdit: () => void }) {
  const { type, totalPaise, party, billDate, initial, saveError, renderPartyPicker, onSave } = props;
  const { t } = useTranslation();
  const today = useBooks().getToday();
  const copied = typeof initial === 'string' ? null : initial;
  const [initialEntries] = useState(() =>
    typeof initial === 'string'
      ? [createPaymentEntry(initial, today)]
      : (copied?.payments.map(convertPaymentToEntry) ?? []),
  );
  const [entries, setEntries] = useState(initialEntries);
  // Selecting a method again restores what was typed for it.
  const [deselectedEntries, setDeselectedEntries] = useState<Partial<Record<PaymentMethod, PaymentEntry>>>(
    {},
  );
  const [pickedDueDate, setPickedDueDate] = useState(copied?.dueDate ?? null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isPickingParty, setIsPickingParty] = useState(false);

  // The payments of a copied bill are what was really paid, so they start without the advance.
  const [usesAdvance, setUsesAdvance] = useState(!copied?.payments.length);
  const advancePaise = useAdvance(type, party, totalPaise);
  const duePaise = usesAdvance ? totalPaise - advancePaise : totalPaise;

  const split = splitPayment(entries, duePaise);
  const { payments, remainingPaise, changePaise } = split;
  const entryErrors = entries.map((entry) => validatePaymentEntry(entry, split));
  const hasEntryError = entryErrors.flatMap(Object.values).some(Boolean);
  const splitError = hasEntryError ? null : findSplitError(split, party !== null);
  const dueDate =
    pickedDueDate && pickedDueDate >= billDate
      ? pickedDueDate
      : getDefaultDueDate(billDate, party?.creditDays ?? null);
  const upiPaise = getMethodPaise(split, 'upi');
  const isCashOnly = type === 'sale' && payments.length === 1 && getMethodPaise(split, 'cash') === duePaise;

  const findEntry = (method: PaymentMethod) => entries.find((entry) => entry.method === method);

  function toggleMethod(method: PaymentMethod) {
    const selectedEntry = findEntry(method);
    if (selectedEntry) {
      setDeselectedEntries({ ...deselectedEntries, [method]: selectedEntry });
      setEntries(entries.filter((entry) => entry !== selectedEntry));
      return;
    }
    // An untouched UPI entry would take whatever a card or cheque leaves. Only cash is often split with it.
    const replacesDefault = initial === 'upi' && entries === initialEntries && method !== 'cash';
    const entry = deselectedEntries[method] ?? createPaymentEntry(method, today);
    setEntries(replacesDefault ? [entry] : [...entries, entry]);
  }

  function updateEntry(method: PaymentMethod, fields: Partial<PaymentEntry>) {
    props.onEdit();
    setEntries((current) =>
      current.map((entry) => (entry.method === method ? { ...entry, ...fields } : entry)),
    );
  }

  function pickDueDate(date: CalendarDate) {
    props.onEdit();
    setPickedDueDate(date);
  }

  async function savePayment() {
    setIsSubmitted(true);
    if (!hasEntryError && !splitError)
      await onSave({ payments, dueDate: remainingPaise > 0 ? dueDate : null }, changePaise);
  }

  const showsSplitError = splitError === 'overpaid' || (splitError !== null && isSubmitted);
  const footer = (
    <>
      <FieldError error={showsSplitError ? t(`voucherErrors.${splitError}`) : (saveError ?? undefined)} />
      {splitError === 'walkInUnpaid' && (isSubmitted || entries.length === 0) && renderPartyPicker && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t(`billing.payment.chooseParty.${type}`)}
          onPress={() => setIsPickingParty(true)}
        />
      )}
      <Button label={t(`billing.payment.save.${type}`)} onPress={savePayment} />
    </>
  );
  return (
    <SheetBody
      title={t(`billing.payment.title.${type}`)}
      trailing={<AmountText paise={duePaise} variant="title" />}
      footer={footer}
      onClose={props.onClose}
    >
      {advancePaise > 0 && (
        <SwitchInput
          label={t('billing.payment.useAdvance', { amount: formatRupees(advancePaise) })}
          value={usesAdvance}
          onChange={setUsesAdvance}
        />
      )}
      <Row wraps gap="xs">
        {PAYMENT_METHODS.map((method) => (
          <Chip
            key={method}
            role="checkbox"
            isCompact
            label={t(`common.methods.${method}`)}
            isSelected={findEntry(method) !== undefined}
            onPress={() => toggleMethod(method)}
          />
        ))}
      </Row>
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry, index) => (
            <PaymentEntryRow
              key={entry.method}
              entry={entry}
              appliedPaise={getMethodPaise(split, entry.method)}
              tenderSuggestions={isCashOnly && entry.method === 'cash' ? listTenderSuggestions(duePaise) : []}
              errors={isSubmitted ? (entryErrors[index] ?? {}) : {}}
              autoFocus={Boolean(props.focusesAmount) && index === 0}
              onChange={(fields) => updateEntry(entry.method, fields)}
              onSubmit={() => void savePayment()}
            />
          ))}
        </RowGroup>
      )}
      {type === 'sale' && upiPaise > 0 && <UpiQrCard amountPaise={upiPaise} />}
      {changePaise > 0 ? (
        <DetailRow label={t('billing.payment.change')}>
          <AmountText paise={changePaise} variant="title" color="success" />
        </DetailRow>
      ) : (
        <DetailRow label={t('billing.payment.remaining')}>
          <AmountText paise={remainingPaise} color={remainingPaise === 0 ? 'success' : 'warning'} />
        </DetailRow>
      )}
      {remainingPaise > 0 && party && (
        <DateInput
          isOptional
          label={t('billing.payment.dueDate')}
          hint={t('billing.payment.dueHint', { name: party.name })}
          value={dueDate}
          minimum={billDate}
          onChange={pickDueDate}
        />
      )}
      {isPickingParty && renderPartyPicker?.(() => setIsPickingParty(false))}
    </SheetBody>
  );
}

/** The form's state lives inside the sheet's portal, so that Enter never saves an amount that is one keystroke old. */
export function PaymentSheet(props: PaymentSheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  const closeGuard = useCloseGuard(isDirty, props.onClose);
  return (
    <SheetFrame {...closeGuard}>
      <PaymentForm {...props} onEdit={() => setIsDirty(true)} onClose={closeGuard.onClose} />
    </SheetFrame>
  );
}
