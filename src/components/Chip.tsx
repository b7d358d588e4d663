import { ScrollView } from 'react-native';

import { createStylesHook, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Other text that a search for the option matches. */
  keywords?: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** Less padding, and a share of the row's free width. */
  isCompact?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({ label, isSelected = false, isCompact, icon, role = 'button', onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.chip, isCompact && styles.compact, isSelected && styles.selected]}
    >
      <Text variant="labelStrong" color={color}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}

/** One choice among chips. They wrap, or with `scrolls` they stay on one line from edge to edge. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  scrolls,
  isCompact,
}: ChoiceProps<Value> & { scrolls?: boolean; isCompact?: boolean }) {
  const styles = useStyles();
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      isCompact={isCompact}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  if (!scrolls)
    return (
      <Row wraps style={isCompact && styles.compactGroup}>
        {chips}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: 40,
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The limit stops a chip that wraps alone from filling its row.
  compact: { flexGrow: 1, maxWidth: '45%', paddingHorizontal: spacing.xs },
  compactGroup: { columnGap: spacing.xs },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
