import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primaryText', background: 'primaryContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  text: { foreground: 'primaryText', background: 'transparent' },
  header: { foreground: 'onHeader', background: 'headerInset' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row's width equally with its siblings. */
  fills?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  fills,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const [isPending, setIsPending] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isPendingRef = useRef(false);
  const showsProgress = isBusy || isPending;

  async function handlePress() {
    if (isPendingRef.current || isBusy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={showsProgress}
      disabled={isDisabled}
      onPress={() => void handlePress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fills && styles.fills,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {showsProgress && <ActivityIndicator color={colors[foreground]} />}
      {!showsProgress && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs + 2 },
  fills: { flex: 1 },
  label: { flexShrink: 1 },
});
