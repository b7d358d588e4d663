import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../i18n';
import { createStylesHook, radius, sizes, spacing } from '../theme';
import { BareInput, type BareInputProps } from './form/BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends BareInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** A grey fill, for use on a sheet or card instead of the header. */
  isMuted?: boolean;
  trailing?: ReactNode;
}

export function SearchField({ isMuted, trailing, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, isMuted && styles.muted]}>
      <Icon name="search" size={20} color="textSecondary" />
      <BareInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  muted: { backgroundColor: colors.surfaceMuted },
}));
