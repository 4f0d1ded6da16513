import { sumBy } from '../common/arrays';

/** Returns the first of the items with the highest score, or null if `items` is empty. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | null {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))] ?? null;
}

/** Returns 0 if `samples` is empty. */
export function getWeightedMedian(
  samples: readonly { value: number; weight: number }[],
): number {
  let remainingWeight = sumBy(samples, ({ weight }) => weight) / 2;
  for (const sample of [...samples].sort((a, b) => a.value - b.value)) {
    remainingWeight -= sample.weight;
    if (remainingWeight <= 0) {
      return sample.value;
    }
  }
  return 0;
}
