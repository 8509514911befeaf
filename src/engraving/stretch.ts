/**
 * Returns the factor at which the gaps `max(minGaps[i], factor * naturalGaps[i])` sum to `length`,
 * or 0 when `minGaps` alone fill it.
 */
export function solveStretch(
  naturalGaps: readonly number[],
  minGaps: readonly number[],
  length: number,
): number {
  // Each pass fixes the gaps that the previous factor put below their minimum.
  let factor = Infinity;
  for (;;) {
    let flexibleLength = length;
    let naturalLength = 0;
    for (let index = 0; index < naturalGaps.length; index++) {
      if (naturalGaps[index] * factor > minGaps[index]) naturalLength += naturalGaps[index];
      else flexibleLength -= minGaps[index];
    }
    if (naturalLength === 0) return 0;
    const nextFactor = flexibleLength / naturalLength;
    if (nextFactor >= factor) return factor;
    factor = nextFactor;
  }
}
