import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildChart } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';
import { renderApp } from '@/test/render-app';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let audio;
let wakeLockTags;

async function renderChart(subpath = '') {
  const services = createFakeServices();
  audio = services.audio;
  wakeLockTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => wakeLockTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => wakeLockTags.delete(tag));
  const chartId = seedChart(services.fileStore, buildChart([{ kick: 'x' }, { snare: 'x' }]));
  await renderApp(services, `/chart/${chartId}${subpath}`);
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

function listSampleNames() {
  return audio.startedSources.map((source) => source.sampleName);
}

describe('the Editor', () => {
  beforeEach(() => renderChart());

  it('keeps the screen awake until playback ends', async () => {
    await pressControl('Play');
    expect([...wakeLockTags]).toEqual(['playback']);
    await advanceTime(4100);
    expect([...wakeLockTags]).toEqual([]);
  });

  it('stops for an interruption', async () => {
    await pressControl('Play');
    act(() => audio.emitInterruption());
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('shows the beat of the count-in', async () => {
    await pressControl('Count-in', 'switch');
    await pressControl('Play');
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Stop' })).toHaveTextContent('3');
  });

  it('shows an audio failure until Play succeeds', async () => {
    audio.isFailing = true;
    await pressControl('Play');
    expect(screen.getByText(/The sound couldn’t/)).toBeOnTheScreen();
    audio.isFailing = false;
    await pressControl('Play');
    expect(screen.queryByText(/The sound couldn’t/)).toBeNull();
  });

  it('applies a practice setting without a restart', async () => {
    await pressControl('Play');
    await pressControl('Practice');
    await pressControl('Mute Snare', 'checkbox');
    await advanceTime(4000);
    expect(listSampleNames()).toEqual(['kick-medium-1']);
  });

  it('indicates practice settings until they are reset', async () => {
    await pressControl('Practice');
    await pressControl('Metronome', 'switch');
    await pressControl('Done');
    expect(screen.getByLabelText('Practice: 120 BPM, Click')).toBeOnTheScreen();
    await pressControl('Practice');
    await pressControl('Reset');
    await pressControl('Done');
    expect(screen.queryByLabelText(/^Practice:/)).toBeNull();
  });

  it('stops when another screen opens', async () => {
    await pressControl('Play');
    await pressControl('Stage view');
    await advanceTime(4000);
    expect(listSampleNames()).toEqual(['kick-medium-1']);
  });
});

describe('the stage view', () => {
  it('keeps the screen awake after playback stops', async () => {
    await renderChart('/stage');
    await pressControl('Play');
    await pressControl('Stop');
    expect([...wakeLockTags]).toEqual(['stage']);
  });

  it('plays from the top, whatever the Editor has selected', async () => {
    await renderChart();
    await pressControl('Next measure');
    await pressControl('Stage view');
    await pressControl('Play');
    expect(listSampleNames()).toEqual(['kick-medium-1']);
  });
});
