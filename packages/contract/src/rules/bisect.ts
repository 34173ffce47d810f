// Binary search.

/** The first index in `from..to` that passes, given that all after it do. */
export function firstWhere(
  from: number,
  to: number,
  passes: (index: number) => boolean
): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (passes(middle)) to = middle;
    else from = middle + 1;
  }
  return from;
}
