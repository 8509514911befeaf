import { buildChart, createIdSequence } from '@/test/chart-builders';
import { expectImportError } from '@/test/import-assertions';
import { exportChartFile } from '../chart-file';
import { importSource, recognizeFile, recognizeText } from '../import-source';
import { exportMidi } from '../midi';
import { exportMusicXml } from '../music-xml';

const MEGABYTE = 1024 * 1024;
const CHART = buildChart([{ snare: '----x' }]);
const TAB = 'HH|x-x-x-x-|\nSD|--o---o-|';
const LINK = 'https://example.com/?Div=8&H=|xxxxxxxx|';

function importFile(bytes: Uint8Array, fileName?: string) {
  return importSource(recognizeFile(bytes, fileName), createIdSequence());
}

it.each([
  ['a tab', TAB, 'drumTab'],
  ['a link', `Try this: ${LINK}`, 'grooveScribe'],
  ['a short link', 'https://gscribe.com/share/abc123', 'grooveScribe'],
  ['a tab that cites a link', `From ${LINK}\n\n${TAB}`, 'drumTab'],
  ['a link to another site', 'https://example.com/?s=drums&h=300', 'drumTab'],
  ['a tab with a header in braces', `{title: Song}\n${TAB}`, 'drumTab'],
  ['a pasted chart file', exportChartFile(CHART), 'chartFile'],
])('recognises %s', (_name, text, format) => {
  expect(recognizeText(text).format).toBe(format);
});

it('recognises a file by its content, not by its name', () => {
  expect(recognizeFile(exportMidi(CHART), 'groove.txt').format).toBe('midi');
});

it('names an untitled chart after its file', () => {
  expect(importFile(Buffer.from(TAB), 'slow_rock.txt').content.title).toBe('slow rock');
});

it('prefers the title in the file to its name', () => {
  expect(importFile(Buffer.from(`Title: Café\n${TAB}`), 'a.txt').content.title).toBe('Café');
});

it('imports a Latin-1 tab and says why characters are missing', () => {
  const { content, warnings } = importFile(Buffer.from(`Title: Café\n${TAB}`, 'latin1'));
  expect(content.measures).toEqual(importFile(Buffer.from(TAB)).content.measures);
  expect(warnings).toEqual([expect.stringContaining('UTF-8')]);
});

it('says why characters of a Latin-1 MIDI title are missing', () => {
  const bytes = Buffer.from(exportMidi({ ...CHART, title: 'Cafe' }));
  bytes.write('Café', bytes.indexOf('Cafe'), 'latin1');
  expect(importFile(bytes).warnings).toEqual([expect.stringContaining('UTF-8')]);
});

it('imports a chart file that was pasted with text around it', () => {
  const source = recognizeText(`For Friday:\n\`\`\`json\n${exportChartFile(CHART)}\`\`\``);
  expect(importSource(source, createIdSequence()).content).toEqual(CHART);
});

it('refuses a chart file with more than 500 measures', () => {
  const bytes = Buffer.from(exportChartFile(buildChart(Array(501).fill({}))));
  expectImportError(() => importFile(bytes), /more than 500 measures/);
});

it('accepts a chart file above the limit for text', () => {
  const bytes = Buffer.from(exportChartFile(CHART).padEnd(3 * MEGABYTE));
  expect(importFile(bytes).content).toEqual(CHART);
});

it.each([
  ['an empty file', () => new Uint8Array(), /empty/],
  ['UTF-16 text', () => Buffer.from(`\ufeff${TAB}`, 'utf16le'), /save it as UTF-8/],
  ['a PDF', () => Buffer.from('%PDF-1.7'), /from a PDF/],
  ['rich text', () => Buffer.from(`{\\rtf1\\ansi ${TAB}}`), /formatted document/],
  ['a web page', () => Buffer.from(`<!DOCTYPE html><pre>${TAB}</pre>`), /formatted document/],
  ['MusicXML', () => Buffer.from(exportMusicXml(CHART)), /MusicXML can’t be imported/],
  ['text over 2 MB', () => Buffer.from(TAB.padEnd(2 * MEGABYTE + 1)), /text .* 2 MB/],
  ['MIDI over 2 MB', () => Buffer.from('MThd'.padEnd(2 * MEGABYTE + 1)), /MIDI file .* 2 MB/],
  ['any file over 20 MB', () => new Uint8Array(20 * MEGABYTE + 1), /20 MB/],
])('refuses %s', (_name, createBytes, message) => {
  expectImportError(() => importFile(createBytes()), message);
});
