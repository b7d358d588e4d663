import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Text, or an element such as a date with a badge. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A pressable row shows a chevron when this is undefined. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, titleColor, subtitle, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {trailing === undefined && onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A label on the left and its value on the right. */
export function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.detail}>
      <Text variant="label" color="textSecondary" style={styles.shrinks}>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="labelStrong" align="right" style={styles.shrinks}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  body: { flex: 1, gap: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '55%' },
  detail: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.lg },
  shrinks: { flexShrink: 1 },
});
