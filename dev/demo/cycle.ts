/** The item at `index`, wrapping round. It spreads variety evenly and the same way on every run. */
export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}.`);
  return item;
}
