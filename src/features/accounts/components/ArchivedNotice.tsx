import { Button, Notice } from '../../../components';
import { useTranslation } from '../../../i18n';

/** Leave out `onRestore` for a role that cannot restore the record. */
export function ArchivedNotice({ onRestore }: { onRestore?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="archive-outline"
      message={t('parties.archive.notice')}
      trailing={onRestore && <Button isCompact label={t('parties.archive.restore')} onPress={onRestore} />}
    />
  );
}
