import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button, FormSheet, TextField } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { NewPrinter } from '../services/settings';
import { createWifiPrinter, INITIAL_WIFI_FORM, wifiFormSchema } from '../services/wifiForm';

export function WifiPrinterSheet({
  onSave,
  onClose,
}: {
  onSave: (printer: NewPrinter) => Promise<void>;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: INITIAL_WIFI_FORM,
    resolver: yupResolver(wifiFormSchema),
  });
  const savePrinter = handleSubmit((values) => onSave(createWifiPrinter(values, t('printing.wifi.title'))));

  return (
    <FormSheet
      title={t('printing.wifi.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('printing.form.save')} onPress={savePrinter} />}
    >
      <TextField
        control={control}
        name="host"
        kind="decimal"
        label={t('printing.form.host')}
        hint={t('printing.form.hostHint')}
        placeholder="192.168.1.87"
        selectTextOnFocus={false}
      />
      <TextField control={control} name="port" kind="digits" label={t('printing.form.port')} />
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('printing.form.name')}
        placeholder={t('printing.form.namePlaceholder')}
        isOptional
        onSubmitEditing={() => void savePrinter()}
      />
    </FormSheet>
  );
}
