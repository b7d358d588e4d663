import { useEffect } from 'react';

import { i18n } from '../../i18n';
import { useServices } from '../../services';
import type { SessionEvent } from '../../sync/types';
import { useSession } from '../session';
import { describeRefusal } from '../settings/services/changeDescriptions';
import { describeJoining } from '../settings/services/membershipText';

function describeEvent(event: SessionEvent): string {
  if (event.type === 'joinedBusiness') {
    return `${describeJoining(event.membership)} ${i18n.t('settings.switching.joinedHint')}`;
  }
  const reason = describeRefusal(event.rejected);
  return i18n.t('settings.switching.refused', { name: event.membership.businessName, reason });
}

/** Shows a toast for each event of a business that is not on screen. */
export function useSessionEvents(): void {
  const session = useSession();
  const { feedback } = useServices();
  useEffect(
    () => session.subscribe((event) => feedback.showToast(describeEvent(event))),
    [session, feedback],
  );
}
