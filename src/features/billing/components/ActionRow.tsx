import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../../../components';
import { sizes, spacing } from '../../../theme';

interface ActionRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
}

/** A link-coloured row of a card. */
export function ActionRow({ icon, label, value, onPress }: ActionRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} size={18} color="primaryText" />
      <Text variant="labelStrong" color="primaryText" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {value ? <Text variant="labelStrong">{value}</Text> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
