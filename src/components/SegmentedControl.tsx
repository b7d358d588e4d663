import { View } from 'react-native';

import { createStylesHook, radius, spacing } from '../theme';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tabs for the header gradient. `isCompact` fits it beside the title. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  isCompact,
}: ChoiceProps<Value> & { isCompact?: boolean }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact ? styles.compact : styles.regular,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={isCompact ? 'captionStrong' : 'labelStrong'}
              color={isSelected ? 'headerSelectedText' : 'onHeader'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radius.pill, backgroundColor: colors.headerInset },
  segment: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  regular: { flexGrow: 1, flexShrink: 1, minHeight: 36, minWidth: 64, paddingHorizontal: spacing.sm },
  compact: { minHeight: 32, minWidth: 48, paddingHorizontal: spacing.md - 2 },
  selected: { backgroundColor: colors.onHeader },
}));
