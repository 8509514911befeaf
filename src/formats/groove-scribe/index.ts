import type { CreateId } from '@/src/chart/model';
import { getBeatTicks, TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { uniq } from 'es-toolkit';
import { buildImportResult } from '../import-chart';
import { assertInputSize } from '../import-limits';
import { splitRhythm } from '../import-meter';
import { ImportError, type ImportResult } from '../import-result';
import { createWarningCollector } from '../import-warnings';
import { isQueryTruncated, listGrooveQueries, parseGrooveParameters } from './link';
import { readRows } from './rows';
import { buildSwing, readSettings } from './settings';

export { hasGrooveScribeLink } from './link';

/**
 * Reads the first Groove Scribe link in `url`, which may have text around it. All data is in the
 * query string, so no request is made. Throws an ImportError that names the cause.
 */
export function importGrooveScribeUrl(url: string, createId: CreateId): ImportResult {
  assertInputSize('text', url.length);
  const queries = uniq(listGrooveQueries(url));
  if (queries.length === 0) {
    throw new ImportError(
      'This link holds no notes. If it’s a short link, open it in a browser and copy the long address from the address bar.',
    );
  }

  const warnings = createWarningCollector();
  warnings.addCount('more link', 'left out. Import each link on its own', queries.length - 1);
  const parameters = parseGrooveParameters(queries[0]);
  if (isQueryTruncated(queries[0])) {
    warnings.addMessage(
      'This link seems to be cut short, so notes may be wrong. Copy the whole link.',
    );
  }
  if (parameters.has('author')) warnings.addMessage('The author’s name was left out.');

  const settings = readSettings(parameters);
  const [firstMeasure, ...otherMeasures] = readRows(parameters, settings, warnings).flatMap(
    (rhythm) => splitRhythm(settings.meter, rhythm, warnings),
  );
  const { timeSig } = firstMeasure;
  return buildImportResult(
    {
      title: parameters.get('title'),
      timeSig,
      bpm: (settings.quartersPerMinute * TICKS_PER_QUARTER) / getBeatTicks(timeSig),
      swing: buildSwing(settings, timeSig, warnings),
      measures: [{ ...firstMeasure, cue: parameters.get('comments') }, ...otherMeasures],
    },
    createId,
    warnings,
  );
}
