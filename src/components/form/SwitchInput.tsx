import { Pressable, StyleSheet, Switch } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { Column } from '../layout';
import { Text } from '../Text';

export interface SwitchInputProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchInput({ label, hint, value, onChange }: SwitchInputProps) {
  const { colors } = useTheme();
  return (
    // The switch alone is smaller than a touch target. Screen readers still focus on it, not on the row.
    <Pressable accessible={false} focusable={false} onPress={() => onChange(!value)} style={styles.row}>
      <Column fills>
        <Text variant="labelStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.paper}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
