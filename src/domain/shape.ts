import { isCalendarDate } from './dates';
import { LIMITS } from './limits';

// Type guards for data that arrives over the network. They replace yup here because a first sync
// checks tens of thousands of records and needs neither messages nor coercion.

export type Guard<Value> = (value: unknown) => value is Value;

/** One guard for each field of `Value`. */
export type Shape<Value> = { [Field in keyof Value]-?: Guard<Value[Field]> };

export function hasFields(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Accepts an object that has exactly the fields of `shape`. */
export function createObjectGuard<Value>(shape: Shape<Value>): Guard<Value> {
  const fieldGuards = Object.entries<Guard<unknown>>(shape).map(([field, guard]) => ({ field, guard }));
  return (value): value is Value =>
    hasFields(value) &&
    Object.keys(value).length === fieldGuards.length &&
    fieldGuards.every(({ field, guard }) => guard(value[field]));
}

export function createArrayGuard<Element>(guard: Guard<Element>, maxLength: number): Guard<Element[]> {
  return (value): value is Element[] =>
    Array.isArray(value) && value.length <= maxLength && value.every(guard);
}

export function createTextGuard(maxLength: number): Guard<string> {
  return (value): value is string => typeof value === 'string' && value.length <= maxLength;
}

export function createPatternGuard(pattern: RegExp): Guard<string> {
  return (value): value is string => typeof value === 'string' && pattern.test(value);
}

export function createIntegerGuard(minimum: number, maximum: number): Guard<number> {
  return (value): value is number =>
    typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum;
}

export function createEnumGuard<const Value>(allowedValues: readonly Value[]): Guard<Value> {
  return (value): value is Value => allowedValues.includes(value as Value);
}

export function allowNull<Value>(guard: Guard<Value>): Guard<Value | null> {
  return (value): value is Value | null => value === null || guard(value);
}

export const isNull = (value: unknown): value is null => value === null;
export const isBoolean = (value: unknown): value is boolean => typeof value === 'boolean';
export const isString = (value: unknown): value is string => typeof value === 'string';

/** A calendar date from 1900 to 2999. */
export function isDate(value: unknown): value is string {
  return isString(value) && /^(?:19|2\d)/.test(value) && isCalendarDate(value);
}

/** Safe as a Firestore document id and as a file name. */
export const isId = createPatternGuard(/^[A-Za-z0-9][\w-]{0,127}$/);
/** Milliseconds since the epoch, before the year 3000. */
export const isTimestamp = createIntegerGuard(0, Date.UTC(3000, 0));
export const isAmount = createIntegerGuard(0, LIMITS.maxAmountPaise);

export const isCodeText = createTextGuard(LIMITS.maxCodeLength);
export const isNameText = createTextGuard(LIMITS.maxNameLength);
export const isNoteText = createTextGuard(LIMITS.maxNoteLength);
export const isRequiredName = (value: unknown): value is string => isNameText(value) && value !== '';
