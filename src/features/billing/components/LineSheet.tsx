import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';

import {
  Button,
  Disclosure,
  FormSheet,
  GST_RATE_OPTIONS,
  PressableInput,
  Row,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components';
import { getAccount } from '../../../database';
import { useTranslation } from '../../../i18n';
import { getUnitLabel } from '../../../i18n/formatting';
import { AccountPickerSheet } from '../../accounts/components/AccountPickerSheet';
import { getAccountName } from '../../accounts/services/accountNames';
import { useBusiness, useQuery } from '../../session';
import { useCartValue } from '../hooks/useCart';
import { appendLine, removeLine, replaceLine } from '../services/cart';
import { updateCart } from '../services/cartStore';
import { closeSheet, type EditorProps, type EditorSheet } from '../services/editor';
import {
  applyLineValues,
  calculateQtyForAmount,
  createLineValues,
  lineSchema,
  type LineValues,
} from '../services/lineForm';
import { isTaxedCart } from '../services/pricing';

const DEFAULT_ACCOUNT_ID = 'purchases';

function AccountField({ control }: { control: Control<LineValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'accountId' });
  const [isOpen, setIsOpen] = useState(false);
  const account = useQuery(getAccount, field.value ?? DEFAULT_ACCOUNT_ID)?.account;
  return (
    <>
      <PressableInput
        label={t('billing.line.account')}
        text={account ? getAccountName(account) : ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AccountPickerSheet
          groups={['expense', 'asset']}
          onPick={({ id }) => field.onChange(id === DEFAULT_ACCOUNT_ID ? null : id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LineSheet({
  editor,
  sheet,
}: EditorProps & { sheet: Extract<EditorSheet, { name: 'line' }> }) {
  const { t } = useTranslation();
  const { lineKey, input, focusedField } = sheet;
  const business = useBusiness();
  const isTaxed = useCartValue(editor, (cart) => isTaxedCart(cart, business));
  const isItem = input.itemId !== null;
  // A preset 0% would leave tax off the bill unnoticed, so a new amount-only line must choose its rate.
  const needsGstRate = isTaxed && lineKey === null && !isItem && !input.isCharge;
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: yupResolver(lineSchema),
    defaultValues: { ...createLineValues(input), gstRateBps: needsGstRate ? null : input.gstRateBps },
  });
  const { errors } = formState;

  const saveLine = handleSubmit((values) => {
    const line = applyLineValues(input, values);
    const { cart } = editor.cartStore.getState();
    editor.cartStore.setState({
      cart: lineKey === null ? appendLine(cart, line) : replaceLine(cart, lineKey, line),
    });
    if (lineKey === null) editor.viewStore.setState({ search: '', revealedLine: { key: cart.nextLineKey } });
    closeSheet(editor);
  });

  function deleteLine(key: number) {
    updateCart(editor.cartStore, (cart) => removeLine(cart, key));
    closeSheet(editor);
  }

  function updateQtyFromAmount() {
    const qty = calculateQtyForAmount(getValues(), isTaxed);
    if (qty !== null) setValue('qty', qty, { shouldValidate: formState.isSubmitted });
  }

  const getNumberProps = (name: 'qty' | 'rate' | 'discountPct' | 'targetAmount') => ({
    control,
    name,
    fills: true,
    autoFocus: name === focusedField,
    onSubmitEditing: () => void saveLine(),
  });
  const discountField = (
    <TextField
      {...getNumberProps('discountPct')}
      kind="decimal"
      label={t('billing.line.discount')}
      suffix="%"
    />
  );
  const otherTitle = t(input.isCharge ? 'billing.line.chargeTitle' : 'billing.line.amountTitle');

  return (
    <FormSheet
      title={isItem ? input.description : otherTitle}
      isDirty={formState.isDirty}
      onClose={() => closeSheet(editor)}
      footer={
        <Row>
          {lineKey !== null && (
            <Button fills variant="danger" label={t('common.remove')} onPress={() => deleteLine(lineKey)} />
          )}
          <Button fills label={t(lineKey === null ? 'common.add' : 'common.done')} onPress={saveLine} />
        </Row>
      }
    >
      {!isItem && <TextField control={control} name="description" label={t('billing.line.description')} />}
      <Row gap="md" align="flex-start">
        {!input.isCharge && (
          <TextField
            {...getNumberProps('qty')}
            kind="decimal"
            label={t('billing.line.qty')}
            suffix={getUnitLabel(input)}
          />
        )}
        <TextField
          {...getNumberProps('rate')}
          kind="amount"
          label={t(isItem ? 'billing.line.rate' : 'common.amount')}
        />
      </Row>
      {isItem && (
        <Row gap="md" align="flex-start">
          <TextField
            {...getNumberProps('targetAmount')}
            kind="amount"
            label={t('billing.line.targetAmount')}
            onChangeText={updateQtyFromAmount}
          />
          {discountField}
        </Row>
      )}
      {isTaxed && (
        <>
          <SelectField
            control={control}
            name="gstRateBps"
            label={t('billing.line.gstRate')}
            options={GST_RATE_OPTIONS}
          />
          <SwitchField control={control} name="isTaxInclusive" label={t('billing.line.includesGst')} />
        </>
      )}
      {editor.kind === 'purchase' && !isItem && <AccountField control={control} />}
      <Disclosure
        label={t('billing.line.more')}
        isForcedOpen={input.note !== '' || Boolean(errors.note ?? errors.hsn)}
      >
        <TextField control={control} name="note" label={t('billing.line.note')} isOptional />
        <TextField control={control} name="hsn" kind="digits" label={t('billing.line.hsn')} isOptional />
        {!isItem && !input.isCharge && <Row>{discountField}</Row>}
      </Disclosure>
    </FormSheet>
  );
}
