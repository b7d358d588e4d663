import { View } from 'react-native';

import { Figure, Row } from '../../../components';
import { getDueTotals } from '../../../database';
import { formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, useWindowClass } from '../../../theme';
import { usePermission, useQuery } from '../../session';

function DueTotal({ label, paise }: { label: string; paise: number }) {
  const { isNarrow } = useWindowClass();
  return (
    <Figure
      label={label}
      value={formatRupees(paise)}
      variant={isNarrow ? 'bodyStrong' : 'title'}
      color="onHeader"
      align="center"
    />
  );
}

/** Receivables and payables, for the header. Staff see no suppliers, and so no payables. */
export function DueTotals() {
  const { t } = useTranslation();
  const styles = useStyles();
  const canViewPayables = usePermission('viewBooks');
  const { receivablePaise, payablePaise } = useQuery(getDueTotals);
  return (
    <Row align="stretch">
      <DueTotal label={t('parties.toCollect')} paise={receivablePaise} />
      {canViewPayables && (
        <>
          <View style={styles.divider} />
          <DueTotal label={t('parties.toPay')} paise={payablePaise} />
        </>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  divider: { width: 1, opacity: 0.35, backgroundColor: colors.onHeader },
}));
