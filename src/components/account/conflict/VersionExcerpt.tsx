import type { ReactElement } from 'react';

import {
  formatRange,
  getRangeLength,
  isInRange,
  type MeasureRange,
} from '@/src/chart/measure-range';
import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { AppText } from '@/src/components/controls';
import { NotationThumbnail } from '@/src/components/staff/NotationThumbnail';

import type { SettingKey } from './chart-diff';
import { formatMarks, formatSettings } from './descriptions';

const NOTATION_HEIGHT = 64;

interface VersionExcerptProps {
  content: ChartContent;
  range: MeasureRange;
  differingIndexes?: number[];
  differingSettingKeys?: SettingKey[];
}

/** Some measures of one version. Differences that the notation cannot show are written under it. */
export function VersionExcerpt({
  content,
  range,
  differingIndexes = [],
  differingSettingKeys = [],
}: VersionExcerptProps): ReactElement {
  const measureCount = content.measureOrder.length;
  const isPartial = getRangeLength(range) < measureCount;
  const visibleIndexes = differingIndexes.filter((index) => isInRange(range, index));
  const details = [
    ...formatSettings(content, differingSettingKeys),
    ...visibleIndexes.flatMap((index) => formatMarks(getMeasureAt(content, index))),
  ];

  return (
    <>
      <NotationThumbnail
        content={content}
        startMeasureIndex={range.startIndex}
        measureCount={getRangeLength(range)}
        highlightedMeasureIndexes={visibleIndexes}
        height={NOTATION_HEIGHT}
      />
      {(isPartial || details.length > 0) && (
        <AppText variant="metadata" color="textSecondary">
          {isPartial && `${formatRange(range)} of ${measureCount}`}
          {isPartial && details.length > 0 && ' · '}
          <AppText variant="metadata" color="accent">
            {details.join(' · ')}
          </AppText>
        </AppText>
      )}
    </>
  );
}
