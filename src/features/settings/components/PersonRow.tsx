import { Avatar, Badge, Column, ListRow, Row, Text } from '../../../components';
import type { Member, Role } from '../../../domain';
import { useTranslation } from '../../../i18n';
import type { Tone } from '../../../theme';

const ROLE_TONES: Record<Role, Tone> = { owner: 'success', staff: 'primary', accountant: 'accent' };

interface PersonRowProps {
  person: Pick<Member, 'displayName' | 'email' | 'role'>;
  isCurrentUser?: boolean;
  onPress: () => void;
}

/** A member or an invitation in the staff list. */
export function PersonRow({ person: { displayName, email, role }, isCurrentUser, onPress }: PersonRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={isCurrentUser ? t('settings.staff.you', { name: displayName }) : displayName}
      subtitle={
        <Column gap="xs">
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
          <Row>
            <Badge tone={ROLE_TONES[role]} label={t(`common.roles.${role}`)} />
          </Row>
        </Column>
      }
      leading={<Avatar name={displayName} />}
      onPress={onPress}
    />
  );
}
