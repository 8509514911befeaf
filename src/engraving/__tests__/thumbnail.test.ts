import { buildChart } from '@/test/chart-builders';

import { renderThumbnail, THUMBNAIL_HEIGHT } from '../thumbnail';
import { FUNK, repeatSpec, THIRTY_SECONDS } from './support/sample-measures';

const FIRST_TWO = { startMeasureIndex: 0, measureCount: 2, width: 70 };

test('a groove is one path', () => {
  const { svg } = renderThumbnail(buildChart([{ ...FUNK, crash: 'a' }, FUNK]), FIRST_TWO);
  expect(svg.match(/<\w+/g)).toEqual(['<svg', '<g', '<path']);
});

test('notation that is too wide keeps the size of the image', () => {
  const { svg, measures } = renderThumbnail(buildChart(repeatSpec(THIRTY_SECONDS, 2)), FIRST_TWO);
  expect(svg).toContain(`viewBox="0 0 70 ${THUMBNAIL_HEIGHT}"`);
  expect(measures[1].right).toBeCloseTo(70);
});

test('a range that reaches past the end shows the measures that exist', () => {
  const { measures } = renderThumbnail(buildChart(repeatSpec(FUNK, 3)), {
    ...FIRST_TWO,
    startMeasureIndex: 2,
  });
  expect(measures.map((measure) => measure.measureIndex)).toEqual([2]);
});

test('stickings are the only text', () => {
  const content = buildChart([
    { snare: 'x', sticking: 'R', section: 'Verse', cue: 'soft', repeatEnd: true },
  ]);
  expect(renderThumbnail(content, FIRST_TWO).svg.match(/[^>]+(?=<\/text>)/g)).toEqual(['R']);
});

test('the palette colours its roles and the rest is currentColor', () => {
  const { svg } = renderThumbnail(buildChart([FUNK]), {
    ...FIRST_TWO,
    palette: { staffLine: 'gray' },
  });
  expect(svg.match(/fill="\w+"/g)).toEqual(['fill="gray"', 'fill="currentColor"']);
});
