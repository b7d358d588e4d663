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
  /** Cells between the title and `trailing`, which line up from row to row. For a wide window. */
  columns?: ReactNode[];
  /** A pressable row shows a chevron when this is undefined. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, titleColor, subtitle, leading, columns, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={[styles.body, columns && styles.bodyBesideColumns]}>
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
      {columns?.map((cell, index) => (
        <View key={index} style={styles.column}>
          {typeof cell === 'string' ? (
            <Text variant="label" color="textSecondary">
              {cell}
            </Text>
          ) : (
            cell
          )}
        </View>
      ))}
      {trailing ? <View style={[styles.trailing, columns && styles.trailingColumn]}>{trailing}</View> : null}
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
      <Text variant="label" color="textSecondary" style={styles.detailLabel}>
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
  bodyBesideColumns: { flex: 4 },
  column: { flex: 2, flexDirection: 'row' },
  trailingColumn: { flex: 3 },
  trailing: { alignItems: 'flex-end', maxWidth: '55%' },
  detail: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.lg },
  // The label wraps before the value does, but keeps room for a word.
  detailLabel: { flex: 1, minWidth: '30%' },
  shrinks: { flexShrink: 1 },
});
