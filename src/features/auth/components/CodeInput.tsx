import times from 'lodash/times';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius } from '../../../theme';
import { CODE_LENGTH } from '../services/signIn';

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit. An invisible input covers them, so that pasting and autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {times(CODE_LENGTH, (index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.current, hasError && styles.invalid]}
          >
            <Text variant="title">{value.charAt(index)}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.codeLabel')}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.02.
  input: { opacity: 0.02, color: colors.transparent },
}));
