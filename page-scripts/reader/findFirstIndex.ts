/**
 * Binary search. Returns the first index in [0, length) for which `predicate` holds, or `length`.
 * `predicate` must be false up to some index and true from there on.
 */
export function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
