import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Column, Notice, Text } from '../../../components';
import { createUpiLink, formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius, spacing, useTheme } from '../../../theme';
import { useBusiness } from '../../session';

const QR_SIZE = 120;

export const UpiQrCard = memo(function UpiQrCard({ amountPaise }: { amountPaise: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { upiId, name } = useBusiness();
  if (upiId === '')
    return <Notice tone="neutral" icon="qr-code-outline" message={t('billing.upi.missingId')} />;

  const link = createUpiLink({ upiId, payeeName: name, amountPaise, note: '' });
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={t('billing.upi.qrCode')} style={styles.paper}>
        <QRCode value={link} size={QR_SIZE} color={colors.ink} backgroundColor={colors.paper} />
      </View>
      <Column fills gap="xs">
        <Text variant="bodyStrong">{t('billing.upi.scanToPay', { amount: formatRupees(amountPaise) })}</Text>
        <Text variant="caption" color="textSecondary">
          {upiId}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('billing.upi.checkArrival')}
        </Text>
      </Column>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  paper: { padding: spacing.sm + 2, borderRadius: radius.badge, backgroundColor: colors.paper },
}));
