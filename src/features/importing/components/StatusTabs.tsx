import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius, spacing } from '../../../theme';
import { ROW_STATUSES, type ImportPlan, type RowStatus } from '../services/types';

interface StatusTabsProps {
  counts: ImportPlan['counts'];
  value: RowStatus;
  onChange: (status: RowStatus) => void;
}

/** The row counts, on the header gradient. Each one filters the list. */
export function StatusTabs({ counts, value, onChange }: StatusTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {ROW_STATUSES.map((status) => {
        const isSelected = status === value;
        const color = isSelected ? 'headerSelectedText' : 'onHeader';
        const label = t(`importing.statuses.${status}`);
        return (
          <Touchable
            key={status}
            role="tab"
            aria-label={`${label}: ${counts[status]}`}
            aria-selected={isSelected}
            onPress={() => onChange(status)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {counts[status]}
            </Text>
            <Text variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: { flexDirection: 'row', gap: spacing.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.headerInset,
  },
  selected: { backgroundColor: colors.onHeader },
}));
