import { MAX_TEXT_LINE_LENGTH } from './headers';
import { identifyDescription, identifyLabel, type Instrument } from './instruments';

const SEPARATOR = /[=:|]| - /;
/** Legends also explain these as note symbols ("b = bell"), which must not rename the row. */
const NOTE_SYMBOL_LABEL = /^[bBcCrRsSf]$/;

/** Instruments by label, each under its own spelling and in lower case. */
export type Legend = ReadonlyMap<string, Instrument>;

/** Reads entries such as "G = China", "F: hi-hat with foot" and "t, T = high tom, mid tom". */
export function readLegend(lines: readonly string[]): Legend {
  const entries = lines.flatMap(listEntries).flatMap(([label, description]) => {
    const instrument = identifyDescription(description.split(/[,;(]/, 1)[0]);
    return instrument && !NOTE_SYMBOL_LABEL.test(label) ? [{ label, instrument }] : [];
  });
  // A map keeps the last value of a key, and the first entry for an exact spelling must win.
  entries.reverse();
  return new Map([
    ...entries.map(({ label, instrument }) => [label.toLowerCase(), instrument] as const),
    ...entries.map(({ label, instrument }) => [label, instrument] as const),
  ]);
}

export function findInstrument(label: string, legend: Legend): Instrument | undefined {
  const instrument = identifyLabel(label);
  const legendInstrument = legend.get(label) ?? legend.get(label.toLowerCase());
  // "C2 = thin crash" confirms the type, and only the label has the number.
  const isConfirmed = legendInstrument?.type === instrument?.type && legendInstrument?.number === 1;
  return isConfirmed ? instrument : (legendInstrument ?? instrument);
}

function listEntries(line: string): [label: string, description: string][] {
  if (line.length > MAX_TEXT_LINE_LENGTH || !SEPARATOR.test(line)) return [];
  const parts = line.split(SEPARATOR).map((part) => part.trim());

  if (parts.length === 2 && parts[0].includes(',')) {
    const descriptions = parts[1].split(',');
    return parts[0].split(',').map((label, index) => [label.trim(), descriptions[index] ?? '']);
  }

  // With several entries on a line, the last word of each description is the next label.
  const wordLists = parts.filter((part) => part !== '').map((part) => part.split(' '));
  return wordLists.slice(1).map((words, index) => {
    const isLastEntry = index === wordLists.length - 2;
    return [wordLists[index].at(-1) ?? '', (isLastEntry ? words : words.slice(0, -1)).join(' ')];
  });
}
