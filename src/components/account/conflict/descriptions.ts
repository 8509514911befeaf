import { compact, uniq, upperFirst } from 'es-toolkit';

import type { ChartContent, Measure } from '@/src/chart/model';
import { NOTE_LENGTH_NAMES } from '@/src/chart/subdivisions';
import { formatCount } from '@/src/chart/text';

import {
  getDisplayIndex,
  type ChartDiff,
  type MeasureDifference,
  type SettingKey,
} from './chart-diff';

const MAX_NUMBERED_MEASURE_COUNT = 4;

const SETTINGS: Record<SettingKey, { name: string; format: (content: ChartContent) => string }> = {
  title: { name: 'the title', format: ({ title }) => `“${title}”` },
  timeSig: { name: 'the time signature', format: ({ timeSig }) => timeSig },
  bpm: { name: 'the tempo', format: ({ bpm }) => `${bpm} BPM` },
  swing: {
    name: 'the swing',
    format: ({ swing }) =>
      swing ? `Swung ${NOTE_LENGTH_NAMES[swing.subdivision]}s, ${swing.percent}%` : 'No swing',
  },
  defaultSubdivision: {
    name: 'the default subdivision',
    format: ({ defaultSubdivision }) => `New measures in 1/${defaultSubdivision}`,
  },
};

/** Returns a sentence such as "The tempo and measure 2 are different." */
export function describeDiff({ settingKeys, measures }: ChartDiff): string {
  const subjects = settingKeys.map((key) => SETTINGS[key].name);
  if (measures.length > 0) subjects.push(describeMeasures(measures));
  if (subjects.length === 0) return 'The music is the same in both.';
  const verb = settingKeys.length + measures.length === 1 ? 'is' : 'are';
  return `${upperFirst(formatList(subjects))} ${verb} different.`;
}

export function formatSettings(content: ChartContent, settingKeys: SettingKey[]): string[] {
  return settingKeys.map((key) => SETTINGS[key].format(content));
}

/** Returns the marks above the staff, which a thumbnail leaves out. */
export function formatMarks({ section, cue, ending, repeatEnd, repeatCount }: Measure): string[] {
  return compact([
    section,
    cue && `“${cue}”`,
    ending && `Ending ${ending}`,
    repeatEnd && `Played ×${repeatCount}`,
  ]);
}

function describeMeasures(differences: MeasureDifference[]): string {
  const numbers = uniq(differences.map((difference) => getDisplayIndex(difference) + 1));
  // After an insertion, one number can refer to two different measures.
  if (numbers.length !== differences.length || numbers.length > MAX_NUMBERED_MEASURE_COUNT) {
    return formatCount(differences.length, 'measure');
  }
  const noun = numbers.length === 1 ? 'measure' : 'measures';
  return `${noun} ${formatList(numbers.sort((a, b) => a - b))}`;
}

function formatList(items: (string | number)[]): string {
  return compact([items.slice(0, -1).join(', '), items.at(-1)]).join(' and ');
}
