import type { TimedNote, TimedSticking } from '../import-measure';
import { splitRhythm, type MeteredRhythm } from '../import-meter';
import type { WarningCollector } from '../import-warnings';
import type { BarTiming } from './bar-timing';
import type { TabBar } from './bars';
import { isRest, listHitSymbols, replaceWords } from './rows';
import { HAND_SYMBOLS, type SymbolMeaning, type Voice } from './symbols';

const PARENTHESIZED_HIT = /\([xog]\)/gi;

export interface RowVoice {
  label: string;
  /** Undefined when the label names no known instrument. */
  voice: Voice | undefined;
}

interface ColumnEvent extends SymbolMeaning {
  column: number;
}

/** Returns the bar's measures. `rowVoices` is parallel to `bar.rowTexts`. */
export function readBarNotes(
  bar: TabBar,
  { firstColumn, measures }: BarTiming,
  rowVoices: readonly RowVoice[],
  warnings: WarningCollector,
): MeteredRhythm[] {
  const rhythms = measures.map(({ isTripletFeel }) => ({
    notes: [] as TimedNote[],
    stickings: [] as TimedSticking[],
    isTripletFeel,
  }));
  const positions = measures.flatMap(({ columnTicks }, index) =>
    columnTicks.map((tick) => ({ tick, rhythm: rhythms[index] })),
  );
  const events = [
    ...bar.rowTexts.flatMap((text, index) => listRowEvents(text, rowVoices[index], warnings)),
    ...listStickingEvents(bar.stickingText),
  ];

  for (const { column, piece, articulation = 'normal', hand, warning } of events) {
    const position = column < firstColumn ? undefined : positions.at(column - firstColumn);
    if (!position) {
      warnings.addCount(piece ? 'hit' : 'sticking', 'left out for lack of room in the measure');
      continue;
    }
    const { tick, rhythm } = position;
    if (piece) rhythm.notes.push({ tick, piece, articulation });
    if (hand) rhythm.stickings.push({ tick, hand });
    if (warning) warnings.addCount(...warning);
  }
  return measures.flatMap(({ meter }, index) => splitRhythm(meter, rhythms[index], warnings));
}

function listRowEvents(
  text: string,
  { label, voice }: RowVoice,
  warnings: WarningCollector,
): ColumnEvent[] {
  const symbols = replaceWords(text.replace(PARENTHESIZED_HIT, '-g-'), (word) => {
    warnings.addCount('word', 'left out from between the barlines');
    return '-'.repeat(word.length);
  });
  if (!voice) {
    warnings.addCount('hit', describeUnknownRow(label), listHitSymbols(symbols).length);
    return [];
  }

  return symbols.split('').flatMap((symbol, column) => {
    if (isRest(symbol)) return [];
    const meaning = voice.symbols[symbol];
    if (meaning) return [{ ...voice, ...meaning, column }];

    // Tabs invent letters for kinds of stroke. Any other character is a mark, not a hit.
    const isHit = /[a-z]/i.test(symbol);
    const outcome = isHit ? 'written as a plain hit in' : 'left out of';
    warnings.addCount(`unknown “${symbol}” symbol`, `${outcome} the ${label} row`);
    return isHit ? [{ ...voice, column }] : [];
  });
}

function listStickingEvents(text: string): ColumnEvent[] {
  return text
    .split('')
    .map((symbol, column) => ({ ...HAND_SYMBOLS[symbol], column }))
    .filter(({ hand }) => hand !== undefined);
}

function describeUnknownRow(label: string): string {
  if (label === '') return 'left out of a row with no drum name';
  return `left out of the unknown “${label}” row. To keep that row, add a line such as “${label} = cowbell”`;
}
