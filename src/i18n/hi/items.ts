import type { items as english } from '../en/items';

export const items: typeof english = {};
