import { EmptyState, Header, Screen, ScrollBody } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ReportName } from '../model';

/** Replaces a report during a first sync, which loads the newest vouchers last and computes stock at its end. */
export function RestoringReport({ name }: { name: ReportName }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t(`reports.names.${name}`)} />}>
      <ScrollBody>
        <EmptyState
          icon="cloud-download-outline"
          title={t('reports.restoring.title')}
          message={t('reports.restoring.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
