import type { business as english } from '../en/business';

export const business: typeof english = {};
