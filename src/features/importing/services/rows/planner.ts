import type { Books } from '../../../../sync/types';
import type { Field } from '../fields';
import type { RowChange } from '../types';
import type { RowReader } from './cells';
import type { Identity, MatchSource } from './matching';

export type PlanningBooks = Pick<Books, 'database' | 'store' | 'createRecordMetadata'>;

/** The rules that differ between items and parties. */
export interface RowPlanner<Values, Stored> extends MatchSource<Stored> {
  readRow(reader: RowReader): { values: Values; identity: Identity };
  /** Called for a row without problems so far. It adds to `reader` those that depend on `stored`. */
  planChange(values: Values, stored: Stored | null, reader: RowReader): RowChange;
}

/** `fieldsByKey` names the field that each compared property belongs to. */
export function listChangedFields<Values>(
  previous: Values,
  next: Values,
  fieldsByKey: readonly (readonly [keyof Values, Field])[],
): Field[] {
  const fields = fieldsByKey.filter(([key]) => previous[key] !== next[key]).map(([, field]) => field);
  return [...new Set(fields)];
}

/** Like `{ ...base, ...values }`, except that an undefined value does not replace the one in `base`. */
export function mergeValues<Values extends object>(base: Values, values: Partial<Values>): Values {
  const merged = { ...base };
  for (const key in values) merged[key] = values[key] ?? base[key];
  return merged;
}
