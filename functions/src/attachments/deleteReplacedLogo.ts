import { onDocumentUpdated } from 'firebase-functions/firestore';

import { FUNCTIONS_REGION, type Business } from '../../../src/domain';
import { firestore, getBusinessReference, readData } from '../common/firestore';
import { deleteAttachment, getAttachmentCollection, type StoredAttachment } from './storage';

/** Deletes a business's logo once its profile names another one, or none. */
export const deleteReplacedLogo = onDocumentUpdated(
  { document: 'businesses/{businessId}', region: FUNCTIONS_REGION },
  async ({ data, params: { businessId } }) => {
    const logoId: string | null | undefined = data?.before.get('logoAttachmentId');
    if (!logoId || logoId === data?.after.get('logoAttachmentId')) return;

    const reference = getAttachmentCollection(businessId).doc(logoId);
    await firestore.runTransaction(async (transaction) => {
      const business = readData<Business>(await transaction.get(getBusinessReference(businessId)));
      const attachment = readData<StoredAttachment>(await transaction.get(reference));
      // The profile can name the logo again by now, and the rules also let it name a voucher's proof.
      const isUnusedLogo = attachment?.voucherId === null && business?.logoAttachmentId !== logoId;
      if (isUnusedLogo) deleteAttachment(transaction, reference, attachment);
    });
  },
);
