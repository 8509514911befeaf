import { sumBy } from 'es-toolkit';

import { listHairpinSpans } from '@/src/chart/hairpin-spans';
import type { ChartContent } from '@/src/chart/model';
import { getMeasureTicks, TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { getMeasureTimeSig } from '@/src/chart/time-signatures';

import type { Palette } from './display-list';
import { fitSystem, type MeasureRegion } from './fitted-system';
import type { SystemContent } from './score/score';
import { createStaffMeasure } from './score/staff-measures';
import { renderSvg } from './svg';

/** In staff spaces. Notation that is taller is scaled down. */
export const THUMBNAIL_HEIGHT = 12;

const STAFF_Y = 7.1;
const PADDING = 0.1;
/** Keeps an excerpt of a beat or two from being stretched across the whole width. */
const MAX_WIDTH_PER_TICK = 24 / TICKS_PER_QUARTER;

interface ThumbnailOptions {
  startMeasureIndex: number;
  /** May reach past the end of the chart. */
  measureCount: number;
  /** In staff spaces. */
  width: number;
  palette?: Palette;
  /** The font of stickings. */
  fontFamily?: string;
}

interface Thumbnail {
  /** Its viewBox is `width` by THUMBNAIL_HEIGHT, and its ink is `currentColor`. */
  svg: string;
  measures: readonly MeasureRegion[];
}

/** Renders a range of measures as one system, without the text and brackets above the staff. */
export function renderThumbnail(content: ChartContent, options: ThumbnailOptions): Thumbnail {
  const { width, palette, fontFamily = 'sans-serif' } = options;
  const excerpt = createExcerpt(content, options);
  const durationTicks = sumBy(excerpt.staffMeasures, ({ timeSig }) => getMeasureTicks(timeSig));
  const { items, scale, staffY, measures } = fitSystem(excerpt, {
    width,
    height: THUMBNAIL_HEIGHT,
    preferredWidth: Math.min(width, durationTicks * MAX_WIDTH_PER_TICK),
    preferredStaffY: STAFF_Y,
    padding: PADDING,
  });
  const layer = { items, x: 0, y: staffY, staffSpace: scale };
  const svg = renderSvg([layer], { width, height: THUMBNAIL_HEIGHT, fontFamily, palette });
  return { svg, measures };
}

function createExcerpt(
  content: ChartContent,
  { startMeasureIndex, measureCount }: ThumbnailOptions,
): SystemContent {
  const endMeasureIndex = startMeasureIndex + measureCount;
  const staffMeasures = content.measureOrder
    .slice(startMeasureIndex, endMeasureIndex)
    .map((measureId, offset) => {
      const measure = content.measures[measureId];
      return createStaffMeasure(
        measure,
        startMeasureIndex + offset,
        getMeasureTimeSig(content, measure),
      );
    });
  return {
    staffMeasures,
    hairpins: listHairpinSpans(content).filter(
      ({ start, end }) =>
        end.measureIndex >= startMeasureIndex && start.measureIndex < endMeasureIndex,
    ),
    endings: [],
    sectionLabel: undefined,
    previousTimeSig: undefined,
    nextTimeSig: undefined,
    closingBarline: 'single',
  };
}
