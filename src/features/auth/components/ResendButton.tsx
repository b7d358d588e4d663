import moment from 'moment';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text } from '../../../components';
import { HOUR_MS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';

/** Counts down to `canResendAt`, then offers a new code. */
export function ResendButton({
  canResendAt,
  onPress,
}: {
  canResendAt: number;
  onPress: () => Promise<void>;
}) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const remainingMs = canResendAt - now;
  const isWaiting = remainingMs > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (!isWaiting) return <Button isCompact variant="text" label={t('auth.resend')} onPress={onPress} />;
  return (
    <Text variant="label" color="textSecondary" align="center" style={styles.countdown}>
      {t('auth.resendIn', {
        time: moment.utc(remainingMs).format(remainingMs < HOUR_MS ? 'm:ss' : 'H:mm:ss'),
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.md } });
