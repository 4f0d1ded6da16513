import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A repeatable source of random choices for tests and benchmarks. */
export class SeededRandom {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** From 0 inclusive to 1 exclusive. */
  drawFraction(): number {
    return uniformFloat64(this.generator);
  }

  /** From 0 inclusive to `count` exclusive. */
  drawIndex(count: number): number {
    return Math.floor(this.drawFraction() * count);
  }

  drawChance(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) {
      throw new RangeError('items must not be empty');
    }
    return items[this.drawIndex(items.length)] as Item;
  }
}
