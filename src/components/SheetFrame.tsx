import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import { ModalContainer, useRegisterSheet } from './sheetModality';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';
import { useBackHandler } from './useBackHandler';

const CLOSED_INDEX = -1;

/** The state of the enclosing sheet, or null outside one. */
export const SheetStateContext = createContext<'opening' | 'open' | null>(null);

export interface SheetCloseProps {
  onClose: () => void;
  /** After a swipe or a tap on the backdrop, the sheet opens again and calls `onClose`. */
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
  useBackHandler(onClose);
  useRegisterSheet(state === 'open');

  useEffect(() => {
    const modal = modalRef.current;
    closingModalRef.current = null;
    // With a hardware keyboard, Android would move the focus to the Back button, where Enter presses it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    modal?.present();
    return () => {
      closingModalRef.current = modal;
      // Unmounting alone leaves the sheet in its portal when its opening animation has not started.
      modal?.dismiss();
    };
  }, []);

  function handleChange(index: number) {
    if (index !== CLOSED_INDEX) return setState('open');
    if (!preventsDismissal) return;
    // Without `enableDismissOnClose`, a closed modal keeps its content until it is presented or dismissed.
    if (closingModalRef.current) return closingModalRef.current.dismiss();
    modalRef.current?.present();
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      enableDismissOnClose={!preventsDismissal}
      onDismiss={() => !closingModalRef.current && onClose()}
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
