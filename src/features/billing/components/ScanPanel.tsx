import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { createStylesHook, radius, spacing } from '../../../theme';
import { useItemEntry } from '../hooks/useItemEntry';
import type { EditorProps } from '../services/editor';
import { createScanFilter } from '../services/itemEntry';

/** The camera stays open above the cart, so that the user sees each scan arrive. */
export function ScanPanel({ editor }: EditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Viewfinder } = useServices().scanner;
  const { addScannedCode } = useItemEntry(editor);
  const [isNewScan] = useState(createScanFilter);
  const isScanning = useStore(editor.viewStore, (state) => state.isScanning);
  const isFocused = useIsFocused();
  if (!isScanning || !isFocused) return null;

  function handleCode(code: string) {
    const { sheet, isSaving } = editor.viewStore.getState();
    // The filter sees every frame, so a code that stays in view is not added when a sheet closes.
    if (isNewScan(code, Date.now()) && sheet === null && !isSaving) addScannedCode(code);
  }

  return (
    <View style={styles.panel}>
      <Viewfinder onCode={handleCode} />
      <View style={styles.target} />
      <Text variant="captionStrong" color="onHeader" align="center" style={styles.hint}>
        {t('billing.scan.hint')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    height: 156,
    margin: spacing.lg,
    marginBottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  target: {
    width: '70%',
    height: 88,
    borderWidth: 2,
    borderColor: colors.onHeader,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  hint: { paddingHorizontal: spacing.sm, borderRadius: radius.badge, backgroundColor: colors.ink },
}));
