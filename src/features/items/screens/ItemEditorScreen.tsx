import { useLocalSearchParams } from 'expo-router';

import {
  Card,
  FormFooter,
  goBack,
  Header,
  Screen,
  ScrollBody,
  Section,
  useLeaveGuard,
} from '../../../components';
import { getItem, hasItemHistory, type ItemRow } from '../../../database';
import { useTranslation } from '../../../i18n';
import { NotFoundScreen, requirePermission, useIsHistoryComplete, useQuery } from '../../session';
import { CodeFields, CostFields, SaleFields, StockFields } from '../components/itemFields';
import { useItemForm, type InitialItemFields } from '../hooks/useItemForm';

function ItemForm({ existing, initial }: { existing: ItemRow | null; initial: InitialItemFields }) {
  const { t } = useTranslation();
  const hasHistory = useQuery(hasItemHistory, existing?.item.id ?? '');
  const isHistoryComplete = useIsHistoryComplete();
  const { form, saveError, saveItem } = useItemForm({
    existing,
    initial,
    onSaved: () => {
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { control } = form;

  return (
    <Screen
      header={<Header title={t(existing ? 'items.editItem' : 'items.newItem')} />}
      footer={<FormFooter errorMessage={saveError} label={t('items.saveItem')} onPress={saveItem} />}
    >
      <ScrollBody>
        <Card>
          <SaleFields control={control} />
        </Card>
        <Section title={t('items.sections.stock')}>
          <Card>
            <CostFields control={control} />
            <StockFields
              control={control}
              allowsOpeningStock={!existing || (isHistoryComplete && !hasHistory)}
            />
          </Card>
        </Section>
        <Section title={t('items.sections.codes')}>
          <Card>
            <CodeFields control={control} />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

function ItemEditor() {
  const { id, name, barcode } = useLocalSearchParams<{ id?: string; name?: string; barcode?: string }>();
  const existing = useQuery(getItem, id ?? '');
  if (id && !existing) return <NotFoundScreen />;
  return <ItemForm existing={existing} initial={{ name, barcode }} />;
}

export const ItemEditorScreen = requirePermission('manage', ItemEditor);
