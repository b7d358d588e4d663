import { eq, sql } from 'drizzle-orm';

import { voucherLines, vouchers } from '../schema';

const isStockVoucher = sql`${vouchers.type} in ('opening', 'adjustment')`;
const isVoucherLine = eq(voucherLines.voucherKey, vouchers.key);
const firstItemName = sql`(select ${voucherLines.description} from ${voucherLines} where ${isVoucherLine} and ${voucherLines.lineIndex} = 0)`;
const lineCount = sql`(select count(*) from ${voucherLines} where ${isVoucherLine})`;

/** Selects `StockItems` in a query on `vouchers`. */
export const STOCK_ITEM_COLUMNS = {
  stockItemName: sql<string>`iif(${isStockVoucher}, coalesce(${firstItemName}, ''), '')`,
  stockItemCount: sql<number>`iif(${isStockVoucher}, ${lineCount}, 0)`,
};
