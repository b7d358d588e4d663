import { StyleSheet } from 'react-native';

import { radius, shadows, spacing } from '../theme';
import { Button } from './Button';

/** The create button of a list. Pass it to `Screen` as `floatingButton`. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <Button label={label} icon="add" onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
