// The library's handle and background announce themselves to screen readers, in English. Both are decoration.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { useTranslation } from '../i18n';
import { createStylesHook, radius } from '../theme';

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((colors) => ({
  background: { pointerEvents: 'none', backgroundColor: colors.surface, borderRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
}));
