import { StyleSheet } from 'react-native';

import { formatAmount, formatRupees, formatRupeesWithPaise } from '../domain';
import { Text, type TextProps } from './Text';

const FORMATTERS = { rupees: formatRupees, rupeesWithPaise: formatRupeesWithPaise, plain: formatAmount };

interface AmountTextProps extends Omit<TextProps, 'children'> {
  paise: number;
  format?: keyof typeof FORMATTERS;
}

/** An amount in tabular figures. It shrinks to fit, because a wrapped or cut amount misleads. */
export function AmountText({
  paise,
  format = 'rupees',
  variant = 'bodyStrong',
  style,
  ...props
}: AmountTextProps) {
  return (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit style={[styles.figures, style]} {...props}>
      {FORMATTERS[format](paise)}
    </Text>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
