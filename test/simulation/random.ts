export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  hasChance(probability: number): boolean;
  pickOne<Value>(values: readonly Value[]): Value | undefined;
}

/** A SplitMix32 generator: the same `seed` gives the same run. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2545f491);

  function getFraction() {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  const getInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));

  return {
    getFraction,
    getInteger,
    hasChance: (probability) => getFraction() < probability,
    pickOne: (values) => values[getInteger(0, values.length - 1)],
  };
}
