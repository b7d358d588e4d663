import { HttpsError } from 'firebase-functions/https';

import { LIMITS } from '../../../src/domain';
import { createArrayGuard, hasFields, isId, isString } from '../../../src/domain/shape';
import { defineCallable, parseRequest, requireUserId, TRANSFER_TIMEOUT_SECONDS } from '../common/callable';
import { finalizeVouchers } from '../vouchers/finalizeVouchers';
import { firestoreVoucherStore } from '../vouchers/firestoreStore';

// The rest of a voucher is checked later, so that a malformed one does not fail the whole call.
const hasId = (value: unknown): value is { id: string } => hasFields(value) && isString(value.id);

// The concurrency bounds memory: a full batch is held several times over, with the documents that it names.
export const finalizeInvoiceNumber = defineCallable<'finalizeInvoiceNumber'>(
  { memory: '1GiB', concurrency: 40, timeoutSeconds: TRANSFER_TIMEOUT_SECONDS },
  async (request) => {
    const userId = requireUserId(request);
    const { businessId, vouchers } = parseRequest(request, {
      businessId: isId,
      vouchers: createArrayGuard(hasId, LIMITS.maxVouchersPerCall),
    });
    const byteCount = Buffer.byteLength(JSON.stringify(vouchers));
    if (byteCount > LIMITS.maxBytesPerCall) {
      throw new HttpsError(
        'invalid-argument',
        `vouchers has ${byteCount} bytes, above ${LIMITS.maxBytesPerCall}`,
      );
    }

    const results = await finalizeVouchers(firestoreVoucherStore, {
      businessId,
      userId,
      vouchers,
      now: Date.now(),
    });
    return { results, serverTime: Date.now() };
  },
);
