import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useHasOpenSheet } from './sheetModality';

interface HardwareKeyInputProps extends Pick<
  TextInputProps,
  'value' | 'maxLength' | 'onChangeText' | 'onSubmitEditing'
> {
  /** When this changes, the input takes the focus back, unless the user is typing in another input. */
  refocusKey?: unknown;
}

function InvisibleInput({ refocusKey, ...inputProps }: HardwareKeyInputProps) {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    function restoreFocus() {
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
    }
    restoreFocus();
    const subscription = Keyboard.addListener('keyboardDidHide', restoreFocus);
    return () => subscription.remove();
  }, [refocusKey]);

  return (
    <TextInput
      ref={inputRef}
      testID="hardware-key-input"
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      submitBehavior="submit"
      blurOnSubmit={false}
      style={styles.input}
      {...inputProps}
    />
  );
}

/**
 * Receives the keys of a hardware keyboard or scanner while no sheet or screen covers its screen.
 * React Native reports keys only to a focused input, and this one does not open the on-screen keyboard.
 */
export function HardwareKeyInput(props: HardwareKeyInputProps) {
  const isScreenFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  return isScreenFocused && !hasOpenSheet ? <InvisibleInput {...props} /> : null;
}

const styles = StyleSheet.create({
  // Android does not focus a view that has no size.
  input: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
