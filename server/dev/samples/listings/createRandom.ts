import { probit } from 'simple-statistics';

export interface Random {
  /** Returns a log-normal factor around 1. */
  drawFactor(logDeviation: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator, so that every machine gets the same samples from one `seed`. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    drawFactor: logDeviation => Math.exp(logDeviation * probit(0.01 + 0.98 * drawFraction())),
    pickItem(items) {
      const item = items[Math.floor(drawFraction() * items.length)];
      if (item === undefined) throw new RangeError('items is empty');
      return item;
    },
  };
}
