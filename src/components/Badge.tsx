import { StyleSheet, View } from 'react-native';

import { radius, spacing, TONES, useTheme, type Tone } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="captionStrong" color={TONES[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.badge, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
