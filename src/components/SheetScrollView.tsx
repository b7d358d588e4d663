import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing, useWindowClass } from '../theme';

/** The space below a focused input, for its error or hint. */
const INPUT_MARGIN = 40;

/** Tells the enclosing `SheetScrollView` which input has the focus. */
export const FocusedInputContext = createContext<((input: TextInput | null) => void) | null>(null);

interface SheetScrollViewProps {
  children: ReactNode;
  /** Stays at the bottom of the sheet, and above the keyboard while it is open. */
  footer?: ReactNode;
}

/** The keyboard shrinks a tall sheet without scrolling it, so this scrolls the focused input into view. */
export function SheetScrollView({ children, footer }: SheetScrollViewProps) {
  const styles = useStyles();
  const bottomPadding = useSafeAreaInsets().bottom + spacing.lg;
  // Above the keyboard, a short window has no room for both the focused input and a fixed footer.
  const { isShort } = useWindowClass();
  const hasFixedFooter = Boolean(footer) && !isShort;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = hasFixedFooter ? measuredFooterHeight : 0;
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedInput() {
    const input = focusedInputRef.current;
    if (!input?.isFocused() || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = Math.min(top, top + height + INPUT_MARGIN + footerHeight - viewport.height);
      if (viewport.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  function setFocusedInput(input: TextInput | null) {
    focusedInputRef.current = input;
    revealFocusedInput();
  }

  return (
    <View style={styles.container}>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealFocusedInput();
        }}
      >
        {/* The sheet takes its height from the scrolling content, which therefore includes the footer's. */}
        <View
          ref={contentRef}
          style={[
            styles.content,
            { paddingBottom: hasFixedFooter ? footerHeight + spacing.xs : bottomPadding },
          ]}
        >
          <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
          {!hasFixedFooter && footer}
        </View>
      </BottomSheetScrollView>
      {hasFixedFooter && (
        <View
          style={[styles.content, styles.footer, { paddingBottom: bottomPadding }]}
          onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
