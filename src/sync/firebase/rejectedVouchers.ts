import { collection, getDocsFromServer, orderBy, query } from 'firebase/firestore';

import type { RejectedVoucher } from '../../domain';
import type { FirebaseClient } from '../../services/firebase';
import { runWithTimeout } from './timeout';

/** Returns the vouchers that wait for the owner's decision, in the order of their arrival. */
export async function getRejectedVouchers(
  firebase: FirebaseClient,
  businessId: string,
): Promise<RejectedVoucher[]> {
  const rejectedVouchers = collection(firebase.firestore, 'businesses', businessId, 'rejectedVouchers');
  const snapshot = await runWithTimeout(() =>
    getDocsFromServer(query(rejectedVouchers, orderBy('receivedAt'))),
  );
  return snapshot.docs.map((document) => document.data() as RejectedVoucher);
}
