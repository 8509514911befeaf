import { clamp, isEqual } from 'es-toolkit';

import type { ChartSettings } from '../create-chart';
import {
  MAX_BPM,
  MAX_SWING_PERCENT,
  MAX_TITLE_LENGTH,
  MIN_BPM,
  type ChartContent,
  type Subdivision,
  type Swing,
} from '../model';
import { fitSubdivision } from '../subdivisions';
import { truncateText } from '../text';
import { setChartTimeSig } from './grid';
import { produce } from './update';

/** Trims and truncates `title`. Does nothing when it is blank. */
export function setTitle(content: ChartContent, title: string): ChartContent {
  return produce(content, (draft) => {
    draft.title = truncateText(title, MAX_TITLE_LENGTH) || content.title;
  });
}

/** Rounds `bpm` and clamps it to the valid range. */
export function clampBpm(bpm: number): number {
  return clamp(Math.round(bpm), MIN_BPM, MAX_BPM);
}

/** Applies `clampBpm`. Does nothing when `bpm` is NaN. */
export function setBpm(content: ChartContent, bpm: number): ChartContent {
  if (Number.isNaN(bpm)) return content;
  return produce(content, (draft) => {
    draft.bpm = clampBpm(bpm);
  });
}

/** Settings without `swing` turn swing off. */
export function applyChartSettings(content: ChartContent, settings: ChartSettings): ChartContent {
  let updated = setChartTimeSig(content, settings.timeSig);
  updated = setTitle(updated, settings.title);
  updated = setBpm(updated, settings.bpm);
  updated = setDefaultSubdivision(updated, settings.defaultSubdivision);
  return setSwing(updated, settings.swing);
}

function setDefaultSubdivision(content: ChartContent, subdivision: Subdivision): ChartContent {
  return produce(content, (draft) => {
    draft.defaultSubdivision = fitSubdivision(content.timeSig, subdivision);
  });
}

function setSwing(content: ChartContent, requested: Swing | undefined): ChartContent {
  const swing = requested && {
    subdivision: requested.subdivision,
    percent: clamp(Math.round(requested.percent), 0, MAX_SWING_PERCENT),
  };
  if (isEqual(swing, content.swing)) return content;
  return produce(content, (draft) => {
    if (swing) draft.swing = swing;
    else delete draft.swing;
  });
}
