import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/**
 * Returns the fields of `edited` that differ from `initial`. A form saves only these, so that it
 * does not undo what another device changed while the form was open.
 */
export function getChangedFields<Value extends object>(initial: Value, edited: Value): Partial<Value> {
  return pickBy(edited, (value, field) => !isEqual(value, initial[field as keyof Value]));
}
