import { Button, Card, Section, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useExportAllData } from '../../reports/hooks/useExportAllData';
import { useBusiness, usePermission } from '../../session';

/** Offers an owner the export before deletion. Only the open business can be exported. */
export function ExportFirstCard({ ownsOtherBusinesses }: { ownsOtherBusinesses: boolean }) {
  const { t } = useTranslation();
  const { name } = useBusiness();
  const ownsOpenBusiness = usePermission('manage');
  const { exportAllData, progressSheet } = useExportAllData();
  return (
    <Section title={t('settings.deletion.exportTitle')}>
      <Card>
        {ownsOpenBusiness && (
          <>
            <Text variant="label">{t('settings.deletion.exportMessage', { name })}</Text>
            <Button
              variant="secondary"
              icon="download-outline"
              label={t('settings.export.title')}
              onPress={exportAllData}
            />
          </>
        )}
        {ownsOtherBusinesses && <Text variant="label">{t('settings.deletion.exportOthers')}</Text>}
      </Card>
      {progressSheet}
    </Section>
  );
}
