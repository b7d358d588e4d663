import sortBy from 'lodash/sortBy';

export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  hasChance(probability: number): boolean;
  /** Throws when `values` is empty. */
  pickOne<const Value>(values: readonly Value[]): Value;
  /** Returns undefined when `values` is empty. */
  pickOptional<Value>(values: readonly Value[]): Value | undefined;
  pickSeveral<Value>(values: readonly Value[], count: number): Value[];
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive integer `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed % MODULUS || 1;

  function getInteger(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  }

  const getFraction = () => getInteger(0, MODULUS - 1) / MODULUS;
  const pickOptional = <Value>(values: readonly Value[]) =>
    values.length === 0 ? undefined : values[getInteger(0, values.length - 1)];

  return {
    getFraction,
    getInteger,
    hasChance: (probability) => getFraction() < probability,
    pickOptional,
    pickOne(values) {
      const value = pickOptional(values);
      if (value === undefined) throw new RangeError('values must not be empty');
      return value;
    },
    pickSeveral: (values, count) => sortBy(values, () => getInteger(0, MODULUS - 1)).slice(0, count),
  };
}
