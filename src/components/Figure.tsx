import type { ColorName, TextVariant } from '../theme';
import { Column } from './layout';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
  variant?: TextVariant;
  align?: 'left' | 'center' | 'right';
}

/** A small label above its value. Figures in a `Row` share the width equally. */
export function Figure({ label, value, color, variant = 'labelStrong', align }: FigureProps) {
  return (
    <Column fills>
      <Text variant="caption" color={color === 'onHeader' ? color : 'textSecondary'} align={align}>
        {label}
      </Text>
      <Text variant={variant} color={color} align={align} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Column>
  );
}
