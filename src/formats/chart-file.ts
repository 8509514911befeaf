import { FORMAT_VERSION, type ChartContent } from '@/src/chart/model';
import { parseChartContent } from '@/src/chart/schema';
import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { assertInputSize, assertMeasureCount } from './import-limits';
import { ImportError, type ImportResult } from './import-result';

export const CHART_FILE_EXTENSION = 'flamacue';
export const CHART_FILE_MIME_TYPE = 'application/vnd.flamacue+json';

const FORMAT_NAME = 'flamacue';
const INVALID_CONTENT_MESSAGE =
  'This chart file is damaged: part of it isn’t a valid chart. Ask for it to be exported again.';

const markerSchema = z.object({ format: z.literal(FORMAT_NAME) });
const newerFormatSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });
const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  content: z.looseObject({ measures: z.custom<object>(isPlainObject) }),
});

/** Returns the text of a chart file. It holds the content only: no chart id, owner or timestamps. */
export function exportChartFile(content: ChartContent): string {
  return `${JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, content })}\n`;
}

/** Returns exactly the exported content. Throws an ImportError that names the cause otherwise. */
export function importChartFile(text: string): ImportResult {
  assertInputSize('file', text.length);
  const value = parseOrThrow(
    (): unknown => JSON.parse(text.trim()),
    'This chart file is cut short or damaged. Ask for it to be sent again.',
  );
  if (!markerSchema.safeParse(value).success) {
    throw new ImportError('This is data from another app, not a Flamacue chart file.');
  }
  if (newerFormatSchema.safeParse(value).success) {
    throw new ImportError(
      'This chart was made with a newer version of Flamacue. Update the app to open it.',
    );
  }
  const { content } = parseOrThrow(() => envelopeSchema.parse(value), INVALID_CONTENT_MESSAGE);
  assertMeasureCount(Object.keys(content.measures).length);
  return {
    content: parseOrThrow(() => parseChartContent(content), INVALID_CONTENT_MESSAGE),
    warnings: [],
  };
}

function parseOrThrow<Value>(parse: () => Value, message: string): Value {
  try {
    return parse();
  } catch (cause) {
    throw new ImportError(message, { cause });
  }
}
