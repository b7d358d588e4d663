import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

import type { Business, Voucher } from '../../../src/domain';
import { addServerTimestamp, firestore, getBusinessReference, readData } from '../common/firestore';
import type { BusinessCollection, BusinessDocuments, BusinessTransaction, VoucherStore } from './store';

const MAX_IN_FILTER_VALUES = 30;

/** Devices page through these collections by `serverUpdatedAt`. */
const TIMESTAMPED_COLLECTIONS: BusinessCollection[] = ['parties', 'items', 'accounts'];

/** Most businesses have no document in these, and a missing document is still a billed read. */
const SPARSE_COLLECTIONS: BusinessCollection[] = ['rejectedVouchers', 'discardedVouchers'];

function wrapTransaction(transaction: Transaction, business: DocumentReference): BusinessTransaction {
  async function isCollectionEmpty(collection: BusinessCollection): Promise<boolean> {
    return (await transaction.get(business.collection(collection).select().limit(1))).empty;
  }

  return {
    getBusiness: async () => readData<Business>(await transaction.get(business)),

    async getAll<Collection extends BusinessCollection>(collection: Collection, ids: readonly string[]) {
      const isSparseBatch = ids.length > 1 && SPARSE_COLLECTIONS.includes(collection);
      if (isSparseBatch && (await isCollectionEmpty(collection))) return new Map();

      const references = uniq(ids).map((id) => business.collection(collection).doc(id));
      const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
      const documents = new Map<string, BusinessDocuments[Collection]>();
      for (const snapshot of snapshots) {
        const document = readData<BusinessDocuments[Collection]>(snapshot);
        if (document) documents.set(snapshot.id, document);
      }
      return documents;
    },

    async findVouchers(field, ids) {
      const results = await Promise.all(
        chunk(uniq(ids), MAX_IN_FILTER_VALUES).map((values) =>
          transaction.get(business.collection('vouchers').where(field, 'in', values)),
        ),
      );
      return results.flatMap((result) => result.docs.map((snapshot) => snapshot.data() as Voucher));
    },

    set(collection, id, document) {
      const data = TIMESTAMPED_COLLECTIONS.includes(collection) ? addServerTimestamp(document) : document;
      transaction.set(business.collection(collection).doc(id), data);
    },

    delete(collection, id) {
      transaction.delete(business.collection(collection).doc(id));
    },
  };
}

export const firestoreVoucherStore: VoucherStore = {
  runTransaction: (businessId, operation) =>
    firestore.runTransaction((transaction) =>
      operation(wrapTransaction(transaction, getBusinessReference(businessId))),
    ),
};
