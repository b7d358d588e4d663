import {
  FieldPath,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type ReadOptions,
  type Transaction,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

import type { Business, Voucher } from '../../../src/domain';
import {
  fromFirestoreDocument,
  toFirestoreDocument,
  toStaffDocument,
} from '../../../src/domain/voucher/firestoreDocument';
import { addServerTimestamp, firestore, getBusinessReference, readData } from '../common/firestore';
import type { BusinessCollection, BusinessDocuments, BusinessTransaction, VoucherStore } from './store';

const MAX_FILTER_VALUES = 30;

/** Devices page through these collections by `serverUpdatedAt`. */
const TIMESTAMPED_COLLECTIONS: BusinessCollection[] = ['parties', 'items', 'accounts'];

/** Most businesses have no document in these, and a missing document is still a billed read. */
const SPARSE_COLLECTIONS: BusinessCollection[] = ['rejectedVouchers', 'discardedVouchers'];

const VOUCHER_COLLECTIONS: BusinessCollection[] = ['vouchers', 'staffVouchers'];

function encodeDocument(collection: BusinessCollection, document: object): object {
  if (collection === 'vouchers') return toFirestoreDocument(document as Voucher);
  if (collection === 'staffVouchers') return toStaffDocument(document as Voucher);
  return TIMESTAMPED_COLLECTIONS.includes(collection) ? addServerTimestamp(document) : document;
}

/** `snapshot` must exist. */
function decodeDocument<Collection extends BusinessCollection>(
  collection: Collection,
  snapshot: DocumentSnapshot,
): BusinessDocuments[Collection] {
  const data = readData<DocumentData>(snapshot) ?? {};
  const document = VOUCHER_COLLECTIONS.includes(collection) ? fromFirestoreDocument(data) : data;
  return document as BusinessDocuments[Collection];
}

function wrapTransaction(transaction: Transaction, business: DocumentReference): BusinessTransaction {
  async function isCollectionEmpty(collection: BusinessCollection): Promise<boolean> {
    return (await transaction.get(business.collection(collection).select().limit(1))).empty;
  }

  async function getExistingSnapshots(
    collection: BusinessCollection,
    ids: readonly string[],
    options: ReadOptions = {},
  ): Promise<DocumentSnapshot[]> {
    const references = uniq(ids).map((id) => business.collection(collection).doc(id));
    const snapshots = references.length > 0 ? await transaction.getAll(...references, options) : [];
    return snapshots.filter((snapshot) => snapshot.exists);
  }

  async function findDocuments<Collection extends BusinessCollection>(
    collection: Collection,
    field: string,
    operator: 'in' | 'array-contains-any',
    ids: readonly string[],
  ): Promise<BusinessDocuments[Collection][]> {
    const results = await Promise.all(
      chunk(uniq(ids), MAX_FILTER_VALUES).map((values) =>
        transaction.get(business.collection(collection).where(field, operator, values)),
      ),
    );
    return results.flatMap((result) => result.docs.map((snapshot) => decodeDocument(collection, snapshot)));
  }

  return {
    getBusiness: async () => readData<Business>(await transaction.get(business)),

    async getAll<Collection extends BusinessCollection>(collection: Collection, ids: readonly string[]) {
      const isSparseBatch = ids.length > 1 && SPARSE_COLLECTIONS.includes(collection);
      if (isSparseBatch && (await isCollectionEmpty(collection))) return new Map();

      const snapshots = await getExistingSnapshots(collection, ids);
      return new Map(snapshots.map((snapshot) => [snapshot.id, decodeDocument(collection, snapshot)]));
    },

    async findExistingIds(collection, ids) {
      const snapshots = await getExistingSnapshots(collection, ids, { fieldMask: [] });
      return new Set(snapshots.map((snapshot) => snapshot.id));
    },

    findVouchers: (field, ids) => findDocuments('vouchers', field, 'in', ids),

    findOpeningStocks: (itemIds) => findDocuments('openingStocks', 'itemIds', 'array-contains-any', itemIds),

    async listOpeningVouchers(afterId, limit) {
      const firstPage = business
        .collection('vouchers')
        .where('type', '==', 'opening')
        .orderBy(FieldPath.documentId())
        .limit(limit);
      const result = await transaction.get(afterId === null ? firstPage : firstPage.startAfter(afterId));
      return result.docs.map((snapshot) => decodeDocument('vouchers', snapshot));
    },

    set(collection, id, document) {
      transaction.set(business.collection(collection).doc(id), encodeDocument(collection, document));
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
