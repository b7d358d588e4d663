import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { fontWeights, textVariants, useTheme, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export const MAX_FONT_SCALE = 1.6;

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Inter has no Devanagari, and a fallback font does not take the weight from Inter's family name. */
function getTypography(variant: TextVariant, children: ReactNode): TextStyle {
  const hasDevanagari = [children]
    .flat()
    .some((child) => typeof child === 'string' && DEVANAGARI_PATTERN.test(child));
  if (!hasDevanagari) return textVariants[variant];
  const { fontFamily, ...metrics } = textVariants[variant];
  return { ...metrics, fontWeight: fontWeights[fontFamily] };
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  // Only the font shrinks. A fixed line height that layout rounds down would never fit, and give 4 pt text.
  const fitStyle = props.adjustsFontSizeToFit && { lineHeight: undefined };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        getTypography(variant, props.children),
        { color: colors[color], textAlign: align },
        style,
        fitStyle,
      ]}
      {...props}
    />
  );
}
