import { useWatch, type Control } from 'react-hook-form';

import { ChipsField, PickerField, Row, SwitchField, TextField } from '../../../components';
import { UNITS, ZERO_RATE_KINDS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useBusiness } from '../../session';
import type { ItemValues } from '../services/itemForm';
import { BarcodeField } from './BarcodeField';
import { GstRateField } from './GstRateField';

interface FieldsProps {
  control: Control<ItemValues>;
}

/** The fields that a bill needs. */
export function SaleFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const [unit, gstRateBps] = useWatch({ control, name: ['unit', 'gstRateBps'] });
  return (
    <>
      <TextField control={control} name="name" label={t('items.fields.name')} />
      <Row gap="md" align="flex-start">
        <TextField fills control={control} name="saleRate" kind="amount" label={t('items.fields.saleRate')} />
        <PickerField
          fills
          control={control}
          name="unit"
          label={t('items.fields.unit')}
          options={UNITS.map((value) => ({ value, label: t(`items.units.${value}`) }))}
        />
      </Row>
      {unit === 'custom' && (
        <TextField
          control={control}
          name="unitLabel"
          autoCapitalize="none"
          label={t('items.fields.unitLabel')}
          hint={t('items.fields.unitLabelHint')}
        />
      )}
      <GstRateField control={control} />
      {gstRateBps !== 0 && (
        <SwitchField control={control} name="isSaleTaxInclusive" label={t('items.fields.saleIncludesGst')} />
      )}
    </>
  );
}

export function CostFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const gstRateBps = useWatch({ control, name: 'gstRateBps' });
  return (
    <>
      <TextField
        control={control}
        name="purchaseRate"
        kind="amount"
        label={t('items.fields.purchaseRate')}
        hint={t('items.fields.purchaseRateHint')}
        isOptional
      />
      {gstRateBps !== 0 && (
        <SwitchField
          control={control}
          name="isPurchaseTaxInclusive"
          label={t('items.fields.purchaseIncludesGst')}
        />
      )}
    </>
  );
}

export function StockFields({ control, allowsOpeningStock }: FieldsProps & { allowsOpeningStock: boolean }) {
  const { t } = useTranslation();
  const [tracksStock, purchaseRate] = useWatch({ control, name: ['tracksStock', 'purchaseRate'] });
  return (
    <>
      <SwitchField
        control={control}
        name="tracksStock"
        label={t('items.fields.tracksStock')}
        hint={t('items.fields.tracksStockHint')}
      />
      {tracksStock && allowsOpeningStock && (
        <Row gap="md" align="flex-start">
          <TextField
            fills
            control={control}
            name="openingQty"
            kind="decimal"
            label={t('items.fields.openingQty')}
            placeholder="0"
          />
          <TextField
            fills
            control={control}
            name="openingCost"
            kind="amount"
            label={t('items.fields.openingCost')}
            placeholder={purchaseRate}
          />
        </Row>
      )}
      {tracksStock && (
        <TextField
          control={control}
          name="reorderLevel"
          kind="decimal"
          label={t('items.fields.reorderLevel')}
          hint={t('items.fields.reorderLevelHint')}
          isOptional
        />
      )}
    </>
  );
}

export function CodeFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const gstRateBps = useWatch({ control, name: 'gstRateBps' });
  const { registration } = useBusiness();
  return (
    <>
      <BarcodeField control={control} />
      <Row gap="md" align="flex-start">
        <TextField fills control={control} name="sku" kind="code" label={t('items.fields.sku')} isOptional />
        <TextField
          fills
          control={control}
          name="hsn"
          isLast
          kind="digits"
          label={t('items.fields.hsn')}
          isOptional
        />
      </Row>
      {gstRateBps === 0 && registration === 'regular' && (
        <ChipsField
          control={control}
          name="zeroRateKind"
          label={t('items.fields.zeroRateKind')}
          options={ZERO_RATE_KINDS.map((value) => ({ value, label: t(`items.zeroRateKinds.${value}`) }))}
        />
      )}
    </>
  );
}
