import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { LIMITS } from '../../domain';
import { i18n, useTranslation } from '../../i18n';
import { createStylesHook, radius, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** A translation key from a validation rule, or translated text. */
  error?: string;
  /** Shares a row's width equally with its siblings. */
  fills?: boolean;
}

/** Translates a validation rule's message. Text that is not a translation key is returned unchanged. */
function translateError(error: string): string {
  return i18n.exists(error) ? i18n.t(error, { defaultValue: error, ...LIMITS }) : error;
}

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="label" color="danger" style={styles.fills}>
        {translateError(error)}
      </Text>
    </Row>
  );
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  fills,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column fills={fills} style={styles.frame}>
      <Text variant="labelStrong">
        {label}
        {isOptional && <Text variant="caption" color="textSecondary">{`  ${t('common.optional')}`}</Text>}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Returns the style of the outlined box that holds a control. */
export function useFieldBoxStyle(state: { hasError: boolean; isFocused?: boolean }): StyleProp<ViewStyle> {
  const boxStyles = useBoxStyles();
  return [boxStyles.box, state.isFocused && boxStyles.focused, state.hasError && boxStyles.invalid];
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs + 2 }, fills: { flex: 1 } });

const useBoxStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0px 0px 0px 3px ${colors.primaryContainer}` },
  invalid: { borderColor: colors.danger },
}));
