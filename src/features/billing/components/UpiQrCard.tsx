import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column, Notice, Text } from '../../../components';
import { createUpiLink, formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius, spacing, useTheme } from '../../../theme';
import { createQrDrawing } from '../../documents/services/invoice/qrCode';
import { useBusiness } from '../../session';

const QR_SIZE = 132;

export const UpiQrCard = memo(function UpiQrCard({ amountPaise }: { amountPaise: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { upiId, name } = useBusiness();
  if (upiId === '')
    return <Notice tone="neutral" icon="qr-code-outline" message={t('billing.upi.missingId')} />;

  const { path, viewBox } = createQrDrawing(createUpiLink({ upiId, payeeName: name, amountPaise, note: '' }));
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={t('billing.upi.qrCode')} style={styles.paper}>
        <Svg width={QR_SIZE} height={QR_SIZE} viewBox={viewBox}>
          <Path d={path} fill={colors.ink} />
        </Svg>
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
  paper: { padding: spacing.xs, borderRadius: radius.badge, backgroundColor: colors.paper },
}));
