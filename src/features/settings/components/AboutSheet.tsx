import { Column, IconTile, ListRow, Logo, Row, RowGroup, Sheet, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';

export function AboutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { appVersion, privacyPolicyUrl, links } = useServices();
  return (
    <Sheet title={t('settings.about.title')} onClose={onClose}>
      <Row gap="lg">
        <Logo size={64} />
        <Column fills>
          <Text variant="bodyStrong">{t('settings.about.description')}</Text>
          <Text variant="label" color="textSecondary" selectable>
            {t('settings.about.version', { version: appVersion })}
          </Text>
        </Column>
      </Row>
      <RowGroup>
        <ListRow
          title={t('settings.about.offlineTitle')}
          subtitle={t('settings.about.offline')}
          leading={<IconTile name="cloud-done-outline" tone="success" />}
        />
        <ListRow
          title={t('settings.about.privacyTitle')}
          subtitle={t('settings.about.privacy')}
          leading={<IconTile name="lock-closed-outline" />}
        />
        {privacyPolicyUrl && (
          <ListRow
            title={t('settings.about.privacyPolicy')}
            leading={<IconTile name="document-text-outline" tone="neutral" />}
            onPress={() => void links.openUrl(privacyPolicyUrl)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
