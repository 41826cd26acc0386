export interface Random {
  /** Returns a number in [0, 1). */
  nextFraction(): number;
  /** Returns an integer in [min, max]. */
  nextInteger(min: number, max: number): number;
  pickItem<T>(items: readonly T[]): T;
}

/** Returns a linear congruential generator, so that equal seeds give equal samples. */
export function createRandom(seed: number): Random {
  // Multiplying spreads consecutive seeds, whose sequences would otherwise start alike.
  let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;

  function nextFraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    nextFraction,
    nextInteger: (min, max) => min + Math.floor(nextFraction() * (max - min + 1)),
    pickItem: (items) => items[Math.floor(nextFraction() * items.length)],
  };
}
