import type { ChartContent } from '@/src/chart/model';

/** Memoises `compute` by content identity without keeping replaced versions of a chart alive. */
export function cacheByContent<Result extends object>(
  compute: (content: ChartContent) => Result,
): (content: ChartContent) => Result {
  const results = new WeakMap<ChartContent, Result>();
  return (content) => {
    let result = results.get(content);
    if (!result) {
      result = compute(content);
      results.set(content, result);
    }
    return result;
  };
}
