import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import { Button, ChipsField, Sheet, TextField } from '../../../components';
import { formatDecimal, formatRupees, SCALE } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useCartValue } from '../hooks/useCart';
import { useNewLine } from '../hooks/useNewLine';
import { updateCart } from '../services/cartStore';
import { calculateDiscount, createDiscountSchema, type DiscountValues } from '../services/discountForm';
import { closeSheet, type EditorProps } from '../services/editor';
import { sumDiscountableValue } from '../services/pricing';

export function DiscountSheet({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { startLine } = useNewLine(editor);
  const discountPaise = useCartValue(editor, (cart) => cart.billDiscountPaise);
  const discountablePaise = useCartValue(editor, sumDiscountableValue);
  const { control, handleSubmit } = useForm<DiscountValues>({
    resolver: yupResolver(createDiscountSchema(discountablePaise)),
    defaultValues: {
      unit: 'rupees',
      discount: discountPaise > 0 ? formatDecimal(discountPaise, SCALE.paise) : '',
    },
  });
  const isPercent = useWatch({ control, name: 'unit' }) === 'percent';

  const saveDiscount = (onSaved: () => void) =>
    handleSubmit((values) => {
      const billDiscountPaise = calculateDiscount(values, discountablePaise);
      updateCart(editor.cartStore, (cart) => ({ ...cart, billDiscountPaise }));
      onSaved();
    })();
  const saveAndClose = () => saveDiscount(() => closeSheet(editor));

  return (
    <Sheet title={t('billing.discount.title')} onClose={() => closeSheet(editor)}>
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
      <Button label={t('common.done')} onPress={saveAndClose} />
    </Sheet>
  );
}
