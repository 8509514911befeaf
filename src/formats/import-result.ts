import type { ChartContent } from '@/src/chart/model';

export interface ImportResult {
  content: ChartContent;
  /** One user-facing sentence for each kind of element that was dropped, moved or replaced. */
  warnings: string[];
}

/** Input that cannot be imported. `message` is user-facing and names the cause. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}
