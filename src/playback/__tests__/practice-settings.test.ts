import { buildChart } from '@/test/chart-builders';

import {
  createLoopAnchors,
  DEFAULT_PRACTICE_SETTINGS,
  practiceSettingsSchema,
  resolveLoopRange,
} from '../practice-settings';
import { createDefaultTrainer } from '../practice-tempo';

function openChart(chartId, measureIds) {
  return { chartId, content: buildChart(measureIds.map((id) => ({ id }))) };
}

describe('a loop range', () => {
  const anchors = createLoopAnchors(openChart('song', ['a', 'b', 'c']), {
    startIndex: 1,
    endIndex: 2,
  });

  it('follows its measures when they are reordered', () => {
    expect(resolveLoopRange(openChart('song', ['c', 'b', 'a']), anchors)).toEqual({
      startIndex: 0,
      endIndex: 1,
    });
  });

  it('does not apply to another chart, even one with the same measure ids', () => {
    expect(resolveLoopRange(openChart('copy', ['a', 'b', 'c']), anchors)).toBeUndefined();
  });

  it('is off once one of its ends is deleted', () => {
    expect(resolveLoopRange(openChart('song', ['a', 'b']), anchors)).toBeUndefined();
  });
});

it('resets only the stored settings that are invalid', () => {
  const stored = {
    speedPercent: 0,
    trainer: { passCount: 0 },
    mutedPieces: ['gong'],
    hasMetronome: true,
  };
  expect(practiceSettingsSchema.parse(stored)).toEqual({
    ...DEFAULT_PRACTICE_SETTINGS,
    hasMetronome: true,
  });
});

it.each([
  [96, 72, 96],
  [96, 96, 116],
  [290, 290, 300],
])(
  'aims a new trainer for a chart at %i BPM, practised at %i, at %i',
  (chartBpm, startBpm, expected) => {
    expect(createDefaultTrainer(chartBpm, startBpm).targetBpm).toBe(expected);
  },
);
