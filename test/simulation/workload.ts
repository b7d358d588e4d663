import { listAttachments, listRecords, listVouchers } from '../../src/database';
import {
  createLine,
  createOpeningBalance,
  createOpeningStock,
  priceSale,
  VOUCHER_TYPES,
  VoucherError,
  type Voucher,
  type VoucherDraft,
} from '../../src/domain';
import { getVouchers } from '../../src/sync/outbox/changes';
import type { Books } from '../../src/sync/types';
import { buildItem, buildItemCost, buildParty } from '../support/builders';
import { InjectedError, type Device } from './device';
import { createDraftBuilders } from './drafts';
import type { World } from './world';

const PAGE = { limit: 100 };

/** The save results and user decisions that the invariants are checked against. */
export interface History {
  /** Vouchers whose save resolved, by id. */
  saved: Map<string, { device: Device; draft: VoucherDraft }>;
  /** Ids of vouchers whose save was started and has not failed. Only these may be posted. */
  possiblySavedIds: Set<string>;
  /** Ids of refused vouchers that their user or the owner chose to discard. */
  discardedIds: Set<string>;
  /** Every voucher that a save returned. */
  receipts: { device: Device; voucher: Voucher }[];
}

export function createHistory(): History {
  return { saved: new Map(), possiblySavedIds: new Set(), discardedIds: new Set(), receipts: [] };
}

export function isExpectedError(error: unknown): boolean {
  return (
    error instanceof VoucherError ||
    error instanceof InjectedError ||
    String(error).includes('books are closed')
  );
}

/** Returns the function that makes the user of `device` perform one random action. */
export function createUser({ random }: World, device: Device, history: History) {
  // A cart survives a crash, and is saved again under the same id.
  let cart: VoucherDraft | null = null;

  async function trackSave(drafts: VoucherDraft[], save: () => Promise<unknown>) {
    const processStatus = device.getProcessStatus();
    const newIds = drafts.map(({ id }) => id).filter((id) => !history.possiblySavedIds.has(id));
    newIds.forEach((id) => history.possiblySavedIds.add(id));
    try {
      await save();
    } catch (error) {
      if (!processStatus.hasCrashed) newIds.forEach((id) => history.possiblySavedIds.delete(id));
      throw error;
    }
    if (!processStatus.hasCrashed) drafts.forEach((draft) => history.saved.set(draft.id, { device, draft }));
  }

  async function saveVoucher(books: Books) {
    const isStaff = books.store.getState().member.role === 'staff';
    const types = isStaff ? (['sale', 'receipt'] as const) : VOUCHER_TYPES;
    const draft =
      cart ?? createDraftBuilders(books, random)[random.hasChance(0.3) ? 'sale' : random.pickOne(types)]();
    if (!draft) return;

    cart = draft;
    const processStatus = device.getProcessStatus();
    const taps = random.hasChance(0.2) ? [draft, draft] : [draft];
    await trackSave([draft], async () => {
      const results = await Promise.allSettled(taps.map(books.saveVoucher));
      if (!processStatus.hasCrashed) cart = null;
      const vouchers = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
      if (vouchers.length === 0) throw (results[0] as PromiseRejectedResult).reason;
      history.receipts.push(...vouchers.map((voucher) => ({ device, voucher })));
    });
  }

  function addItem(books: Books) {
    const item = buildItem(books.createRecordMetadata());
    const cost = buildItemCost(books.createRecordMetadata(item.id));
    const opening = createOpeningStock(books.createVoucherContext(), [
      { item, qtyMilli: 10_000, ratePaise: 5000 },
    ]);
    return trackSave([opening], () =>
      books.saveRecords(
        [
          { collection: 'items', record: item },
          { collection: 'itemCosts', record: cost },
        ],
        [opening],
      ),
    );
  }

  function addParty(books: Books) {
    const isOwner = books.store.getState().member.role === 'owner';
    const type = isOwner && random.hasChance(0.4) ? 'supplier' : 'customer';
    const party = buildParty({ ...books.createRecordMetadata(), type });
    const openings = isOwner
      ? [createOpeningBalance(books.createVoucherContext(), { party }, random.pickOne([-900, 70_000]))]
      : [];
    return trackSave(openings, () => books.saveRecords([{ collection: 'parties', record: party }], openings));
  }

  async function editRecord(books: Books) {
    const collection = random.pickOne(['items', 'parties'] as const);
    const record = random.pickOptional(listRecords(books.database, collection, PAGE));
    const name = `Name ${random.getInteger(1, 9999)}`;
    if (record) await books.saveRecords([{ collection, record: { ...record, name } }]);
  }

  async function addEstimate(books: Books) {
    const { business, date } = books.createVoucherContext();
    const lines = [createLine({ description: 'Goods', ratePaise: 10_000 })];
    const bill = priceSale(business, {
      party: null,
      isGst: true,
      placeOfSupply: '27',
      lines,
      billDiscountPaise: 0,
    });
    const number = await books.reserveEstimateNumber({ date });
    const fields = {
      number,
      kind: 'quotation',
      date,
      validUntil: date,
      note: '',
      isCancelled: false,
    } as const;
    await books.saveRecords([
      { collection: 'estimates', record: { ...books.createRecordMetadata(), ...bill, ...fields } },
    ]);
  }

  const editProfile = (books: Books) => books.saveProfile({ terms: `Terms ${random.getInteger(1, 9999)}` });

  async function attachProof(books: Books) {
    const sales = listVouchers(books.database, { types: ['sale'], ...PAGE });
    const sale = random.pickOptional(sales.filter(({ createdBy }) => createdBy === device.userId));
    if (!sale) return;
    const { id } = books.createRecordMetadata();
    await device.hardware.files.writeDocument(id, 'AA==');
    await books.saveAttachment({
      attachmentId: id,
      voucherId: sale.id,
      fileName: id,
      mimeType: 'image/png',
      sizeBytes: 1,
    });
  }

  async function removeProof(books: Books) {
    const sales = listVouchers(books.database, { types: ['sale'], ...PAGE });
    const proof = random.pickOptional(sales.flatMap(({ id }) => listAttachments(books.database, id)));
    if (proof) await books.removeAttachment(proof.id);
  }

  async function resolveRejectedChange(books: Books) {
    const rejected = random.pickOptional(books.store.getState().rejectedChanges);
    if (!rejected) return;
    if (random.hasChance(0.7)) return books.retryRejectedChange(rejected.key);
    getVouchers(rejected.change).forEach(({ id }) => history.discardedIds.add(id));
    await books.discardRejectedChange(rejected.key);
  }

  const otherActions = [
    addItem,
    addParty,
    addParty,
    editRecord,
    editRecord,
    addEstimate,
    editProfile,
    attachProof,
    attachProof,
    removeProof,
    resolveRejectedChange,
  ];

  return async function performAction(books: Books): Promise<void> {
    await (cart || random.hasChance(0.6) ? saveVoucher : random.pickOne(otherActions))(books);
  };
}
