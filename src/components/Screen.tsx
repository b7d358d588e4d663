import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, sizes, spacing, useWindowClass } from '../theme';

/** What covers the bottom of a screen's scrolling body, in points. */
const BottomClearanceContext = createContext({ atRest: 0, aboveKeyboard: 0 });

export const useBottomClearance = () => use(BottomClearanceContext);

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

export function Screen({ header, children, footer, floatingButton }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Above the keyboard, a short window has no room for both the focused input and the footer.
  const { isShort } = useWindowClass();
  const bodyInset = footer ? 0 : bottomInset;
  const clearance = {
    atRest: bodyInset + (floatingButton ? sizes.floatingButtonClearance : spacing.lg),
    aboveKeyboard: footer && !isShort ? footerHeight : 0,
  };

  return (
    <View style={styles.screen}>
      {header}
      <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>
        <BottomClearanceContext value={clearance}>{children}</BottomClearanceContext>
        {floatingButton ? (
          <View style={[styles.floating, { bottom: bodyInset + spacing.lg }]}>{floatingButton}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView enabled={!isShort} offset={{ opened: bottomInset }}>
          <View
            style={[
              styles.footer,
              {
                paddingBottom: bottomInset + spacing.md,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
            ]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          >
            <View style={[styles.narrow, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  /** On a tablet the content uses the whole width instead of a centred column. */
  isFullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling body of a form or detail screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ children, isFullWidth, contentStyle }: ScrollBodyProps) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={clearance.aboveKeyboard + sizes.touchTarget}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        !isFullWidth && styles.narrow,
        { paddingBottom: clearance.atRest },
        contentStyle,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { padding: spacing.lg, gap: spacing.lg },
  narrow: { width: '100%', maxWidth: sizes.maxFormWidth, alignSelf: 'center' },
  floating: { position: 'absolute', right: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { paddingHorizontal: spacing.lg, gap: spacing.sm + 2 },
}));
