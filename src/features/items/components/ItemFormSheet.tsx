import { Disclosure, FormFooter, FormSheet, Notice } from '../../../components';
import type { Item } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useItemForm, type InitialItemFields } from '../hooks/useItemForm';
import { CodeFields, CostFields, SaleFields, StockFields } from './itemFields';

const DETAIL_FIELDS = ['purchaseRate', 'openingQty', 'openingCost', 'reorderLevel', 'barcode', 'sku', 'hsn'];

interface ItemFormSheetProps {
  initial?: InitialItemFields;
  onSaved: (item: Item) => void;
  onClose: () => void;
}

/** Adds an item without leaving the bill. */
export function ItemFormSheet({ initial, onSaved, onClose }: ItemFormSheetProps) {
  const { t } = useTranslation();
  const { form, saveError, saveItem } = useItemForm({ initial, onSaved });
  const { control } = form;
  return (
    <FormSheet
      title={t('items.newItem')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<FormFooter errorMessage={saveError} label={t('items.saveItem')} onPress={saveItem} />}
    >
      {initial?.barcode ? <Notice icon="barcode-outline" message={initial.barcode} /> : null}
      <SaleFields control={control} />
      <Disclosure
        label={t('common.moreDetails')}
        isForcedOpen={DETAIL_FIELDS.some((name) => name in form.formState.errors)}
      >
        <CostFields control={control} />
        <StockFields control={control} allowsOpeningStock />
        <CodeFields control={control} />
      </Disclosure>
    </FormSheet>
  );
}
