import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { TaxAmounts, VoucherType } from '../../domain';
import { vouchers } from '../schema';
import { isFalse, isTrue, sumIntegers } from '../statements';

export const TAX_FIELDS = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'] as const;

/** The voucher that a note or reversal names. Join it with `isOriginal`. */
export const originals = alias(vouchers, 'originals');
export const isOriginal = eq(originals.id, vouchers.originalVoucherId);

/** The unary plus keeps SQLite on the date index, which every scan is bounded by. */
export function matchTypes(...types: VoucherType[]) {
  return sql`+${vouchers.type} in ${types}`;
}

export const isActiveSale = and(matchTypes('sale', 'creditNote'), isFalse(vouchers.isCancelled));
export const isActivePurchase = and(matchTypes('purchase', 'debitNote'), isFalse(vouchers.isCancelled));

/** A composition business's bill is a GST bill without tax, and must not count as nil-rated. */
export const isRegularGst = sql`(${isTrue(vouchers.isGst)} and ${vouchers.registration} = 'regular')`;

/** Matches the vouchers that the business made under the `gstin` parameter. */
export const matchesGstin = eq(vouchers.businessGstin, sql.placeholder('gstin'));

/** A return counts against the seller of its bill, whoever recorded it. Requires `originals`. */
export const sellerId = sql<string>`coalesce(${originals.createdBy}, ${vouchers.createdBy})`;

/** Matches everyone when the `userId` parameter is null. */
export function matchUser(column: SQLWrapper) {
  return sql`${column} = coalesce(${sql.placeholder('userId')}, ${column})`;
}

/** Negates `amount` on a credit or debit note. */
export function applyNoteSign(amount: SQLWrapper) {
  return sql<number>`iif(${matchTypes('creditNote', 'debitNote')}, -${amount}, ${amount})`;
}

/** Selects the sums of the tax columns of `table`, net of notes: a credit or debit note counts as negative. */
export function sumNetTaxes(table: Record<keyof TaxAmounts, SQLWrapper>) {
  return {
    taxablePaise: sumIntegers(applyNoteSign(table.taxablePaise)),
    cgstPaise: sumIntegers(applyNoteSign(table.cgstPaise)),
    sgstPaise: sumIntegers(applyNoteSign(table.sgstPaise)),
    igstPaise: sumIntegers(applyNoteSign(table.igstPaise)),
  };
}
