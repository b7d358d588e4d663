import {
  formatFinalNumber,
  getFirstCounter,
  getSeries,
  isBounce,
  isNote,
  isSystemAccountId,
  redactForStaff,
  validateReferences,
  type Business,
  type FinalizeResult,
  type PartyType,
  type PostedVoucher,
  type Voucher,
  type VoucherErrorCode,
  type VoucherReferences,
} from '../../../src/domain';
import { COUNTERS_ID, loadBatchContext, type BatchContext } from './batchContext';
import { createItemFromLine, createPartyFromSnapshot } from './missingRecords';
import { toOpeningStock } from './openingStocks';
import type { BusinessTransaction } from './store';

export function createPostedResult({ id, number, sequence, postedAt }: PostedVoucher): FinalizeResult {
  return { id, status: 'posted', number, sequence, postedAt };
}

export function createRefusal(id: string, code: VoucherErrorCode): FinalizeResult {
  return { id, status: 'refused', code };
}

/** Posts vouchers in order within one transaction. Each is checked against those posted before it. */
export class VoucherBatch {
  private constructor(
    private readonly transaction: BusinessTransaction,
    private readonly business: Business,
    private readonly context: BatchContext,
  ) {}

  /** Performs every read that posting `vouchers` needs. */
  static async load(
    transaction: BusinessTransaction,
    business: Business,
    vouchers: readonly Voucher[],
  ): Promise<VoucherBatch> {
    return new VoucherBatch(transaction, business, await loadBatchContext(transaction, vouchers));
  }

  /** Returns why the books cannot take `voucher`, or null when they can. */
  findConflict(voucher: Voucher): VoucherErrorCode | null {
    const hasValidTargets =
      (voucher.party === null || this.isValidTarget(voucher.party.id, voucher.party.type)) &&
      voucher.postings.every((posting) => this.isValidTarget(posting.accountId, posting.partyType));
    if (!hasValidTargets) return 'malformed';
    if (this.repeatsOpeningStock(voucher)) return 'openingChanged';
    return validateReferences(voucher, this.getReferences(voucher))[0] ?? null;
  }

  /** Numbers and writes `voucher`. Call `saveCounters` after the last one. */
  post(voucher: Voucher, postedAt: number): PostedVoucher {
    const { counters, linkedVouchers } = this.context;
    const series = getSeries(voucher, this.business);
    const lastCounter = counters.lastCounterBySeries[series];
    const counter = lastCounter === undefined ? getFirstCounter(series, this.business) : lastCounter + 1;
    const sequence = counters.lastSequence + 1;
    this.context.counters = {
      lastSequence: sequence,
      lastCounterBySeries: { ...counters.lastCounterBySeries, [series]: counter },
    };

    const postedVoucher = { ...voucher, number: formatFinalNumber(series, counter), sequence, postedAt };
    linkedVouchers.set(voucher.id, postedVoucher);
    this.transaction.set('vouchers', voucher.id, postedVoucher);
    const staffCopy = redactForStaff(postedVoucher);
    if (staffCopy) this.transaction.set('staffVouchers', voucher.id, staffCopy);
    this.updateOpeningStocks(voucher);
    this.createMissingRecords(voucher);
    return postedVoucher;
  }

  saveCounters(): void {
    this.transaction.set('counters', COUNTERS_ID, this.context.counters);
  }

  /** Roles and redaction depend on `partyType`, so it must match the record that `id` identifies. */
  private isValidTarget(id: string, partyType: PartyType | null): boolean {
    const { parties, accountIds } = this.context;
    if (isSystemAccountId(id) || accountIds.has(id)) return partyType === null;
    const party = parties.get(id);
    return party === undefined || party.type === partyType;
  }

  private repeatsOpeningStock(voucher: Voucher): boolean {
    const openingStock = toOpeningStock(voucher);
    if (!openingStock) return false;
    const itemIds = new Set(openingStock.itemIds);
    return [...this.context.openingStocks.values()].some((other) =>
      other.itemIds.some((id) => itemIds.has(id)),
    );
  }

  private updateOpeningStocks(voucher: Voucher): void {
    const { openingStocks } = this.context;
    const openingStock = toOpeningStock(voucher);
    if (openingStock) {
      openingStocks.set(voucher.id, openingStock);
      this.transaction.set('openingStocks', voucher.id, openingStock);
    } else if (voucher.type === 'reversal' && voucher.originalVoucherId !== null) {
      openingStocks.delete(voucher.originalVoucherId);
    }
  }

  private getReferences({ originalVoucherId, convertedFromEstimateId }: Voucher): VoucherReferences {
    const vouchers = [...this.context.linkedVouchers.values()];
    const findReversal = (id: string | null) =>
      vouchers.find((other) => other.type === 'reversal' && other.originalVoucherId === id) ?? null;
    const activeDependents = vouchers.filter(
      (other) => other.originalVoucherId === originalVoucherId && findReversal(other.id) === null,
    );
    return {
      original: vouchers.find((other) => other.id === originalVoucherId) ?? null,
      reversal: findReversal(originalVoucherId),
      notes: activeDependents.filter(isNote),
      bounces: activeDependents.filter(isBounce),
      hasLaterOpening: activeDependents.some((other) => other.type === 'opening'),
      isEstimateConverted: vouchers.some(
        (other) => other.type === 'sale' && other.convertedFromEstimateId === convertedFromEstimateId,
      ),
    };
  }

  private createMissingRecords(voucher: Voucher): void {
    const { parties, itemIds } = this.context;
    if (voucher.party && !parties.has(voucher.party.id)) {
      const party = createPartyFromSnapshot(voucher.party, voucher.createdBy);
      parties.set(party.id, party);
      this.transaction.set('parties', party.id, party);
    }
    for (const line of voucher.lines) {
      if (line.itemId === null || itemIds.has(line.itemId)) continue;
      itemIds.add(line.itemId);
      const item = createItemFromLine(line.itemId, line, voucher, this.business.ownerId);
      this.transaction.set('items', item.id, item);
    }
  }
}
