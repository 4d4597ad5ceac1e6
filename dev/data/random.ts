export interface Random {
  /** Both limits are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickElement<Element>(elements: readonly Element[]): Element;
  createUuid(): string;
}

const MODULUS = 2 ** 32;
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

/** A linear congruential generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function getFraction(): number {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function getHexDigits(digitCount: number): string {
    return getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickElement(elements) {
      const element = elements[getInteger(0, elements.length - 1)];
      if (element === undefined) {
        throw new Error('pickElement requires a non-empty elements array');
      }
      return element;
    },
    createUuid: () =>
      `${getHexDigits(8)}-${getHexDigits(4)}-4${getHexDigits(3)}-8${getHexDigits(3)}-${getHexDigits(6)}${getHexDigits(6)}`,
  };
}
