import { getPageGeometry, PAGE_MARGIN } from '../pages/page-geometry';
import { layoutPages } from '../pages/page-layout';
import { layoutScreen } from '../screen-layout';
import {
  BEAMS_CHART,
  BEAT_PATTERNS_CHART,
  CHORDS_CHART,
  MARKS_CHART,
  WORKSHEET_CHART,
} from './support/notation-charts';
import { countChangedPixels } from './support/reference-image';
import { COVER_CHART, SONG_CHART } from './support/song-charts';

test.each([
  ['chords', CHORDS_CHART, { measuresPerSystem: 2 }],
  ['beams', BEAMS_CHART, { measuresPerSystem: 2 }],
  ['beat-patterns', BEAT_PATTERNS_CHART, {}],
  ['marks', MARKS_CHART, {}],
  ['song', SONG_CHART, {}],
  ['compact-cover', COVER_CHART, { isCompact: true }],
  ['worksheet', WORKSHEET_CHART, { measuresPerSystem: 2, showCounts: true, showDrumKey: true }],
] as const)('the %s page matches its reference image', async (name, content, options) => {
  const [{ header, systems }] = layoutPages(content, { paperSize: 'a4', ...options });
  const { y, bottom, staffSpace } = systems[systems.length - 1];
  const picture = {
    layers: [header, ...systems],
    width: getPageGeometry('a4').width,
    height: y + bottom * staffSpace + PAGE_MARGIN,
    pixelsPerUnit: 2,
  };
  expect(await countChangedPixels(name, picture)).toBe(0);
});

test('the staff of the Editor matches its reference image', async () => {
  const width = 64;
  const layout = layoutScreen(MARKS_CHART, { width, isEditing: true });
  const layers = layout.systems.map((system, systemIndex) => {
    const { items, scale, staffY } = layout.getDrawing(systemIndex);
    return { items, x: 0, y: system.y + staffY, staffSpace: scale };
  });
  const picture = { layers, width, height: layout.height, pixelsPerUnit: 8 };
  expect(await countChangedPixels('editor', picture)).toBe(0);
});
