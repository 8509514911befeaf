import type { Page } from '@playwright/test';

import { listMeasures } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { countPlayedMeasures, listPlayedSections } from '@/src/chart/repeats';
import { generateHits } from '@/src/playback/hits';

import { expectSaved, nameSection } from './support/arrange';
import { goToNextMeasure, insertPattern, selectRadio, startTouchCount } from './support/editor';
import { printSharedPdf } from './support/export';
import { expect, test } from './support/fixtures';
import { createChart } from './support/library';
import { getButton, tapButton, tapWithoutScrolling } from './support/touch';

interface SongSection {
  name: string;
  measureCount: number;
  groove: string;
  fill: string;
  silentMeasureCount?: number;
  lastTimeSig?: string;
}

const VERSE = { name: 'Verse', measureCount: 16, groove: 'Eighth-note rock', fill: 'Gallop' };
const CHORUS = { name: 'Chorus', measureCount: 16, groove: 'Ride chorus', fill: 'Down the toms' };
const SONG: SongSection[] = [
  {
    name: 'Intro',
    measureCount: 8,
    groove: 'Floor tom rock',
    fill: 'Gallop',
    silentMeasureCount: 4,
  },
  VERSE,
  CHORUS,
  VERSE,
  CHORUS,
  { name: 'Bridge', measureCount: 8, groove: 'Half-time rock', fill: 'Gallop', lastTimeSig: '2/4' },
  { name: 'Solo', measureCount: 16, groove: 'Open hi-hat rock', fill: 'Snare sixteenths' },
  CHORUS,
  { name: 'Outro', measureCount: 8, groove: 'Pop rock', fill: 'Flams and kicks' },
];

/** Starts on the empty first measure of the section and ends on its last measure. */
async function enterSection(page: Page, section: SongSection) {
  const { name, measureCount, groove, fill, silentMeasureCount = 0, lastTimeSig } = section;
  await nameSection(page, name);
  for (let count = 0; count < silentMeasureCount; count++) await goToNextMeasure(page);
  await insertPattern(page, groove, { measureCount: measureCount - silentMeasureCount });
  if (lastTimeSig) {
    await tapButton(page, 'Measure menu');
    await tapWithoutScrolling(getButton(page, /^Time signature/));
    await selectRadio(page, lastTimeSig);
    await tapButton(page, 'Change');
  }
  await insertPattern(page, fill, { tab: 'Fills' });
}

/** Returns the numbers of the first and the last beat in which playback has a hit. */
function getSoundingBeats(chart: ChartContent) {
  const hits = generateHits(chart, { startMeasureIndex: 0, loop: false, countInBars: 0 });
  const beatMs = 60_000 / chart.bpm;
  const beats = Array.from(
    hits,
    (hit) => Math.floor(Math.round(hit.timeSeconds * 1000) / beatMs) + 1,
  );
  return { first: Math.min(...beats), last: Math.max(...beats) };
}

// This test opens some thirty sheets, and would spend much of its time on their animations.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a song of 120 measures takes at most 100 touches and fits one page @song-chart', async ({
  page,
}) => {
  test.slow();
  await page.goto('/');
  const getTouchCount = await startTouchCount(page);
  await createChart(page, { title: 'Last Train Home' });
  const [chartId] = page.url().split('/').slice(-1);

  for (const [index, section] of SONG.entries()) {
    if (index > 0) await goToNextMeasure(page);
    await enterSection(page, section);
  }

  const touchCount = await getTouchCount();
  test.info().annotations.push({ type: 'touches', description: String(touchCount) });
  expect(touchCount).toBeLessThanOrEqual(100);
  await expectSaved(page, chartId, countPlayedMeasures, 120);
  await expectSaved(
    page,
    chartId,
    (chart) => listPlayedSections(chart).map((section) => section.playedMeasureCount),
    SONG.map((section) => section.measureCount),
  );
  // Four silent measures come first, and 119 measures of 4/4 with one of 2/4 last 478 beats.
  await expectSaved(page, chartId, getSoundingBeats, { first: 17, last: 478 });
  await expectSaved(page, chartId, (chart) => listMeasures(chart)[79].timeSig, '2/4');

  await tapButton(page, 'Export');
  await selectRadio(page, 'A4');
  await tapButton(page, 'Options');
  await page.getByRole('switch', { name: 'Compact' }).tap();
  await tapButton(page, 'Done');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  const printedPages = await printSharedPdf(page);
  expect(printedPages).toHaveLength(1);
  for (const { name, measureCount } of SONG) {
    expect(printedPages[0].text).toContain(`${name.toUpperCase()} · ${measureCount}`);
  }
});
