import { LIMITS, type FinalizeResult, type Voucher } from '../../domain';
import { splitIntoBatches } from '../batches';
import type { RefusalReason } from '../types';
import { sendIsolatingFailures, type Connection } from './isolateFailures';

// The margin is for the rest of the request, and for the numbers that are added after the size check.
export const MAX_VOUCHER_BYTES_PER_CALL = LIMITS.maxBytesPerCall - 10_000;

/** `voucher` is the posted voucher when `refusal` is null. */
export interface VoucherResult {
  voucher: Voucher;
  refusal: RefusalReason | null;
}

function toVoucherResult(voucher: Voucher, results: FinalizeResult[]): VoucherResult {
  const result = results.find(({ id }) => id === voucher.id);
  if (!result) throw new Error(`results has no entry for the voucher with id "${voucher.id}"`);
  if (result.status === 'refused') return { voucher, refusal: result.code };
  if (result.status === 'awaitingOwner') return { voucher, refusal: 'awaitingOwner' };
  const { number, sequence, postedAt } = result;
  return { voucher: { ...voucher, number, sequence, postedAt }, refusal: null };
}

/** Returns a result for each of `vouchers`, in order. Sending a voucher again is harmless. */
export async function sendVouchers(connection: Connection, vouchers: Voucher[]): Promise<VoucherResult[]> {
  async function finalizeBatch(batch: Voucher[]): Promise<VoucherResult[]> {
    const { results } = await connection.clock.measureRequest(() =>
      connection.transport.finalizeVouchers(batch),
    );
    return batch.map((voucher) => toVoucherResult(voucher, results));
  }

  const limits = { maxCount: LIMITS.maxVouchersPerCall, maxBytes: MAX_VOUCHER_BYTES_PER_CALL };
  const voucherResults: VoucherResult[] = [];
  for (const batch of splitIntoBatches(vouchers, limits)) {
    const batchResults = await sendIsolatingFailures(
      connection,
      batch,
      finalizeBatch,
      (voucher, error): VoucherResult => ({
        voucher,
        refusal: error.kind === 'denied' ? 'notMember' : 'serverError',
      }),
    );
    voucherResults.push(...batchResults);
  }
  return voucherResults;
}
