import { StyleSheet, Switch } from 'react-native';

import { sizes, useTheme } from '../../theme';
import { Column, Row } from '../layout';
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
    <Row gap="md" style={styles.row}>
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
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
