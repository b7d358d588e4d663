import {
  disableNetwork,
  doc,
  enableNetwork,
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

import type { Business, CallableName, Callables, Member, PostedVoucher, Role } from '../../domain';
import { fromFirestoreDocument } from '../../domain/voucher/firestoreDocument';
import type { FirebaseClient } from '../../services/firebase';
import type { BooksId } from '../storage';
import { isUnreachableError, TransportError, type Transport } from '../transport';
import { callFunction } from './callFunction';
import { toTransportError } from './errors';
import { createBusinessQueries, stripServerFields, toPulledDocument } from './queries';
import { createEscalatingTimeout, MAX_TIMEOUT_MS, REQUEST_TIMEOUT_MS, runWithTimeout } from './timeout';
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

  const runWithEscalatingTimeout = createEscalatingTimeout();

  async function runRequest<Result>(send: () => Promise<Result>, timeoutMs: number): Promise<Result> {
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

  function runFirestoreRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    return runWithEscalatingTimeout((timeoutMs) => runRequest(send, timeoutMs));
  }

  function runCallable<Name extends CallableName>(
    name: Name,
    request: Callables[Name]['request'],
    timeoutMs: number,
  ) {
    return runRequest(
      () => callFunction(firebase, name, request, { timeoutMs, signal: closing.signal }),
      timeoutMs,
    );
  }

  async function runRead<Snapshot extends { metadata: SnapshotMetadata }>(read: () => Promise<Snapshot>) {
    try {
      return assertFromServer(await runFirestoreRequest(read));
    } catch (error) {
      // The SDK cannot cancel a read, and a retry would join the stalled one. Going offline ends it.
      if (isUnreachableError(error) && !closing.signal.aborted) {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }
      throw error;
    }
  }

  function readQuery(query: Query): Promise<QuerySnapshot> {
    return runRead(() => getDocsFromServer(query));
  }

  async function readDocument(reference: DocumentReference): Promise<DocumentData | null> {
    const data = (await runRead(() => getDocFromServer(reference))).data();
    return data ? stripServerFields(data) : null;
  }

  return {
    finalizeVouchers(vouchers) {
      const send = (timeoutMs: number) =>
        runCallable('finalizeInvoiceNumber', { businessId, vouchers }, timeoutMs);
      // An empty call only checks the connection, and says nothing about its speed.
      return vouchers.length === 0 ? send(REQUEST_TIMEOUT_MS) : runWithEscalatingTimeout(send);
    },
    writeRecords: (records) =>
      runFirestoreRequest(() => {
        const batch = writeBatch(firestore);
        for (const { collection, record } of records) {
          batch.set(doc(queries.business, collection, record.id), {
            ...record,
            serverUpdatedAt: serverTimestamp(),
          });
        }
        return batch.commit();
      }),
    writeProfile: (fields, updatedAt) =>
      runFirestoreRequest(() =>
        updateDoc(queries.business, { ...fields, updatedAt, serverUpdatedAt: serverTimestamp() }),
      ),
    uploadAttachment: async (request) =>
      (await runCallable('uploadAttachment', { businessId, ...request }, MAX_TIMEOUT_MS)).attachment,
    async removeAttachment(attachmentId) {
      await runCallable('removeAttachment', { businessId, attachmentId }, REQUEST_TIMEOUT_MS);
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
      return snapshot.docs.map((voucher) => fromFirestoreDocument<PostedVoucher>(voucher.data()));
    },
    getLatestSequence: async () => readLatestSequence(await readQuery(queries.latestVoucher)),
    watchChanges: (collections, listener) => watchChanges(queries, collections, listener),
    close: () => closing.abort(),
  };
}
