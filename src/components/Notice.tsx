import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, TONES, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  trailing?: ReactNode;
}

/** A tinted message within a page. */
export function Notice({ message, tone = 'primary', icon, trailing }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={foreground} />
      <Text variant="labelStrong" color={foreground} style={styles.message}>
        {message}
      </Text>
      {trailing}
    </View>
  );
}

/** A notice that opens the screen where its cause is dealt with. `hint` names that screen for screen readers. */
export function LinkNotice({
  message,
  tone,
  hint,
  onPress,
}: {
  message: string;
  tone: Tone;
  hint: string;
  onPress: () => void;
}) {
  return (
    <Touchable accessibilityHint={hint} onPress={() => onPress()}>
      <Notice
        tone={tone}
        message={message}
        trailing={<Icon name="chevron-forward" size={18} color={TONES[tone].foreground} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
