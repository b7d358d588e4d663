import type { estimates as english } from '../en/estimates';

export const estimates: typeof english = {};
