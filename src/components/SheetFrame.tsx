import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import { ModalContainer, useRegisterSheet } from './sheetModality';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';

const CLOSED_INDEX = -1;

/** The state of the enclosing sheet, or null outside one. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

export interface SheetCloseProps {
  onClose: () => void;
  /** A swipe or a tap on the backdrop still calls `onClose`, but the sheet stays until it is unmounted. */
  preventsDismissal?: boolean;
}

interface SheetFrameProps extends SheetCloseProps {
  children: ReactNode;
  /** A tall sheet has a fixed height. Otherwise the content sets it. */
  isTall?: boolean;
}

/** A modal bottom sheet that is open while mounted. `onClose` must unmount it. */
export function SheetFrame({ children, onClose, preventsDismissal, isTall }: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  // The modal outlives this component by its closing animation, and still calls its callbacks.
  const closingModalRef = useRef<BottomSheetModal>(null);
  const [state, setState] = useState<'opening' | 'open'>('opening');
  const closeSheet = useEffectEvent(onClose);
  useRegisterSheet(state === 'open');

  useEffect(() => {
    const modal = modalRef.current;
    closingModalRef.current = null;
    // With a hardware keyboard, Android would move the focus to the Back button, where Enter presses it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      closingModalRef.current = modal;
      subscription.remove();
      // Unmounting alone leaves the sheet in its portal when its opening animation has not started.
      modal?.dismiss();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, []);

  function handleAnimate(_fromIndex: number, toIndex: number) {
    if (toIndex !== CLOSED_INDEX || !preventsDismissal || closingModalRef.current) return;
    modalRef.current?.snapToIndex(0);
    onClose();
  }

  function handleChange(index: number) {
    if (index !== CLOSED_INDEX) setState('open');
    // Without `enableDismissOnClose`, only a dismissal of the closed modal removes it from its portal.
    else if (preventsDismissal) closingModalRef.current?.dismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      enableDismissOnClose={!preventsDismissal}
      onDismiss={() => !closingModalRef.current && onClose()}
      onAnimate={handleAnimate}
      onChange={handleChange}
      stackBehavior="push"
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? ['90%'] : undefined}
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      containerComponent={ModalContainer}
      style={{ marginHorizontal: Math.max(insets.left, insets.right, (width - sizes.maxFormWidth) / 2) }}
    >
      <SheetStateContext value={state}>{children}</SheetStateContext>
    </BottomSheetModal>
  );
}
