export type InstrumentType =
  | 'kick'
  | 'snare'
  | 'rim'
  | 'hiHat'
  | 'openHiHat'
  | 'hiHatFoot'
  | 'ride'
  | 'bell'
  | 'crash'
  | 'china'
  | 'splash'
  | 'stack'
  | 'cowbell'
  | 'tom';

export interface Instrument {
  type: InstrumentType;
  /** Tells toms and crashes apart. Toms ascend from 1, the highest, to the floor toms. */
  number: number;
}

interface InstrumentNames {
  type: InstrumentType;
  /** The number of the first instrument with this name, when it is not 1. */
  firstNumber?: number;
  abbreviations: string;
  /** Matches a spelled-out name in lower case, without spaces or punctuation. */
  keywords: RegExp;
}

export const FLOOR_TOM_NUMBER = 4;
const MAX_NAME_LENGTH = 40;

/** The first match wins, so "ride bell" precedes "ride" and "floor tom" precedes "tom". */
const INSTRUMENT_NAMES: readonly InstrumentNames[] = [
  { type: 'kick', abbreviations: 'b bd k kd ki kk bs ba db', keywords: /kick|bass/ },
  { type: 'hiHatFoot', abbreviations: 'hf fh hhf hp ph hhp phh p', keywords: /foot|pedal/ },
  { type: 'openHiHat', abbreviations: 'oh ho ohh hho', keywords: /^open|(?:hat|hh)open$/ },
  { type: 'hiHat', abbreviations: 'h hh hi hc chh hhc', keywords: /hihat|highhat|^hat|^hh|closed/ },
  { type: 'rim', abbreviations: 'rs ss xs cs', keywords: /^rim|sidestick|crossstick|xstick/ },
  { type: 'snare', abbreviations: 's sd sn snr', keywords: /snare/ },
  { type: 'cowbell', abbreviations: 'cb cw cow', keywords: /cowbell/ },
  { type: 'bell', abbreviations: 'rb be bl', keywords: /bell/ },
  { type: 'china', abbreviations: 'ch chi cn chn', keywords: /china|chinese/ },
  { type: 'splash', abbreviations: 'sp sc spl', keywords: /splash/ },
  { type: 'stack', abbreviations: 'sk stk', keywords: /stack/ },
  { type: 'ride', abbreviations: 'r rd rc ri', keywords: /ride/ },
  { type: 'crash', abbreviations: 'c cc cr cy cym lc', keywords: /crash|cymbal/ },
  { type: 'tom', firstNumber: FLOOR_TOM_NUMBER, abbreviations: 'f ft fl flt', keywords: /floor/ },
  {
    type: 'tom',
    firstNumber: 3,
    abbreviations: 'lt bt',
    keywords: /(?:low?|large|big)(?:rack)?tom/,
  },
  { type: 'tom', firstNumber: 2, abbreviations: 'mt m', keywords: /^mid|^med/ },
  { type: 'tom', abbreviations: 't tt tm st ht rt', keywords: /tom|^rack/ },
];

const NAMES_BY_ABBREVIATION = new Map(
  INSTRUMENT_NAMES.flatMap((names) =>
    names.abbreviations.split(' ').map((abbreviation) => [abbreviation, names] as const),
  ),
);

/** Identifies a row label such as "Sn", "T2" or "Floor Tom". */
export function identifyLabel(label: string): Instrument | undefined {
  const names = NAMES_BY_ABBREVIATION.get(extractLetters(label));
  return names ? buildInstrument(names, label) : identifyDescription(label);
}

/** Identifies spelled-out text such as "thin crash". */
export function identifyDescription(description: string): Instrument | undefined {
  const letters = extractLetters(description);
  const names = INSTRUMENT_NAMES.find(({ keywords }) => keywords.test(letters));
  return names && buildInstrument(names, description);
}

function buildInstrument({ type, firstNumber = 1 }: InstrumentNames, name: string): Instrument {
  // Two digits, or a digit before an inch mark, give a size.
  const ordinal = Number(/(?:^|\D)([1-6])(?![\d"”])/.exec(name)?.[1] ?? 1);
  return { type, number: firstNumber + ordinal - 1 };
}

function extractLetters(name: string): string {
  return name
    .slice(0, MAX_NAME_LENGTH)
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}
