import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch, type Control } from 'react-hook-form';

import {
  Button,
  ChipsField,
  DateField,
  FormSheet,
  listStateOptions,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components';
import { canClaimInputCredit, type Bill, type CalendarDate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useBooks, useBusiness, usePermission } from '../../session';
import { usePricedCart } from '../hooks/useCart';
import { useRepeatedBillWarning } from '../hooks/useRepeatedBillWarning';
import { updateCart } from '../services/cartStore';
import {
  applyDetailsValues,
  createDetailsSchema,
  createDetailsValues,
  getEarliestDate,
  type DetailsValues,
} from '../services/detailsForm';
import { closeSheet, type EditorProps } from '../services/editor';
import { WarningLine } from './WarningLine';

interface FieldsProps {
  control: Control<DetailsValues>;
  today: CalendarDate;
}

function PurchaseFields({ control, today, bill }: FieldsProps & { bill: Bill }) {
  const { t } = useTranslation();
  const warning = useRepeatedBillWarning(bill.party?.id, useWatch({ control, name: 'supplierBillNumber' }));
  return (
    <>
      <TextField
        control={control}
        name="supplierBillNumber"
        kind="code"
        label={t('billing.details.billNumber')}
      />
      {warning && <WarningLine message={warning} />}
      <DateField
        control={control}
        name="supplierBillDate"
        label={t('billing.details.billDate')}
        maximum={today}
      />
      {bill.lines.length > 0 && (
        <TextField
          control={control}
          name="supplierTotal"
          kind="amount"
          isOptional
          label={t('billing.details.supplierTotal')}
          hint={t('billing.details.supplierTotalHint')}
        />
      )}
      {canClaimInputCredit(bill.business, bill) && (
        <SwitchField
          control={control}
          name="claimsInputCredit"
          label={t('billing.details.claimCredit')}
          hint={t('billing.details.claimCreditHint')}
        />
      )}
    </>
  );
}

function EstimateFields({ control, today }: FieldsProps) {
  const { t } = useTranslation();
  const options = (['quotation', 'proforma'] as const).map((value) => ({
    value,
    label: t(`estimates.kinds.${value}`),
  }));
  return (
    <>
      <ChipsField control={control} name="estimateKind" label={t('estimates.kind')} options={options} />
      <DateField control={control} name="validUntil" label={t('estimates.validUntil')} minimum={today} />
    </>
  );
}

export function DetailsSheet({ editor }: EditorProps) {
  const { t } = useTranslation();
  const business = useBusiness();
  const today = useBooks().getToday();
  const canChangeDate = usePermission('manage');
  const { cart, bill } = usePricedCart(editor);
  const { control, handleSubmit, formState } = useForm<DetailsValues>({
    resolver: yupResolver(createDetailsSchema(cart, business, today)),
    defaultValues: createDetailsValues(cart, business, today),
  });

  const saveDetails = handleSubmit((values) => {
    updateCart(editor.cartStore, (currentCart) => applyDetailsValues(currentCart, values, business, today));
    closeSheet(editor);
  });

  return (
    <FormSheet
      title={t(`billing.details.title.${editor.kind}`)}
      isDirty={formState.isDirty}
      onClose={() => closeSheet(editor)}
      footer={<Button label={t('common.done')} onPress={saveDetails} />}
    >
      {editor.kind === 'purchase' && <PurchaseFields control={control} today={today} bill={bill} />}
      {editor.kind === 'estimate' && <EstimateFields control={control} today={today} />}
      {canChangeDate && (
        <DateField
          control={control}
          name="date"
          label={t(editor.kind === 'purchase' ? 'billing.details.entryDate' : 'common.date')}
          minimum={getEarliestDate(cart, business)}
          maximum={today}
        />
      )}
      {editor.kind !== 'purchase' && (
        <SelectField
          control={control}
          name="placeOfSupply"
          label={t('billing.details.placeOfSupply')}
          hint={t('billing.details.placeOfSupplyHint')}
          options={listStateOptions()}
        />
      )}
      {editor.kind !== 'purchase' && (
        <TextField
          control={control}
          name="deliveryAddress"
          label={t('billing.details.deliveryAddress')}
          hint={t('billing.details.deliveryAddressHint')}
          isOptional
          multiline
        />
      )}
      <TextField control={control} name="note" label={t('common.note')} isOptional multiline />
    </FormSheet>
  );
}
