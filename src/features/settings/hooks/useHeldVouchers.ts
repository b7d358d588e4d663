import { collection, onSnapshot } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';
import { useEffect, useState } from 'react';

import type { RejectedVoucher, Voucher } from '../../../domain';
import { useServices } from '../../../services';
import { isFromServer, LISTEN_OPTIONS } from '../../../sync/firebase/watchChanges';
import { useBusiness, useIsOnline, usePermission } from '../../session';

/**
 * Watches the vouchers that the server holds for the owner's decision, in the order of their creation.
 * `vouchers` is null until the server has answered, and always for other roles.
 */
export function useHeldVouchers() {
  const { firestore } = useServices().firebase;
  const businessId = useBusiness().id;
  const isOwner = usePermission('manage');
  const isOnline = useIsOnline();
  const [vouchers, setVouchers] = useState<Voucher[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isOwner || !isOnline || hasFailed) return;
    return onSnapshot(collection(firestore, 'businesses', businessId, 'rejectedVouchers'), LISTEN_OPTIONS, {
      next(snapshot) {
        if (!isFromServer(snapshot)) return;
        const heldVouchers = snapshot.docs.map((document) => (document.data() as RejectedVoucher).voucher);
        setVouchers(sortBy(heldVouchers, 'createdAt'));
      },
      error: () => setHasFailed(true),
    });
  }, [firestore, businessId, isOwner, isOnline, hasFailed]);

  return { vouchers, heldCount: vouchers?.length ?? 0, hasFailed, retry: () => setHasFailed(false) };
}
