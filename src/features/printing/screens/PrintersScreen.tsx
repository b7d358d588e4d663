import { useState } from 'react';

import {
  Button,
  Card,
  confirmAction,
  EmptyState,
  ErrorState,
  Header,
  Screen,
  ScrollBody,
  Section,
  SkeletonRows,
  SwitchInput,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { AddPrinterSheet } from '../components/AddPrinterSheet';
import { PrinterCard } from '../components/PrinterCard';
import {
  addPrinter,
  getDefaultPrinter,
  removePrinter,
  updatePrinter,
  type NewPrinter,
  type PrinterSettings,
  type SavedPrinter,
} from '../services/settings';
import { usePrinterStore } from '../services/store';

export function PrintersScreen() {
  const { t } = useTranslation();
  const { createId, feedback } = useServices();
  const { settings, hasLoadFailed, store } = usePrinterStore();
  const [isAdding, setIsAdding] = useState(false);
  const defaultPrinter = settings && getDefaultPrinter(settings);
  const addAction = { label: t('printing.add'), icon: 'add', onPress: () => setIsAdding(true) } as const;

  async function saveSettings(update: (current: PrinterSettings) => PrinterSettings): Promise<boolean> {
    try {
      await store.updateSettings(update);
      return true;
    } catch {
      feedback.showToast(t('common.saveFailed'));
      return false;
    }
  }

  async function saveNewPrinter(printer: NewPrinter) {
    if (!(await saveSettings((current) => addPrinter(current, createId(), printer)))) return;
    setIsAdding(false);
    feedback.showToast(t('printing.added'));
  }

  async function confirmRemoval({ id, name }: SavedPrinter) {
    const isConfirmed = await confirmAction({
      title: t('printing.remove.title', { name }),
      message: t('printing.remove.message'),
      confirmLabel: t('printing.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await saveSettings((current) => removePrinter(current, id));
  }

  function renderBody() {
    if (hasLoadFailed) return <ErrorState message={t('printing.loadFailed')} onRetry={store.loadSettings} />;
    if (!settings) return <SkeletonRows rowCount={2} />;
    if (!defaultPrinter) {
      return (
        <EmptyState
          icon="print-outline"
          title={t('printing.emptyTitle')}
          message={t('printing.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <>
        <Card>
          <SwitchInput
            label={t('printing.afterSale')}
            hint={t('printing.afterSaleHint', { name: defaultPrinter.name })}
            value={settings.printsAfterSale}
            onChange={(printsAfterSale) => void saveSettings((current) => ({ ...current, printsAfterSale }))}
          />
        </Card>
        <Section title={t('printing.yourPrinters')}>
          {settings.printers.map((printer) => (
            <PrinterCard
              key={printer.id}
              printer={printer}
              isDefault={printer.id === defaultPrinter.id}
              onChangeWidth={(widthMm) =>
                void saveSettings((current) => updatePrinter(current, printer.id, { widthMm }))
              }
              onMakeDefault={() =>
                void saveSettings((current) => ({ ...current, defaultPrinterId: printer.id }))
              }
              onRemove={() => void confirmRemoval(printer)}
            />
          ))}
        </Section>
      </>
    );
  }

  return (
    <Screen
      header={<Header title={t('printing.title')} subtitle={t('printing.subtitle')} />}
      footer={defaultPrinter && <Button {...addAction} />}
    >
      <ScrollBody>{renderBody()}</ScrollBody>
      {isAdding && settings && (
        <AddPrinterSheet settings={settings} onAdd={saveNewPrinter} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
