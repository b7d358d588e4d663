import { hasPermission } from '../../domain';
import type { BooksContext } from '../context';
import { fetchProfile } from '../profileCache';
import type { ChangeNotice, PulledCollection, PulledDocument } from '../transport';
import { writeProgress } from './progress';
import { DOCUMENTS_PER_PAGE, hasUnreadOverlap, pullDocumentPage, storeLiveDocuments } from './pullDocuments';
import { getPulledSequence, pullVoucherPage, recomputeNextItems, VOUCHERS_PER_PAGE } from './pullVouchers';

const STAFF_COLLECTIONS: PulledCollection[] = ['items', 'parties', 'estimates', 'attachments'];
const ALL_COLLECTIONS: PulledCollection[] = [
  'items',
  'parties',
  'itemCosts',
  'accounts',
  'estimates',
  'attachments',
];
const MIN_BULK_REVISION_INTERVAL_MS = 1000;

type Source = 'profile' | PulledCollection | 'vouchers';

/** Tracks which parts of the replica may be behind the server, and pulls them one page at a time. */
export interface Puller {
  readonly collections: readonly PulledCollection[];
  recordNotice(notice: ChangeNotice): void;
  markAllStale(): void;
  hasWork(): boolean;
  hasUnreadOverlap(): boolean;
  pullNextPage(): Promise<void>;
  /** Increases the revision if pulled data has not been announced yet. */
  flushRevision(): void;
}

export function createPuller(context: BooksContext): Puller {
  const { database, replica, transport, publisher, profileCache, scheduler } = context;
  const collections = hasPermission(context.role, 'viewBooks') ? ALL_COLLECTIONS : STAFF_COLLECTIONS;
  const sourcesByPriority: Source[] = ['profile', ...collections, 'vouchers'];
  const staleSources = new Set(sourcesByPriority);
  const liveBatches: { collection: PulledCollection; documents: PulledDocument[] }[] = [];
  let latestSequence: number | null = null;
  /** Not null while a first sync computes its items. After a restart it begins again. */
  let recomputedItemKey: number | null = null;
  let hasUnannouncedData = false;
  let lastRevisionTime = -Infinity;

  const getStatus = () => publisher.store.getState().status;

  function flushRevision() {
    if (!hasUnannouncedData) return;
    hasUnannouncedData = false;
    lastRevisionTime = scheduler.getTime();
    publisher.increaseRevision();
  }

  async function pullProfile() {
    const profile = await fetchProfile(transport);
    await replica.runExclusive(() => profileCache.updateProfile(profile));
    publisher.publishProfile(profileCache.getProfile());
  }

  async function completeFirstSyncStage(stage: 'hasRecords' | 'hasHistory') {
    await replica.runExclusive(() => writeProgress(replica.writer, stage, true));
    flushRevision();
    publisher.publishStatus(stage === 'hasRecords' ? { hasRecords: true } : { historyProgress: null });
  }

  /** Returns true when more pages may follow. */
  async function pullCollection(collection: PulledCollection): Promise<boolean> {
    const documentCount = await pullDocumentPage(context, collection);
    hasUnannouncedData ||= documentCount > 0;
    if (documentCount === DOCUMENTS_PER_PAGE) return true;
    // Items have a higher priority, so they are complete when parties are.
    if (collection === 'parties' && !getStatus().hasRecords) await completeFirstSyncStage('hasRecords');
    return false;
  }

  /** Returns true when more pages may follow. */
  async function pullVouchers(): Promise<boolean> {
    if (recomputedItemKey !== null) {
      recomputedItemKey = await recomputeNextItems(context, recomputedItemKey);
      hasUnannouncedData = true;
      if (recomputedItemKey === null) await completeFirstSyncStage('hasHistory');
      // Vouchers can have been announced in the meantime.
      return true;
    }

    const voucherCount = await pullVoucherPage(context);
    hasUnannouncedData ||= voucherCount > 0;
    const isPageFull = voucherCount === VOUCHERS_PER_PAGE;
    if (getStatus().historyProgress === null) return isPageFull;

    if (isPageFull) {
      latestSequence ??= await transport.getLatestSequence();
      const loadedCount = getPulledSequence(database);
      publisher.publishStatus({
        historyProgress: { loadedCount, totalCount: Math.max(loadedCount, latestSequence) },
      });
    } else {
      recomputedItemKey = 0;
    }
    return true;
  }

  async function pullSource(source: Source) {
    // Cleared before the request, so that a change announced during it is pulled afterwards.
    staleSources.delete(source);
    try {
      if (source === 'profile') return await pullProfile();
      const hasMorePages = await (source === 'vouchers' ? pullVouchers() : pullCollection(source));
      if (hasMorePages) staleSources.add(source);
    } catch (error) {
      staleSources.add(source);
      // Part of the page may have been stored.
      hasUnannouncedData = true;
      throw error;
    }
  }

  async function pullNextPage() {
    const [liveBatch] = liveBatches;
    const source = sourcesByPriority.find((candidate) => staleSources.has(candidate));
    if (liveBatch) {
      const isBehind = await storeLiveDocuments(context, liveBatch.collection, liveBatch.documents);
      liveBatches.shift();
      hasUnannouncedData = true;
      if (isBehind) staleSources.add(liveBatch.collection);
    } else if (source) {
      await pullSource(source);
    }
    if (scheduler.getTime() - lastRevisionTime >= MIN_BULK_REVISION_INTERVAL_MS) flushRevision();
  }

  function recordNotice(notice: ChangeNotice) {
    if (notice.source === 'documents') {
      liveBatches.push(notice);
    } else if (notice.source === 'profile') {
      staleSources.add('profile');
    } else {
      latestSequence = notice.latestSequence;
      if (latestSequence > getPulledSequence(database)) staleSources.add('vouchers');
    }
  }

  return {
    collections,
    recordNotice,
    markAllStale: () => sourcesByPriority.forEach((source) => staleSources.add(source)),
    hasWork: () => liveBatches.length + staleSources.size > 0,
    hasUnreadOverlap: () => collections.some((collection) => hasUnreadOverlap(database, collection)),
    pullNextPage,
    flushRevision,
  };
}
