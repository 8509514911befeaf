import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act } from 'expo-router/testing-library';

import { buildChart } from '@/test/chart-builders';
import { advanceTime } from '@/test/fake-timers';
import { openChart, pressControl } from '@/test/playback-screen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let audio;
let activeTags;

beforeEach(async () => {
  activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  audio = await openChart(buildChart());
});

it.each([
  ['the end of the chart', () => advanceTime(4100)],
  ['Stop', () => pressControl('Stop')],
  ['an interruption', () => act(async () => audio.emitInterruption())],
])('keeps the Editor awake from Play until %s', async (_name, endPlayback) => {
  await pressControl('Play');
  expect(activeTags.size).toBe(1);
  await endPlayback();
  expect(activeTags.size).toBe(0);
});

it('keeps the stage view awake after playback stops, until it closes', async () => {
  for (const name of ['Stage view', 'Play', 'Stop']) await pressControl(name);
  expect(activeTags.size).toBe(1);
  await pressControl('Back');
  expect(activeTags.size).toBe(0);
});
