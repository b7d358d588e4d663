import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fills?: boolean;
  wraps?: boolean;
}

/** Lays children out from top to bottom. */
export function Column({ gap = 'none', align, justify, fills, wraps, style, ...props }: LayoutProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fills ? 1 : undefined,
    flexWrap: wraps ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** Lays children out from left to right. */
export function Row({ gap = 'sm', align = 'center', style, ...props }: LayoutProps) {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
