import { screen } from 'expo-router/testing-library';

import { buildChart } from '@/test/chart-builders';
import { advanceTime } from '@/test/fake-timers';
import { openChart, pressControl } from '@/test/playback-screen';

/** A measure lasts two seconds. */
const CHART = buildChart([
  { kick: 'x', section: 'Verse' },
  { snare: 'x', section: 'Chorus' },
  { tom1: 'x', section: 'Verse' },
  { tom2: 'x' },
]);

let audio;

beforeEach(async () => {
  audio = await openChart(CHART);
  await pressControl('Practice');
});

it('applies a setting during playback, without a restart', async () => {
  await pressControl('Play');
  await pressControl('Mute Snare', 'checkbox');
  await advanceTime(4000);
  expect(audio.listSampleNames()).toEqual(['kick-medium-1', 'tom1-medium-1']);
});

it('loops a section that is chosen by its name and number', async () => {
  await pressControl('Loop measures', 'switch');
  await pressControl('Verse 2, Measures 3–4', 'radio');
  await pressControl('Play');
  await advanceTime(4000);
  expect(audio.listSampleNames()).toEqual(['tom1-medium-1', 'tom2-medium-1', 'tom1-medium-1']);
});

it('selects the first measure of a new loop', async () => {
  await pressControl('Loop measures', 'switch');
  await pressControl('Chorus, Measure 2', 'radio');
  await pressControl('Done');
  expect(screen.getByLabelText(/^Measure 2 of 4/)).toBeOnTheScreen();
});

it('shows the tempo that the trainer has reached', async () => {
  await pressControl('Loop measures', 'switch');
  await pressControl('Speed trainer', 'switch');
  await pressControl('Play');
  await advanceTime(4100);
  expect(screen.getByText('125 BPM')).toBeOnTheScreen();
});

it('indicates its settings on the toolbar until they are reset', async () => {
  await pressControl('Metronome', 'switch');
  await pressControl('Done');
  expect(screen.getByLabelText('Practice: 120 BPM, Click')).toBeOnTheScreen();
  for (const name of ['Practice', 'Reset', 'Done']) await pressControl(name);
  expect(screen.queryByLabelText(/^Practice:/)).toBeNull();
});

it.each(['Loop measures', 'Speed trainer'])(
  'keeps the Loop light on for %s, and says why',
  async (name) => {
    await pressControl(name, 'switch');
    await pressControl('Done');
    await pressControl('Loop', 'switch');
    expect(screen.getByRole('switch', { name: 'Loop' })).toBeChecked();
    expect(screen.getByText(`To stop looping, turn off ${name} in Practice`)).toBeOnTheScreen();
  },
);
