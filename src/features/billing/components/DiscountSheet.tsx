import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import { Button, ChipsField, FormSheet, TextField } from '../../../components';
import { formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useCartValue } from '../hooks/useCart';
import { useNewLine } from '../hooks/useNewLine';
import { updateCart } from '../services/cartStore';
import {
  applyDiscountValues,
  createDiscountSchema,
  createDiscountValues,
  type DiscountValues,
} from '../services/discountForm';
import { closeSheet, type EditorProps } from '../services/editor';
import { sumDiscountableValue } from '../services/pricing';

export function DiscountSheet({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { startLine } = useNewLine(editor);
  const discountablePaise = useCartValue(editor, sumDiscountableValue);
  const { control, handleSubmit, formState } = useForm<DiscountValues>({
    resolver: yupResolver(createDiscountSchema(discountablePaise)),
    defaultValues: createDiscountValues(editor.cartStore.getState().cart),
  });
  const isPercent = useWatch({ control, name: 'unit' }) === 'percent';

  const saveDiscount = (onSaved: () => void) =>
    handleSubmit((values) => {
      updateCart(editor.cartStore, (cart) => applyDiscountValues(cart, values));
      onSaved();
    })();
  const saveAndClose = () => saveDiscount(() => closeSheet(editor));

  return (
    <FormSheet
      title={t('billing.discount.title')}
      isDirty={formState.isDirty}
      onClose={() => closeSheet(editor)}
      footer={<Button label={t('common.done')} onPress={saveAndClose} />}
    >
      <ChipsField
        control={control}
        name="unit"
        label={t('billing.discount.unit')}
        options={[
          { value: 'rupees', label: t('billing.discount.rupees') },
          { value: 'percent', label: t('billing.discount.percent') },
        ]}
      />
      <TextField
        control={control}
        name="discount"
        kind={isPercent ? 'decimal' : 'amount'}
        suffix={isPercent ? '%' : undefined}
        label={t('billing.discount.label')}
        hint={t('billing.discount.hint', { amount: formatRupees(discountablePaise) })}
        onSubmitEditing={() => void saveAndClose()}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t('billing.discount.addCharge')}
        onPress={() => saveDiscount(() => startLine({ isCharge: true }))}
      />
    </FormSheet>
  );
}
