export interface Random {
  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  getDecimal(min: number, max: number, places: number): string;
  getBoolean(probability: number): boolean;
  pickValue<Value>(values: readonly Value[]): Value;
  createUuid(): string;
}

/** The Park-Miller generator: the same `seed` gives the same values on every JavaScript engine. */
export function createRandom(seed: number): Random {
  const MODULUS = 2_147_483_647;
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getDecimal: (min, max, places) => (min + getFraction() * (max - min)).toFixed(places),
    getBoolean: (probability) => getFraction() < probability,
    pickValue(values) {
      const value = values[getInteger(0, values.length - 1)];
      if (value === undefined) throw new Error('values must not be empty');
      return value;
    },
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
