import { yupResolver } from '@hookform/resolvers/yup';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Card,
  Chip,
  Figure,
  FormFooter,
  goBack,
  Header,
  PressableInput,
  Row,
  Screen,
  ScrollBody,
  SegmentedControl,
  TextField,
  useLeaveGuard,
} from '../../../components';
import { getItem } from '../../../database';
import { createAdjustment, parsePaise } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { getUnitLabel } from '../../../i18n/formatting';
import { useServices } from '../../../services';
import { requirePermission, useBooks, useQuery, useSaveVoucher, useStableId } from '../../session';
import { ItemPickerSheet } from '../components/ItemPickerSheet';
import { useStockText } from '../hooks/useStockText';
import {
  ADJUSTMENT_MODES,
  adjustmentSchema,
  calculateQtyChange,
  isQtyText,
  type AdjustmentValues,
} from '../services/adjustmentForm';

const SUGGESTED_REASONS = {
  in: ['found', 'made', 'free'],
  out: ['damaged', 'expired', 'lost', 'ownUse'],
  count: ['counted'],
} as const;

function StockAdjustmentForm() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const books = useBooks();
  const { formatStockQty } = useStockText();
  const parameters = useLocalSearchParams<{ itemId?: string; mode?: string }>();
  const isCount = parameters.mode === 'count';
  const voucherId = useStableId();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [saveError, setSaveError] = useState<string>();
  const saveVoucher = useSaveVoucher(setSaveError);
  const { control, formState, handleSubmit, setError, setValue } = useForm<AdjustmentValues>({
    resolver: yupResolver(adjustmentSchema),
    defaultValues: {
      itemId: parameters.itemId ?? '',
      mode: isCount ? 'count' : 'in',
      qty: '',
      rate: '',
      reason: isCount ? t('items.adjustment.reasons.counted') : '',
    },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const [itemId, mode, qty] = useWatch({ control, name: ['itemId', 'mode', 'qty'] });
  const row = useQuery(getItem, itemId);

  const saveAdjustment = handleSubmit(async (values) => {
    if (!row) return setError('itemId', { message: t('items.errors.item') });
    if (!row.item.tracksStock) return setError('itemId', { message: t('items.errors.notTracked') });
    // A count is a difference from the books, which are incomplete during a first sync.
    if (values.mode === 'count' && books.store.getState().status.historyProgress) {
      return setError('qty', { message: t('items.errors.historyIncomplete') });
    }
    const qtyMilli = calculateQtyChange(values, row.qtyMilli);
    if (qtyMilli === 0) return setError('qty', { message: t('items.errors.countUnchanged') });

    const entry = { item: row.item, qtyMilli, ratePaise: values.mode === 'in' ? parsePaise(values.rate) : 0 };
    const createDraft = () =>
      createAdjustment(books.createVoucherContext({ id: voucherId }), [entry], values.reason);
    if (!(await saveVoucher(createDraft))) return;
    feedback.showToast(t('items.adjustment.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={
        <Header title={t('items.adjustment.title')}>
          <SegmentedControl
            options={ADJUSTMENT_MODES.map((value) => ({
              value,
              label: t(`items.adjustment.modes.${value}`),
            }))}
            value={mode}
            onChange={(value) => setValue('mode', value)}
          />
        </Header>
      }
      footer={
        <FormFooter errorMessage={saveError} label={t('items.adjustment.save')} onPress={saveAdjustment} />
      }
    >
      <ScrollBody>
        <Card>
          <PressableInput
            label={t('items.adjustment.item')}
            placeholder={t('items.adjustment.chooseItem')}
            text={row?.item.name ?? ''}
            error={formState.errors.itemId?.message}
            onPress={() => setIsPickerOpen(true)}
          />
          <TextField
            control={control}
            name="qty"
            kind="decimal"
            label={t(mode === 'count' ? 'items.adjustment.countedQty' : 'items.adjustment.qty')}
            suffix={row ? getUnitLabel(row.item) : undefined}
          />
          {row && (
            <Row>
              <Figure variant="heading" label={t('items.adjustment.before')} value={formatStockQty(row)} />
              <Figure
                variant="heading"
                color="primaryText"
                align="right"
                label={t('items.adjustment.after')}
                value={
                  isQtyText(qty) ? formatStockQty(row, calculateQtyChange({ mode, qty }, row.qtyMilli)) : '—'
                }
              />
            </Row>
          )}
          {mode === 'in' && (
            <TextField
              control={control}
              name="rate"
              kind="amount"
              label={t('items.fields.openingCost')}
              hint={t('items.adjustment.rateHint')}
              isOptional
            />
          )}
        </Card>
        <Card>
          <TextField control={control} name="reason" isLast label={t('items.adjustment.reason')} />
          <Row wraps>
            {SUGGESTED_REASONS[mode]
              .map((key) => t(`items.adjustment.reasons.${key}`))
              .map((reason) => (
                <Chip
                  key={reason}
                  label={reason}
                  onPress={() => setValue('reason', reason, { shouldValidate: true })}
                />
              ))}
          </Row>
        </Card>
      </ScrollBody>
      {isPickerOpen && (
        <ItemPickerSheet
          onClose={() => setIsPickerOpen(false)}
          onPick={(item) => {
            setIsPickerOpen(false);
            setValue('itemId', item.id, { shouldValidate: true });
          }}
        />
      )}
    </Screen>
  );
}

export const StockAdjustmentScreen = requirePermission('manage', StockAdjustmentForm);
