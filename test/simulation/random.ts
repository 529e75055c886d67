import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  pickInteger(min: number, max: number) {
    return uniformInt(this.generator, min, max);
  }

  pickBoolean(truePercent = 50) {
    return this.pickInteger(1, 100) <= truePercent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new NoCandidateError();
    return items[this.pickInteger(0, items.length - 1)]!;
  }

  /** An independent generator, so that concurrent actions do not draw from one sequence. */
  forkGenerator() {
    return new Random(this.pickInteger(0, 2 ** 31 - 1));
  }
}

/** The action has nothing to act on yet, and is skipped. */
export class NoCandidateError extends Error {}
