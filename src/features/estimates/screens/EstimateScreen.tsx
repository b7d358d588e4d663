import { useLocalSearchParams } from 'expo-router';

import { Header, Screen, ScrollBody } from '../../../components';
import { getEstimate } from '../../../database';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { DocumentActions } from '../../documents/components/DocumentActions';
import { DocumentPreview } from '../../documents/components/DocumentPreview';
import { NotFoundScreen, useMember, usePermission, useQuery, useToday } from '../../session';
import { ConvertButton } from '../components/ConvertButton';
import { EstimateMenuButton } from '../components/EstimateMenuButton';
import { EstimateStatusCard } from '../components/EstimateStatusCard';
import { canChangeEstimate } from '../services/estimates';

export function EstimateScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const member = useMember();
  const canSell = usePermission('sell');
  const row = useQuery(getEstimate, String(id), useToday());
  if (!row) return <NotFoundScreen />;

  const { estimate } = row;
  const source = { estimateId: estimate.id };
  return (
    <Screen
      header={
        <Header
          title={estimate.number}
          subtitle={`${formatLocalizedDate(estimate.date)} · ${estimate.party?.name ?? t('common.walkIn')}`}
          actions={canChangeEstimate(member, row) && <EstimateMenuButton estimate={estimate} />}
        />
      }
      footer={
        <>
          <DocumentActions source={source} />
          {canSell && <ConvertButton row={row} />}
        </>
      }
    >
      <ScrollBody>
        <EstimateStatusCard row={row} />
        <DocumentPreview source={source} />
      </ScrollBody>
    </Screen>
  );
}
