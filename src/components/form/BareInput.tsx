import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useImperativeHandle, useRef, useState, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, fonts, sizes, useTheme } from '../../theme';
import { SheetStateContext } from '../SheetFrame';
import { FocusedInputContext } from '../SheetScrollView';
import { MAX_FONT_SCALE } from '../Text';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

const SheetAwareInput = BottomSheetTextInput as ComponentType<BareInputProps>;

function SheetInput({ ref, value, onChangeText, onFocus, autoFocus, ...props }: BareInputProps) {
  const setFocusedInput = use(FocusedInputContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  // A sheet renders in a portal, which delivers a new `value` one commit late. Without a local copy,
  // React would restore the old text in between and drop fast keystrokes.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  // Focusing while the sheet is still off screen would scroll its container.
  const isSheetOpen = use(SheetStateContext) === 'open';
  useEffect(() => {
    if (autoFocus && isSheetOpen) inputRef.current?.focus();
  }, [autoFocus, isSheetOpen]);

  return (
    <SheetAwareInput
      ref={inputRef}
      value={text}
      onChangeText={(typedText) => {
        setText(typedText);
        onChangeText?.(typedText);
      }}
      onFocus={(event) => {
        setFocusedInput?.(inputRef.current);
        onFocus?.(event);
      }}
      {...props}
    />
  );
}

/** A themed text input with no label or border. It works both on a screen and in a sheet. */
export function BareInput({ style, ...props }: BareInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const Input = use(SheetStateContext) ? SheetInput : TextInput;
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
