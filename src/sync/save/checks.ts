import { getRecord, getVoucherReferences } from '../../database';
import {
  canCreateVoucher,
  canEditRecord,
  hasPermission,
  isDateLocked,
  validateReferences,
  validateVoucher,
  VoucherError,
  type CollectionRecord,
  type Permission,
  type Voucher,
  type VoucherErrorCode,
} from '../../domain';
import { isPendingVoucher } from '../../domain/voucher/schema';
import { countJsonBytes } from '../batches';
import type { BooksContext } from '../context';
import { parseRecord } from '../parseRecord';
import { MAX_VOUCHER_BYTES_PER_CALL } from '../push/sendVouchers';

function findVoucherError(context: BooksContext, voucher: Voucher): VoucherErrorCode | undefined {
  const { role, userId, clock, database, publisher } = context;
  const { booksLockedThrough } = publisher.store.getState().business;
  const today = clock.getToday();

  // The content is checked before the shape, because its errors name the limit that was passed.
  const [contentError] = validateVoucher(voucher);
  if (contentError) return contentError;
  if (!isPendingVoucher(voucher)) return 'malformed';
  if (!canCreateVoucher(role, voucher) || voucher.createdBy !== userId) return 'roleNotAllowed';
  if (voucher.date > today) return 'futureDate';
  if (voucher.date < today && !hasPermission(role, 'manage')) return 'roleNotAllowed';
  if (isDateLocked(voucher.date, booksLockedThrough)) return 'booksLocked';
  if (countJsonBytes(voucher) > MAX_VOUCHER_BYTES_PER_CALL) return 'tooManyLines';
  return validateReferences(voucher, getVoucherReferences(database, voucher))[0];
}

/** Throws a `VoucherError` unless this user may save `voucher` now. */
export function assertValidVoucher(context: BooksContext, voucher: Voucher): void {
  const code = findVoucherError(context, voucher);
  if (code) throw new VoucherError(code, `The ${voucher.type} with id "${voucher.id}" is refused: ${code}`);
}

export function assertPermission({ role }: BooksContext, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new VoucherError('roleNotAllowed', `role "${role}" lacks permission "${permission}"`);
  }
}

/** Throws a `VoucherError` unless `entry` is well formed and this user may write it. */
export function assertValidRecord(context: BooksContext, entry: CollectionRecord): void {
  const { collection, record } = entry;
  const description = `The record of "${collection}" with id "${record.id}"`;
  const isCustomer = entry.collection === 'parties' && entry.record.type === 'customer';
  assertPermission(context, isCustomer || collection === 'estimates' ? 'sell' : 'manage');

  if (!canEditRecord(context, record)) {
    throw new VoucherError('roleNotAllowed', `${description} belongs to another member`);
  }
  if (!parseRecord(collection, record)) {
    throw new VoucherError('malformed', `${description} has a missing, unknown or invalid field`);
  }
  const storedParty = collection === 'parties' && getRecord(context.database, collection, record.id);
  if (storedParty && storedParty.type !== record.type) {
    throw new VoucherError('malformed', `${description} cannot change its type to "${record.type}"`);
  }
}
