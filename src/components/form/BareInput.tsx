import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, fonts, sizes, useTheme } from '../../theme';
import { IsInSheetContext } from '../SheetFrame';
import { MAX_FONT_SCALE } from '../Text';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input with no label or border. It works both on a screen and in a sheet. */
export function BareInput({ style, ...props }: BareInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : TextInput) as ComponentType<BareInputProps>;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
