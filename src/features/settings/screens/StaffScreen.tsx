import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { FloatingButton, Header, Notice, RowGroup, Screen, ScrollBody, Section } from '../../../components';
import { ROLES, type Member } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { requirePermission, useBooksState, useBusiness, useIsOnline } from '../../session';
import { HeldVouchersNotice } from '../components/HeldVouchersNotice';
import { InvitationList } from '../components/InvitationList';
import { MemberSheet } from '../components/MemberSheet';
import { PersonRow } from '../components/PersonRow';
import { RenameSheet } from '../components/RenameSheet';

function Staff() {
  const { t } = useTranslation();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const members = useBooksState((state) => state.members);
  const [selection, setSelection] = useState<{ member: Member; isRenaming: boolean } | null>(null);
  const activeMembers = sortBy(
    members.filter(({ removedAt }) => removedAt === null),
    [({ role }) => ROLES.indexOf(role), 'displayName'],
  );

  function renderSheet({ member, isRenaming }: NonNullable<typeof selection>) {
    const closeSheet = () => setSelection(null);
    // The owner's role and membership cannot change.
    if (isRenaming || member.role === 'owner') return <RenameSheet member={member} onClose={closeSheet} />;
    const startRenaming = () => setSelection({ member, isRenaming: true });
    return <MemberSheet member={member} role={member.role} onRename={startRenaming} onClose={closeSheet} />;
  }

  return (
    <Screen
      header={<Header title={t('settings.staff.title')} subtitle={business.name} />}
      floatingButton={
        isOnline && (
          <FloatingButton
            label={t('settings.invitations.invite')}
            onPress={() => router.push(routes.inviteStaff)}
          />
        )
      }
    >
      <ScrollBody>
        {!isOnline && (
          <Notice tone="neutral" icon="cloud-offline-outline" message={t('settings.staff.offline')} />
        )}
        <HeldVouchersNotice />
        <Section title={t('settings.staff.members')}>
          <RowGroup>
            {activeMembers.map((member) => (
              <PersonRow
                key={member.userId}
                person={member}
                isCurrentUser={member.role === 'owner'}
                onPress={() => setSelection({ member, isRenaming: false })}
              />
            ))}
          </RowGroup>
        </Section>
        <InvitationList hasStaff={activeMembers.length > 1} />
      </ScrollBody>
      {selection && renderSheet(selection)}
    </Screen>
  );
}

export const StaffScreen = requirePermission('manage', Staff);
