import { isInRange } from './measure-range';
import type { Repeat } from './repeats';

/** True when the measure lies under the first or second ending of one of `repeats`. */
export function isInEnding(repeats: readonly Repeat[], measureIndex: number): boolean {
  return repeats
    .flatMap(({ firstEnding, secondEnding }) => [firstEnding, secondEnding])
    .some((range) => range && isInRange(range, measureIndex));
}
