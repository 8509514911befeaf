import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildChart } from '@/test/chart-builders';
import { advanceTime } from '@/test/fake-timers';
import { openChart, pressControl } from '@/test/playback-screen';

let audio;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  audio = await openChart(buildChart([{ kick: 'x' }, { snare: 'x' }]));
});

it('starts the audio driver before the first Play', () => {
  expect(audio.context.state).toBe('running');
});

describe('an interruption', () => {
  beforeEach(async () => {
    await pressControl('Play');
    act(() => audio.emitInterruption());
    await advanceTime(4000);
  });

  it('stops playback and suspends the context', () => {
    expect(audio.listSampleNames()).toEqual(['kick-medium-1']);
    expect(audio.context.state).toBe('suspended');
  });

  it('ends with a running driver when the app is active again', async () => {
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceTime(0);
    expect(audio.context.state).toBe('running');
  });

  it('does not prevent the next Play', async () => {
    await pressControl('Play');
    expect(audio.listSampleNames()).toEqual(['kick-medium-1', 'kick-medium-2']);
  });
});

it('shows the beat of the count-in', async () => {
  await pressControl('Count-in', 'switch');
  await pressControl('Play');
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Stop' })).toHaveTextContent('3');
});

it('shows an audio failure until Play succeeds', async () => {
  audio.context.state = 'suspended';
  audio.isFailing = true;
  await pressControl('Play');
  expect(screen.getByText(/The sound couldn’t/)).toBeOnTheScreen();
  audio.isFailing = false;
  await pressControl('Play');
  expect(screen.queryByText(/The sound couldn’t/)).toBeNull();
});

it('stops when another screen opens', async () => {
  await pressControl('Play');
  await pressControl('Stage view');
  await advanceTime(4000);
  expect(audio.listSampleNames()).toEqual(['kick-medium-1']);
});
