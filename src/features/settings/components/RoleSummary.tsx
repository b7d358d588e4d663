import { IconTile, ListRow, RowGroup } from '../../../components';
import type { InvitedRole } from '../../../domain';
import { useTranslation } from '../../../i18n';

/** A role's name with what it allows. */
export function RoleSummary({ role }: { role: InvitedRole }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={t(`common.roles.${role}`)}
        subtitle={t(`settings.roles.${role}`)}
        leading={
          role === 'staff' ? (
            <IconTile name="receipt-outline" />
          ) : (
            <IconTile name="calculator-outline" tone="accent" />
          )
        }
      />
    </RowGroup>
  );
}
