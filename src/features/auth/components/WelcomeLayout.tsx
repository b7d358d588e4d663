import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient, Column, Logo, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius, spacing, useWindowClass } from '../../../theme';

/** Keeps the error and the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;
const HERO_PADDING = 56;

export function WelcomeLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  const heroPadding = isShort
    ? { paddingTop: insets.top + spacing.md, paddingBottom: radius.sheet + spacing.md }
    : { paddingTop: insets.top + HERO_PADDING, paddingBottom: HERO_PADDING };
  const Brand = isShort ? Row : Column;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.page}
    >
      <BrandGradient style={[styles.hero, heroPadding]}>
        <View style={styles.circle} />
        <Brand gap="md" style={styles.column}>
          <Logo />
          <Column>
            <Text variant="display" color="onHeader">
              {t('common.appName')}
            </Text>
            <Text color="onHeader">{t('auth.tagline')}</Text>
          </Column>
        </Brand>
      </BrandGradient>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Column gap="lg" style={styles.column}>
          {children}
        </Column>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { backgroundColor: colors.surface },
  hero: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -80,
    right: -80,
    width: 260,
    height: 260,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
    opacity: 0.6,
  },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: spacing.xl },
  panel: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl + spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
