import type { parties as english } from '../en/parties';

export const parties: typeof english = {};
