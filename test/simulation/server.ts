import sortBy from 'lodash/sortBy';

import { finalizeVouchers } from '../../functions/src/vouchers/finalizeVouchers';
import { resolveVoucher } from '../../functions/src/vouchers/resolveVoucher';
import type { VoucherStore } from '../../functions/src/vouchers/store';
import type { BusinessProfile, CollectionRecord, Membership, Role, Voucher } from '../../src/domain';
import { TransportError, type PulledCollection, type PulledDocument } from '../../src/sync/transport';
import { buildBusiness } from '../support/builders';
import { createMemoryVoucherStore } from '../support/serverMemoryStore';
import type { Faults } from './faults';
import type { Timeline } from './timeline';

const MAX_CLOCK_LEAD_MS = 5 * 60_000;
const LATE_COMMIT_MS = 4 * 60_000;
const ALL_ROLES: Role[] = ['owner', 'staff', 'accountant'];

export interface ServerOptions {
  /** Replaces the store that finalisation uses, to check that the simulation detects a broken server. */
  wrapStore?(store: VoucherStore): VoucherStore;
}

export type Server = ReturnType<typeof createServer>;

/** One business in memory: the functions' own finalisation, and a model of firestore.rules. */
export function createServer(
  timeline: Timeline,
  faults: Faults,
  { wrapStore = (store) => store }: ServerOptions,
) {
  const { documents, state, store: memoryStore } = createMemoryVoucherStore(buildBusiness());
  const store = wrapStore(memoryStore);
  const businessId = state.business.id;
  const { items, parties, accounts } = documents;
  const collections = {
    items,
    parties,
    accounts,
    itemCosts: new Map(),
    estimates: new Map(),
    attachments: new Map(),
  };
  const timestampsByDocument = new WeakMap<object, number>();
  const listeners = new Set<() => void>();
  /** Every distinct version that each voucher id has had. */
  const voucherVersions = new Map<string, Set<Voucher>>();
  let lastTimeMicros = 0;

  /** Gives the documents of one write their shared timestamp, and notifies the listeners. */
  function commitWrite() {
    lastTimeMicros = Math.max(lastTimeMicros + 1, timeline.getTime() * 1000);
    const timeMicros = lastTimeMicros - (faults.shouldInject('lateCommit') ? LATE_COMMIT_MS * 1000 : 0);
    for (const document of Object.values(collections).flatMap((collection) => [...collection.values()])) {
      if (!timestampsByDocument.has(document)) timestampsByDocument.set(document, timeMicros);
    }
    for (const [id, voucher] of documents.vouchers) {
      voucherVersions.set(id, (voucherVersions.get(id) ?? new Set()).add(voucher));
    }
    listeners.forEach((listener) => listener());
  }

  function getRole(userId: string): Role | null {
    const member = documents.members.get(userId);
    return member?.removedAt === null ? member.role : null;
  }

  function assertAllowed(isAllowed: boolean) {
    if (!isAllowed) throw new TransportError('denied', 'The rules deny the request');
  }

  const assertRole = (userId: string, roles = ALL_ROLES) => assertAllowed(roles.includes(getRole(userId)));

  /** A query that was built for `queryRole` is denied once the user may see less. */
  const assertCanQuery = (userId: string, queryRole: Role) =>
    assertRole(userId, queryRole === 'staff' ? ALL_ROLES : ['owner', 'accountant']);

  const isLatestEdit = (updatedAt: number, stored?: { updatedAt: number }) =>
    updatedAt >= (stored?.updatedAt ?? 0) && updatedAt <= timeline.getTime() + MAX_CLOCK_LEAD_MS;

  function canWrite(userId: string, { collection, record }: CollectionRecord): boolean {
    const stored = collections[collection].get(record.id);
    const isCounterRecord =
      collection === 'estimates' || (collection === 'parties' && record.type === 'customer');
    const role = getRole(userId);
    return (
      (role === 'owner' || (role === 'staff' && isCounterRecord && record.createdBy === userId)) &&
      record.createdBy === (stored?.createdBy ?? userId) &&
      isLatestEdit(record.updatedAt, stored)
    );
  }

  /** A null `role` removes the member. */
  function setRole(userId: string, role: Role | null) {
    const now = timeline.getTime();
    if (getRole(userId) === 'staff' && role !== 'staff')
      documents.revocations.set(userId, { revokedAt: now });
    const member = {
      userId,
      email: `${userId}@tarazu.test`,
      displayName: userId,
      ...documents.members.get(userId),
    };
    documents.members.set(
      userId,
      role ? { ...member, role, removedAt: null } : { ...member, removedAt: now },
    );
    commitWrite();
  }

  setRole('owner', 'owner');

  return {
    businessId,
    documents,
    collections,
    state,
    voucherVersions,
    listeners,
    getRole,
    setRole,
    assertRole,

    getMemberships(userId: string): Membership[] {
      const role = getRole(userId);
      return role ? [{ businessId, businessName: 'Sample Stores', role }] : [];
    },
    async finalizeVouchers(userId: string, vouchers: Voucher[]) {
      const results = await finalizeVouchers(store, {
        businessId,
        userId,
        vouchers,
        now: timeline.getTime(),
      });
      if (vouchers.length > 0) commitWrite();
      return { results, serverTime: timeline.getTime() };
    },
    async resolveVoucher(voucherId: string, action: 'post' | 'discard') {
      await resolveVoucher(store, { businessId, voucherId, action, now: timeline.getTime() });
      commitWrite();
    },
    writeRecords(userId: string, records: CollectionRecord[]) {
      assertAllowed(records.every((record) => canWrite(userId, record)));
      records.forEach(({ collection, record }) => collections[collection].set(record.id, { ...record }));
      commitWrite();
    },
    writeProfile(userId: string, fields: Partial<BusinessProfile>, updatedAt: number) {
      assertAllowed(getRole(userId) === 'owner' && isLatestEdit(updatedAt, state.business));
      state.business = { ...state.business, ...fields, updatedAt };
      commitWrite();
    },
    uploadAttachment(userId: string, id: string, voucherId: string | null) {
      assertRole(userId, ['owner', 'staff']);
      if (voucherId !== null && !documents.vouchers.has(voucherId)) {
        throw new TransportError('failed', `No voucher has voucherId "${voucherId}"`, 'voucherMissing');
      }
      if (collections.attachments.get(id)?.removedAt) {
        throw new TransportError('failed', `attachmentId "${id}" was removed`, 'attachmentRemoved');
      }
      if (!collections.attachments.has(id)) {
        const createdAt = timeline.getTime();
        collections.attachments.set(id, {
          id,
          voucherId,
          mimeType: 'image/png',
          sizeBytes: 1,
          createdBy: userId,
          createdAt,
        });
        commitWrite();
      }
      return collections.attachments.get(id);
    },
    removeAttachment(userId: string, id: string) {
      assertRole(userId, ['owner', 'staff']);
      if (collections.attachments.get(id)?.removedAt) return;
      collections.attachments.set(id, { id, removedBy: userId, removedAt: timeline.getTime() });
      commitWrite();
    },
    /** In (timestamp, id) order. */
    listDocuments(userId: string, queryRole: Role, collection: PulledCollection): PulledDocument[] {
      assertCanQuery(userId, queryRole);
      const pulledDocuments = [...collections[collection].values()]
        .filter((data) => queryRole !== 'staff' || data.type !== 'supplier')
        .map((data) => ({ id: data.id, timeMicros: timestampsByDocument.get(data), data }));
      return sortBy(pulledDocuments, ['timeMicros', 'id']);
    },
    /** In sequence order. */
    listVouchers(userId: string, queryRole: Role) {
      assertCanQuery(userId, queryRole);
      const vouchers = queryRole === 'staff' ? documents.staffVouchers : documents.vouchers;
      return sortBy([...vouchers.values()], 'sequence');
    },
  };
}
