import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Invitation } from '../../../domain';
import { useServices } from '../../../services';
import { callFunction } from '../../../sync/firebase/callFunction';
import { useBooksState, useBusiness, useIsOnline } from '../../session';

/** Loads the open invitations on focus, on reconnection and when a member joins. They start as null. */
export function useInvitations() {
  const { firebase } = useServices();
  const businessId = useBusiness().id;
  const members = useBooksState((state) => state.members);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [reloadCount, setReloadCount] = useState(0);
  const [invitations, setInvitations] = useState<Invitation[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isOnline || !isFocused) return;
    const controller = new AbortController();
    callFunction(firebase, 'listInvitations', { businessId }, { signal: controller.signal }).then(
      (response) => {
        setInvitations(response.invitations);
        setHasFailed(false);
      },
      () => !controller.signal.aborted && setHasFailed(true),
    );
    return () => controller.abort();
  }, [firebase, businessId, isOnline, isFocused, members, reloadCount]);

  function reloadInvitations() {
    setHasFailed(false);
    setReloadCount((count) => count + 1);
  }

  return { invitations, hasFailed, reloadInvitations };
}
