import { useState } from 'react';

import { Button, EmptyState, Notice, RowGroup, Section, SkeletonRows } from '../../../components';
import type { Invitation } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useIsOnline } from '../../session';
import { useInvitations } from '../hooks/useInvitations';
import { InvitationSheet } from './InvitationSheet';
import { PersonRow } from './PersonRow';

/** The open invitations. With none, and unless `hasStaff`, it explains what an invitation is for. */
export function InvitationList({ hasStaff }: { hasStaff: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { invitations, hasFailed, reloadInvitations } = useInvitations();
  const [selected, setSelected] = useState<Invitation | null>(null);

  if (hasFailed && isOnline) {
    const retryButton = (
      <Button isCompact variant="text" label={t('common.retry')} onPress={reloadInvitations} />
    );
    return <Notice tone="danger" message={t('settings.invitations.loadFailed')} trailing={retryButton} />;
  }
  if (invitations === null) return isOnline && <SkeletonRows rowCount={1} />;
  if (invitations.length === 0) {
    return (
      !hasStaff && (
        <EmptyState
          icon="people-outline"
          title={t('settings.staff.emptyTitle')}
          message={t('settings.staff.empty')}
        />
      )
    );
  }
  return (
    <Section title={t('settings.invitations.title')}>
      <RowGroup>
        {invitations.map((invitation) => (
          <PersonRow key={invitation.email} person={invitation} onPress={() => setSelected(invitation)} />
        ))}
      </RowGroup>
      {selected && (
        <InvitationSheet
          invitation={selected}
          onChanged={reloadInvitations}
          onClose={() => setSelected(null)}
        />
      )}
    </Section>
  );
}
