import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps as NativeTextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { Text } from '../Text';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, useFieldBoxStyle, type FieldFrameProps } from './FieldFrame';

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  amount: { inputMode: 'decimal', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  digits: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
} as const satisfies Record<string, NativeTextInputProps>;

export interface TextInputProps extends FieldFrameProps, BareInputProps {
  /** Selects the keyboard. 'amount' also shows a rupee sign. */
  kind?: keyof typeof KEYBOARDS;
  /** A unit, or an element such as a button, after the text. */
  suffix?: ReactNode;
  /** No input follows, so the return key closes the keyboard. An input with `onSubmitEditing` does the same. */
  isLast?: boolean;
}

/** A labelled text input. By default, the return key moves to the next input. */
export function TextInput({
  label,
  isOptional,
  hint,
  error,
  fills,
  kind = 'text',
  suffix,
  isLast,
  onFocus,
  onBlur,
  ...props
}: TextInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused });
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error} fills={fills}>
      <View style={boxStyle}>
        {kind === 'amount' && <Text color="textSecondary">₹</Text>}
        <BareInput
          aria-label={label}
          {...KEYBOARDS[kind]}
          {...(!props.multiline && (isLast || props.onSubmitEditing ? LAST_INPUT_PROPS : NEXT_INPUT_PROPS))}
          style={props.multiline && styles.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {typeof suffix === 'string' ? <Text color="textSecondary">{suffix}</Text> : suffix}
      </View>
    </FieldFrame>
  );
}

const NEXT_INPUT_PROPS: NativeTextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

// The number pads of iOS get a return key only from `returnKeyType`.
const LAST_INPUT_PROPS: NativeTextInputProps = { returnKeyType: 'done' };

const styles = StyleSheet.create({
  multiline: { minHeight: 76, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
});
