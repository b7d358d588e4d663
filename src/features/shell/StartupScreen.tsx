import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BrandGradient, Logo, Row, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { SheetHost } from './SheetHost';

/** Fills the window until the books can be shown. It has a spinner unless `actions` are given. */
export function StartupScreen({
  message,
  actions,
  children,
}: PropsWithChildren<{ message?: string; actions?: ReactNode }>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SheetHost>
      <BrandGradient style={styles.screen}>
        <Logo size={88} />
        {message && (
          <Text variant="bodyStrong" color="onHeader" align="center">
            {message}
          </Text>
        )}
        {actions ? (
          <Row>{actions}</Row>
        ) : (
          <ActivityIndicator color={colors.onHeader} aria-label={t('common.loading')} />
        )}
        {children}
      </BrandGradient>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.xxl },
});
