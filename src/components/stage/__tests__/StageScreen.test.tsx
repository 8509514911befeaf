import { screen } from 'expo-router/testing-library';

import { buildChart } from '@/test/chart-builders';
import { advanceTime } from '@/test/fake-timers';
import { openChart, pressControl } from '@/test/playback-screen';

/** A measure lasts two seconds. */
const CHART = buildChart([
  { kick: 'x' },
  { snare: 'x', section: 'Verse', repeatStart: true },
  { snare: 'x', repeatEnd: true, repeatCount: 4 },
]);

let audio;

beforeEach(async () => {
  audio = await openChart(CHART);
  await pressControl('Next measure');
  await pressControl('Stage view');
});

it('plays from the top, whatever the Editor has selected', async () => {
  await pressControl('Play');
  expect(audio.listSampleNames()).toEqual(['kick-medium-1']);
});

it('does not move the grid of the Editor behind it', async () => {
  await pressControl('Play');
  expect(screen.getByLabelText(/^Measure 2 of 3/, { includeHiddenElements: true })).toBeTruthy();
});

it('shows the measure number outside a named section', async () => {
  await pressControl('Play');
  expect(screen.getByLabelText('Measure: 1 of 3')).toBeOnTheScreen();
});

it('counts the measures of a section and the passes of its repeat', async () => {
  await pressControl('Play');
  await advanceTime(6000);
  expect(screen.getByLabelText('Verse: 3 of 8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Repeat: 2 of 4')).toBeOnTheScreen();
});

it('follows the chart without a sound in silent mode', async () => {
  for (const name of ['Sound: Kit', 'Sound: Click', 'Play']) await pressControl(name);
  await advanceTime(2000);
  expect(screen.getByLabelText('Verse: 1 of 8')).toBeOnTheScreen();
  expect(audio.listSampleNames()).toEqual([]);
});

it('starts a practice loop with the playing section', async () => {
  await pressControl('Play');
  await advanceTime(4000);
  await pressControl('Practice');
  await pressControl('Loop measures', 'switch');
  expect(screen.getByRole('radio', { name: 'Verse, Measures 2–3' })).toBeChecked();
});

it('explains its gestures until the hint is dismissed', async () => {
  expect(screen.getByText(/turn the page/)).toBeOnTheScreen();
  for (const name of ['Got it', 'Back', 'Stage view']) await pressControl(name);
  expect(screen.queryByText(/turn the page/)).toBeNull();
});
