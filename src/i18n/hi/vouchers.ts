import type { vouchers as english } from '../en/vouchers';

export const vouchers: typeof english = {};
