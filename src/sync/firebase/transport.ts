import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  updateDoc,
  writeBatch,
  type DocumentData,
  type DocumentReference,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';

import type { Business, Member, PostedVoucher, Role } from '../../domain';
import type { FirebaseClient } from '../../services/firebase';
import type { BooksId } from '../storage';
import { TransportError, type Transport } from '../transport';
import { callFunction, getCallTimeout } from './callFunction';
import { toTransportError } from './errors';
import { createBusinessQueries, stripServerFields, toPulledDocument } from './queries';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './timeout';
import { isFromServer, readLatestSequence, watchChanges } from './watchChanges';

/** A write that timed out stays queued in the SDK, which overlays it on what it reads. */
function assertFromServer<Snapshot extends { metadata: SnapshotMetadata }>(snapshot: Snapshot): Snapshot {
  if (!isFromServer(snapshot)) throw new TransportError('busy', 'The snapshot has cached or pending data');
  return snapshot;
}

export function createFirebaseTransport(
  firebase: FirebaseClient,
  { userId, businessId, role }: BooksId & { role: Role },
): Transport {
  const { auth, firestore } = firebase;
  const queries = createBusinessQueries(firestore, businessId, role);
  const closing = new AbortController();

  async function runRequest<Result>(
    send: () => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    async function sendAsUser() {
      await auth.authStateReady();
      // Under other credentials the server would refuse this user's valid changes.
      if (auth.currentUser?.uid !== userId)
        throw new TransportError('busy', `userId "${userId}" is not signed in`);
      return send();
    }
    try {
      return await runWithTimeout(sendAsUser, timeoutMs, closing.signal);
    } catch (error) {
      throw toTransportError(error);
    }
  }

  async function readQuery(query: Query): Promise<QuerySnapshot> {
    return assertFromServer(await runRequest(() => getDocsFromServer(query)));
  }

  async function readDocument(reference: DocumentReference): Promise<DocumentData | null> {
    const data = assertFromServer(await runRequest(() => getDocFromServer(reference))).data();
    return data ? stripServerFields(data) : null;
  }

  return {
    finalizeVouchers: (vouchers) =>
      runRequest(() =>
        callFunction(firebase, 'finalizeInvoiceNumber', { businessId, vouchers }, closing.signal),
      ),
    writeRecords: (records) =>
      runRequest(() => {
        const batch = writeBatch(firestore);
        for (const { collection, record } of records) {
          batch.set(doc(queries.business, collection, record.id), {
            ...record,
            serverUpdatedAt: serverTimestamp(),
          });
        }
        return batch.commit();
      }),
    writeProfile: (profile, updatedAt) =>
      runRequest(() =>
        updateDoc(queries.business, { ...profile, updatedAt, serverUpdatedAt: serverTimestamp() }),
      ),
    async uploadAttachment(request) {
      const { attachment } = await runRequest(
        () => callFunction(firebase, 'uploadAttachment', { businessId, ...request }, closing.signal),
        getCallTimeout('uploadAttachment'),
      );
      return attachment;
    },

    async getBusiness() {
      const business = await readDocument(queries.business);
      if (!business) throw new TransportError('denied', `No business has businessId "${businessId}"`);
      return business as Business;
    },
    getMembers: async () => (await readQuery(queries.members)).docs.map((member) => member.data() as Member),
    getRecord: (collection, id) => readDocument(doc(queries.business, collection, id)),
    getDocuments: async (collection, after, limit) =>
      (await readQuery(queries.queryDocumentPage(collection, after, limit))).docs.map(toPulledDocument),
    async getVouchers(afterSequence, limit) {
      const snapshot = await readQuery(queries.queryVoucherPage(afterSequence, limit));
      return snapshot.docs.map((voucher) => voucher.data() as PostedVoucher);
    },
    getLatestSequence: async () => readLatestSequence(await readQuery(queries.latestVoucher)),
    watchChanges: (collections, listener) => watchChanges(queries, collections, listener),
    close: () => closing.abort(),
  };
}
