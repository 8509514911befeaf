import { useEffect, useState } from 'react';

import { useRepository } from '@/src/context/library-context';
import type { ChartLookup } from '@/src/storage/chart-repository';

/**
 * Loads a chart on mount, and again whenever something other than the Editor replaces or removes
 * it. `chartId` must not change while the component is mounted.
 */
export function useChartLookup(chartId: string): ChartLookup {
  const repository = useRepository();
  const [lookup, setLookup] = useState(() => repository.loadChart(chartId));
  const content = lookup.status === 'loaded' ? lookup.content : undefined;

  useEffect(
    () =>
      repository.subscribeToChart(chartId, () => setLookup(repository.loadChart(chartId)), content),
    [chartId, repository, content],
  );

  return lookup;
}
