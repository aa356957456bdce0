/** Returns the integers from `start` to `start + length - 1`. */
export function createRange(length: number, start = 0): number[] {
  return Array.from({ length }, (_, index) => start + index);
}

/** Returns `items[index]`, and throws instead of returning undefined. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

/** Returns a copy of `items` with `item` at `index`. */
export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.toSpliced(index, 1, item);
}

/** Wraps `index` into the range 0 to `length - 1`; -1 gives the last index. */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}
