import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  Timestamp,
  where,
  type DocumentData,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { hasPermission, type Role } from '../../domain';
import type { PullCursor, PulledCollection, PulledDocument } from '../transport';

const TIMESTAMP_FIELD = 'serverUpdatedAt';
const MICROS_PER_SECOND = 1_000_000;
/** The listener shows a write that commits behind the cursor, as long as it is among this many. */
const RECENT_DOCUMENT_COUNT = 20;

/** Rules are not filters: a query is denied unless it selects only what staff may read. */
const STAFF_FILTERS: Partial<Record<PulledCollection, QueryConstraint>> = {
  parties: where('type', '==', 'customer'),
  attachments: where('isVisibleToStaff', '==', true),
};

/** Removes the fields that exist only for queries and rules. */
export function stripServerFields({
  serverUpdatedAt,
  isVisibleToStaff,
  ...data
}: DocumentData): DocumentData {
  return data;
}

export function toPulledDocument(snapshot: QueryDocumentSnapshot): PulledDocument {
  const data = snapshot.data();
  const { seconds, nanoseconds }: Timestamp = data[TIMESTAMP_FIELD];
  const timeMicros = seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / 1000);
  return { id: snapshot.id, timeMicros, data: stripServerFields(data) };
}

function createStartConstraint({ timeMicros, id }: PullCursor): QueryConstraint {
  const timestamp = new Timestamp(
    Math.floor(timeMicros / MICROS_PER_SECOND),
    (timeMicros % MICROS_PER_SECOND) * 1000,
  );
  return id === null ? startAt(timestamp) : startAfter(timestamp, id);
}

export type BusinessQueries = ReturnType<typeof createBusinessQueries>;

/** The references and queries of one business that `role` may read. */
export function createBusinessQueries(firestore: Firestore, businessId: string, role: Role) {
  const business = doc(firestore, 'businesses', businessId);
  const canViewBooks = hasPermission(role, 'viewBooks');
  const vouchers = collection(business, canViewBooks ? 'vouchers' : 'staffVouchers');

  function queryDocuments(name: PulledCollection, ...constraints: QueryConstraint[]): Query {
    const filter = canViewBooks ? undefined : STAFF_FILTERS[name];
    return query(collection(business, name), ...(filter ? [filter] : []), ...constraints);
  }

  return {
    business,
    members: collection(business, 'members'),
    latestVoucher: query(vouchers, orderBy('sequence', 'desc'), limit(1)),
    queryVoucherPage: (afterSequence: number, count: number) =>
      query(vouchers, orderBy('sequence'), startAfter(afterSequence), limit(count)),
    queryDocumentPage: (name: PulledCollection, after: PullCursor | null, count: number) =>
      queryDocuments(
        name,
        orderBy(TIMESTAMP_FIELD),
        orderBy(documentId()),
        ...(after ? [createStartConstraint(after)] : []),
        limit(count),
      ),
    queryRecentDocuments: (name: PulledCollection) =>
      queryDocuments(name, orderBy(TIMESTAMP_FIELD, 'desc'), limit(RECENT_DOCUMENT_COUNT)),
  };
}
