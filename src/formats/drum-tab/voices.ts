import { PIECES } from '@/src/chart/kit';
import type { Piece } from '@/src/chart/model';
import { uniq } from 'es-toolkit';
import type { WarningCollector } from '../import-warnings';
import { FLOOR_TOM_NUMBER, type Instrument, type InstrumentType } from './instruments';
import { findInstrument, type Legend } from './legend';
import { joinCells, type TabRow } from './rows';
import { HAND_SYMBOLS, PLAIN_SNARE_VOICE, VOICES, type Voice } from './symbols';
import type { TabSystem } from './systems';

const TOM_PIECES: readonly Piece[] = ['tom1', 'tom2', 'tom3'];
const MAX_TOM_NUMBER = 9;

interface IdentifiedRow extends Instrument {
  row: TabRow;
}

/** What the whole tab uses, which decides how each row maps to the chart's kit. */
interface TabKit {
  tomNumbers: number[];
  crashNumbers: number[];
  /** Every drum hit is an "x", so on the snare it is not a rim click. */
  hasOnlyCrosses: boolean;
}

/** Returns the voice of each row whose instrument is known. */
export function assignVoices(
  systems: readonly TabSystem[],
  legend: Legend,
  warnings: WarningCollector,
): Map<TabRow, Voice> {
  const hasSmallTom = systems.some(({ rows }) => rows.some(({ label }) => label === 't'));
  const rows = systems.flatMap((system) => identifyRows(system.rows, legend, hasSmallTom));
  const drumText = joinRows(rows, 'kick') + joinRows(rows, 'snare');
  const kit: TabKit = {
    tomNumbers: listNumbers(rows, 'tom'),
    crashNumbers: listNumbers(rows, 'crash'),
    hasOnlyCrosses: /x/i.test(joinRows(rows, 'kick')) && !/o/i.test(drumText),
  };
  const isUpperCase = hasOnlyCapitals(rows);
  if (isUpperCase) warnings.addMessage('Every hit is a capital, so none was written as an accent.');

  return new Map(
    rows.map((row) => {
      const voice = addHandSymbols(getVoice(row, kit), row.row);
      return [row.row, isUpperCase ? removeAccents(voice) : voice];
    }),
  );
}

/** True when kick, snare and a cymbal all have capital hits, and no row has any other. */
function hasOnlyCapitals(rows: readonly IdentifiedRow[]): boolean {
  const hasCapitals = (type: InstrumentType): boolean => /[XO]/.test(joinRows(rows, type));
  return (
    !rows.some(({ row }) => /[a-z]/.test(joinCells(row))) &&
    hasCapitals('kick') &&
    hasCapitals('snare') &&
    (hasCapitals('hiHat') || hasCapitals('ride'))
  );
}

function removeAccents(voice: Voice): Voice {
  const { x, o, f } = voice.symbols;
  return { ...voice, symbols: { ...voice.symbols, X: x, O: o, F: f } };
}

/** Toms that share a label go from high to low: "t" is above "T", and so is an earlier "T". */
function identifyRows(
  rows: readonly TabRow[],
  legend: Legend,
  hasSmallTom: boolean,
): IdentifiedRow[] {
  const usedTomNumbers = new Set<number>();
  return rows.flatMap((row) => {
    const instrument = findInstrument(row.label, legend);
    if (instrument?.type !== 'tom') return instrument ? [{ ...instrument, row }] : [];

    let number = Math.max(instrument.number, hasSmallTom && row.label === 'T' ? 2 : 1);
    while (usedTomNumbers.has(number) && number < MAX_TOM_NUMBER) number += 1;
    usedTomNumbers.add(number);
    return [{ ...instrument, number, row }];
  });
}

function joinRows(rows: readonly IdentifiedRow[], type: InstrumentType): string {
  return rows.map((row) => (row.type === type ? joinCells(row.row) : '')).join('');
}

function listNumbers(rows: readonly IdentifiedRow[], type: InstrumentType): number[] {
  const numbers = rows.filter((row) => row.type === type).map(({ number }) => number);
  return uniq(numbers).sort((a, b) => a - b);
}

function getVoice({ type, number }: Instrument, kit: TabKit): Voice {
  if (type === 'tom') return getTomVoice(number, kit.tomNumbers);
  if (type === 'snare' && kit.hasOnlyCrosses) return PLAIN_SNARE_VOICE;
  if (type === 'crash' && number !== kit.crashNumbers[0]) {
    return { ...VOICES.crash, warning: ['hit', 'moved from another crash to the main crash'] };
  }
  return VOICES[type];
}

function getTomVoice(number: number, tomNumbers: readonly number[]): Voice {
  const pieceCount = TOM_PIECES.length;
  if (tomNumbers.length <= pieceCount) {
    const lowerTomCount = tomNumbers.filter((other) => other > number).length;
    return { ...VOICES.tom, piece: TOM_PIECES[Math.min(number, pieceCount - lowerTomCount) - 1] };
  }

  // In a larger kit the extra rack toms join tom 2, and the extra floor toms join tom 3.
  const piece = TOM_PIECES[number >= FLOOR_TOM_NUMBER ? 2 : Math.min(number, 2) - 1];
  if (number <= 2 || number === FLOOR_TOM_NUMBER) return { ...VOICES.tom, piece };
  const outcome = `moved from an extra tom to ${PIECES[piece].name.toLowerCase()}`;
  return { ...VOICES.tom, piece, warning: ['hit', outcome] };
}

function addHandSymbols(voice: Voice, row: TabRow): Voice {
  if (!/l/i.test(joinCells(row))) return voice;
  return { ...voice, symbols: { ...voice.symbols, ...HAND_SYMBOLS } };
}
