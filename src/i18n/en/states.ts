import { STATES, type StateCode } from '../../domain';

export const states = Object.fromEntries(STATES.map(({ code, name }) => [code, name])) as Record<
  StateCode,
  string
>;
