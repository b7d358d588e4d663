import { onDocumentUpdated } from 'firebase-functions/firestore';

import { FUNCTIONS_REGION, type Business } from '../../../src/domain';
import { firestore, getBusinessReference, readData } from '../common/firestore';
import { getActiveMembers, saveMember } from './memberships';

/** Copies a business's new name into the memberships that list it. */
export const syncBusinessName = onDocumentUpdated(
  { document: 'businesses/{businessId}', region: FUNCTIONS_REGION },
  async ({ data, params: { businessId } }) => {
    if (data?.before.get('name') === data?.after.get('name')) return;

    await firestore.runTransaction(async (transaction) => {
      // Events can arrive out of order, so the name comes from the stored document.
      const business = readData<Business>(await transaction.get(getBusinessReference(businessId)));
      if (!business) return;
      for (const member of await getActiveMembers(transaction, businessId))
        saveMember(transaction, business, member);
    });
  },
);
