import { listMeasures } from '@/src/chart/measures';
import {
  MAX_TITLE_LENGTH,
  type ChartContent,
  type CreateId,
  type TimeSig,
} from '@/src/chart/model';
import { truncateText } from '@/src/chart/text';
import { importChartFile } from './chart-file';
import { importDrumTab } from './drum-tab';
import { hasGrooveScribeLink, importGrooveScribeUrl } from './groove-scribe';
import { DEFAULT_IMPORT_TITLE } from './import-chart';
import { assertInputSize } from './import-limits';
import { ImportError, type ImportResult } from './import-result';
import { importMidi } from './midi';

const HEADER_BYTE_COUNT = 1024;
const MIDI_SIGNATURE = 'MThd';
const JSON_OBJECT_START = /^\s*\{\s*(?:"|$)/;
/** Finds a chart file that was pasted with text around it. */
const CHART_FILE_START = /\{\s{0,20}"format" ?: ?"flamacue"/;
/** A short label, a barline and notes at the start of a line. */
const TAB_ROW = /^[^\n\r|=]{1,24}\|[-xo]{4}/im;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Files that users may expect to import, by their first bytes. The first match wins. */
const UNSUPPORTED_FORMATS: readonly { signature: RegExp; message: string }[] = [
  {
    signature: /^%PDF/,
    message: 'Notes can’t be read from a PDF. Ask for the chart file or a MIDI file instead.',
  },
  {
    signature: /^\{\\rtf|^\s*<(?:!doctype )?html/i,
    message:
      'This is a formatted document, not plain text. Open it, copy the tab and paste it here.',
  },
  {
    signature: /score-partwise|recordare\.musicxml/,
    message: 'MusicXML can’t be imported. Save the score as a MIDI file, then choose that.',
  },
  {
    signature: /\0/,
    message:
      'This isn’t a Flamacue chart, a MIDI file or UTF-8 text. If it’s a drum tab, copy its text and paste it here, or save it as UTF-8.',
  },
];

export type ImportFormat = 'midi' | 'chartFile' | 'grooveScribe' | 'drumTab';

export type ImportSource = { fileName?: string } & (
  { format: 'midi'; bytes: Uint8Array } | { format: Exclude<ImportFormat, 'midi'>; text: string }
);

/** Recognises a file by its content, whatever its name. Throws an ImportError when it cannot. */
export function recognizeFile(bytes: Uint8Array, fileName?: string): ImportSource {
  assertInputSize('file', bytes.length);
  if (bytes.length === 0) throw new ImportError('This file is empty.');

  const header = decodeText(bytes.subarray(0, HEADER_BYTE_COUNT));
  if (header.startsWith(MIDI_SIGNATURE)) return { format: 'midi', bytes, fileName };
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(({ signature }) => signature.test(header));
  if (unsupportedFormat) throw new ImportError(unsupportedFormat.message);
  if (!JSON_OBJECT_START.test(header)) assertInputSize('text', bytes.length);
  return { ...recognizeText(decodeText(bytes)), fileName };
}

/** Text in no other format counts as a drum tab, whose importer explains what is missing. */
export function recognizeText(text: string): ImportSource {
  if (JSON_OBJECT_START.test(text)) return { format: 'chartFile', text };
  assertInputSize('text', text.length);

  const chartFileIndex = text.search(CHART_FILE_START);
  if (chartFileIndex !== -1) {
    return { format: 'chartFile', text: text.slice(chartFileIndex, text.lastIndexOf('}') + 1) };
  }
  const isLink = hasGrooveScribeLink(text) && !TAB_ROW.test(text);
  return { format: isLink ? 'grooveScribe' : 'drumTab', text };
}

/** Imports `source`. `timeSig` corrects a drum tab, and the other formats ignore it. */
export function importSource(
  source: ImportSource,
  createId: CreateId,
  timeSig?: TimeSig,
): ImportResult {
  const { content, warnings } = runImporter(source, createId, timeSig);
  const isUntitled = source.format !== 'chartFile' && content.title === DEFAULT_IMPORT_TITLE;
  const title = (isUntitled && getFileTitle(source.fileName)) || content.title;
  return {
    content: { ...content, title },
    warnings: [...listEncodingWarnings(source, content), ...warnings],
  };
}

function runImporter(source: ImportSource, createId: CreateId, timeSig?: TimeSig): ImportResult {
  switch (source.format) {
    case 'midi':
      return importMidi(source.bytes, createId);
    case 'chartFile':
      return importChartFile(source.text);
    case 'grooveScribe':
      return importGrooveScribeUrl(source.text, createId);
    case 'drumTab':
      return importDrumTab(source.text, createId, { timeSig });
  }
}

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

function listEncodingWarnings(source: ImportSource, content: ChartContent): string[] {
  const texts =
    source.format === 'midi'
      ? [content.title, ...listMeasures(content).map(({ section }) => section)]
      : [source.text];
  if (!texts.some((text) => text?.includes(REPLACEMENT_CHARACTER))) return [];
  return ['Some characters couldn’t be read, because the text wasn’t saved as UTF-8.'];
}

function getFileTitle(fileName = ''): string {
  const name = fileName.replace(/\.[a-z]{1,8}$/i, '').replaceAll('_', ' ');
  return truncateText(name, MAX_TITLE_LENGTH);
}
