import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ItemRow } from '../../../database';
import { createOpeningStock, getChangedFields, linkOpening, type Item } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { confirmDeviceDate, getSaveErrorMessage, useBooks, useBusiness } from '../../session';
import {
  createBlankItemValues,
  findCodeConflict,
  itemSchema,
  toItemRecords,
  toItemValues,
  type ItemValues,
} from '../services/itemForm';

export interface InitialItemFields {
  name?: string;
  barcode?: string;
}

interface ItemFormOptions {
  existing?: ItemRow | null;
  initial?: InitialItemFields;
  onSaved: (item: Item) => void;
}

export function useItemForm({ existing, initial, onSaved }: ItemFormOptions) {
  const { t } = useTranslation();
  const { createId, feedback, notifications } = useServices();
  const books = useBooks();
  const business = useBusiness();
  // Fixed ids make a repeated save harmless.
  const [ids] = useState(() => ({ item: createId(), openingVoucher: createId() }));
  const [saveError, setSaveError] = useState<string>();
  const [defaultValues] = useState(() =>
    existing
      ? toItemValues(existing)
      : { ...createBlankItemValues(business), name: initial?.name ?? '', barcode: initial?.barcode ?? '' },
  );
  const form = useForm({ resolver: yupResolver(itemSchema), defaultValues });

  async function saveValues(typedValues: ItemValues) {
    const values = existing
      ? { ...toItemValues(existing), ...getChangedFields(defaultValues, typedValues) }
      : typedValues;
    const { item, cost, openingStock } = toItemRecords(
      values,
      existing?.item ?? books.createRecordMetadata(ids.item),
      business,
    );
    const conflict = findCodeConflict(books.database, item);
    if (conflict) {
      const message = t(`items.errors.${conflict.field}Taken`, { name: conflict.otherItem.name });
      form.setError(conflict.field, { message }, { shouldFocus: true });
      return;
    }
    if (openingStock && !(await confirmDeviceDate(books))) return;

    try {
      const context = books.createVoucherContext({ id: ids.openingVoucher });
      await books.saveRecords(
        [
          { collection: 'items', record: item },
          {
            collection: 'itemCosts',
            record: { ...cost, createdBy: existing?.cost?.createdBy ?? context.createdBy },
          },
        ],
        openingStock ? [linkOpening(createOpeningStock(context, [openingStock]))] : [],
      );
    } catch (error) {
      setSaveError(getSaveErrorMessage(error));
      return;
    }
    feedback.vibrate('success');
    if (item.reorderLevelMilli !== null) void notifications.requestPermission();
    onSaved(item);
  }

  return { form, saveError, saveItem: form.handleSubmit(saveValues) };
}
