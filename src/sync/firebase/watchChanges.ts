import { onSnapshot, type Query, type QuerySnapshot, type SnapshotMetadata } from 'firebase/firestore';

import type { ChangeListener, PulledCollection, PulledDocument, Unsubscribe } from '../transport';
import { toPulledDocument, type BusinessQueries } from './queries';

/** Without this option, no event fires when the server confirms a cached or pending snapshot. */
export const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function isFromServer({ metadata }: { metadata: SnapshotMetadata }): boolean {
  return !metadata.fromCache && !metadata.hasPendingWrites;
}

export function readLatestSequence(snapshot: QuerySnapshot): number {
  return snapshot.docs[0]?.get('sequence') ?? 0;
}

const formatVersion = ({ id, timeMicros }: PulledDocument) => `${id}@${timeMicros}`;

export function watchChanges(
  queries: BusinessQueries,
  collections: readonly PulledCollection[],
  { onChange, onDisconnect, onError }: ChangeListener,
): Unsubscribe {
  function watchQuery(query: Query, onServerSnapshot: (snapshot: QuerySnapshot) => void): Unsubscribe {
    return onSnapshot(query, LISTEN_OPTIONS, {
      next: (snapshot) => isFromServer(snapshot) && onServerSnapshot(snapshot),
      error: onError,
    });
  }

  function watchCollection(collection: PulledCollection): Unsubscribe {
    // `docChanges` is relative to the previous snapshot, which may have been ignored.
    let deliveredVersions: string[] = [];
    return watchQuery(queries.queryRecentDocuments(collection), (snapshot) => {
      const recentDocuments = snapshot.docs.map(toPulledDocument);
      const documents = recentDocuments.filter(
        (document) => !deliveredVersions.includes(formatVersion(document)),
      );
      deliveredVersions = recentDocuments.map(formatVersion);
      if (documents.length > 0) onChange({ source: 'documents', collection, documents });
    });
  }

  const subscriptions = [
    onSnapshot(queries.business, LISTEN_OPTIONS, {
      next(snapshot) {
        if (isFromServer(snapshot)) onChange({ source: 'profile' });
        else if (snapshot.metadata.fromCache) onDisconnect();
      },
      error: onError,
    }),
    watchQuery(queries.members, () => onChange({ source: 'profile' })),
    watchQuery(queries.latestVoucher, (snapshot) =>
      onChange({ source: 'vouchers', latestSequence: readLatestSequence(snapshot) }),
    ),
    ...collections.map(watchCollection),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
