import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n';
import { createStylesHook, radius, sizes, spacing } from '../theme';
import { ModalContainer, useRegisterSheet } from './sheetModality';

/** The state of the enclosing sheet, or null outside one. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.close')}
    />
  );
}

interface SheetFrameProps {
  children: ReactNode;
  onClose: () => void;
  /** A tall sheet has a fixed height. Otherwise the content sets it. */
  isTall?: boolean;
}

/** A modal bottom sheet that is open while mounted. `onClose` must unmount it. */
export function SheetFrame({ children, onClose, isTall }: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const [state, setState] = useState<'opening' | 'open'>('opening');
  const closeSheet = useEffectEvent(onClose);
  useRegisterSheet(state === 'open');

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    // With a hardware keyboard, Android would move the focus to the Back button, where Enter presses it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      // Unmounting alone leaves the sheet in its portal when its opening animation has not started.
      modal?.dismiss();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The modal also reports a dismissal after it unmounts, when another sheet may be open.
      onDismiss={() => isMountedRef.current && onClose()}
      onChange={() => setState('open')}
      stackBehavior="push"
      accessible={false}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? ['90%'] : undefined}
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      containerComponent={ModalContainer}
      style={{ marginHorizontal: Math.max(0, (width - sizes.maxFormWidth) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <SheetStateContext value={state}>{children}</SheetStateContext>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { backgroundColor: colors.surface, borderRadius: radius.sheet },
  handle: { width: 40, backgroundColor: colors.borderStrong },
}));
