import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { View } from 'react-native';

import { Icon, renderWithErrorBoundary, Text, Touchable } from '../../components';
import { useTranslation } from '../../i18n';
import { createStylesHook, radius, sizes, spacing, useWindowClass } from '../../theme';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'parties', icon: 'people' },
  { name: 'items', icon: 'cube' },
  { name: 'reports', icon: 'bar-chart' },
  { name: 'more', icon: 'grid' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useWindowClass();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isShort && styles.shortTab]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithErrorBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, maxWidth: 144, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  shortTab: { minHeight: sizes.touchTarget, flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  // Android drops the radius of a view whose background appears later, unless it clips.
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
