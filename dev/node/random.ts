import sortBy from 'lodash/sortBy';

export interface Random {
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  pickOne<const Value>(values: readonly Value[]): Value;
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

  return {
    getInteger,
    pickOne(values) {
      const value = values[getInteger(0, values.length - 1)];
      if (value === undefined) throw new RangeError('values must not be empty');
      return value;
    },
    pickSeveral: (values, count) => sortBy(values, () => getInteger(0, MODULUS - 1)).slice(0, count),
  };
}
