import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton, Sheet, TextField } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { radius } from '../../../theme';
import { useCameraAccess } from '../../scanning/useCameraAccess';
import type { ItemValues } from '../services/itemForm';

export function BarcodeField({ control }: { control: Control<ItemValues> }) {
  const { t } = useTranslation();
  const { scanner, feedback } = useServices();
  const { field } = useController({ control, name: 'barcode' });
  const { canScan, requestAccess } = useCameraAccess();
  const [isScanning, setIsScanning] = useState(false);

  function handleCode(code: string) {
    setIsScanning(false);
    feedback.vibrate('tap');
    field.onChange(code);
  }

  return (
    <>
      <TextField
        control={control}
        name="barcode"
        kind="code"
        label={t('items.fields.barcode')}
        isOptional
        suffix={
          canScan && (
            <IconButton
              icon="barcode-outline"
              color="primaryText"
              label={t('items.scan')}
              onPress={async () => setIsScanning(await requestAccess())}
            />
          )
        }
      />
      {isScanning && (
        <Sheet title={t('items.scan')} onClose={() => setIsScanning(false)}>
          <View style={styles.viewfinder}>
            <scanner.Viewfinder onCode={handleCode} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: 240, borderRadius: radius.card, overflow: 'hidden' },
});
