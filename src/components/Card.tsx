import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radius, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with dividers between them. Use `PagedList` for a list that can grow. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.md, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
