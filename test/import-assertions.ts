import { listMeasures } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { parseChartContent } from '@/src/chart/schema';
import { ImportError, type ImportResult } from '@/src/formats/import-result';
import { attempt } from 'es-toolkit';

import { PROPERTY_SEED } from './chart-arbitraries';
import { buildMeasure, type MeasureSpec } from './chart-builders';

/** Set FUZZ_RUN_COUNT for a longer search than the default. */
export const FUZZ_PARAMETERS = {
  seed: PROPERTY_SEED,
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 200),
};

/** Compares every field of every measure except its id. */
export function expectMeasures(content: ChartContent, specs: MeasureSpec[]): void {
  const expectedMeasures = specs.map((spec) => ({ ...buildMeasure(spec), id: expect.any(String) }));
  expect(listMeasures(content)).toStrictEqual(expectedMeasures);
}

export function expectImportError(runImport: () => unknown, message: RegExp): void {
  expect(runImport).toThrow(ImportError);
  expect(runImport).toThrow(message);
}

export function expectChartOrImportError(runImport: () => ImportResult): void {
  const [error, result] = attempt(runImport);
  if (result) expect(() => parseChartContent(result.content)).not.toThrow();
  else if (!(error instanceof ImportError)) throw error;
}
