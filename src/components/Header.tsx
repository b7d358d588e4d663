import { LinearGradient } from 'expo-linear-gradient';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n';
import { sizes, spacing, useTheme, useWindowClass } from '../theme';
import { HeaderButton } from './IconButton';
import { Column, Row } from './layout';
import { goBack } from './navigation';
import { Text } from './Text';

export function BrandGradient({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header has no back button. */
  isRoot?: boolean;
  /** Controls to the right of the title. */
  actions?: ReactNode;
  /** Tabs, search or totals. They go below the title, or beside it in landscape. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Header({ title, subtitle, isRoot, actions, children, style }: HeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscape, isNarrow, isShort } = useWindowClass();
  const controls = Children.toArray(children);
  const isInline = isLandscape && controls.length > 0;
  const actionRow = actions ? <Row>{actions}</Row> : null;
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: isShort ? spacing.sm : spacing.lg,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  return (
    <BrandGradient style={[styles.header, isInline && styles.inlineHeader, padding, style]}>
      <Row gap="md" style={[styles.titleRow, isInline && { flex: isRoot ? 2 : 3 }]}>
        {!isRoot && <HeaderButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
        <Column fills>
          <Text
            variant={isNarrow ? 'bodyStrong' : 'heading'}
            color="onHeader"
            role="heading"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onHeader" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {!isInline && actionRow}
      </Row>
      {Children.map(controls, (control) => (
        <View style={isInline && styles.inlineControl}>{control}</View>
      ))}
      {isInline && actionRow}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titleRow: { minHeight: sizes.touchTarget },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  inlineControl: { flex: 3 },
});
