import { buildChart } from '@/test/chart-builders';
import { createFakeAudio } from '@/test/fake-audio';

import { IDLE_TIMEOUT_MS } from '../audio-session';
import { createPlayer } from '../player';

let audio;
let player;

beforeEach(() => {
  jest.useFakeTimers();
  audio = createFakeAudio();
  player = createPlayer(audio);
});

afterEach(() => jest.useRealTimers());

function playChart(specs, { sourceKey = 'chart', countInBars = 0, loop = false, bpm = 120 } = {}) {
  const content = buildChart(specs, { bpm });
  return player.play(sourceKey, {
    startMeasureIndex: 0,
    countInBars,
    getContent: () => content,
    getOptions: () => ({ loop }),
  });
}

function listUnstoppedSources() {
  return audio.startedSources.filter((source) => source.stopSeconds === undefined);
}

describe('state', () => {
  it('changes for a count-in beat, an upcoming measure and a measure, never for a slot', async () => {
    await playChart([{}, {}], { countInBars: 1 });
    const states = [];
    player.store.subscribe((state) =>
      states.push(`${state.status} ${state.countInBeat ?? state.measureIndex}`),
    );
    jest.advanceTimersByTime(7000);
    expect(states).toEqual([
      'countingIn 1',
      'countingIn 2',
      'countingIn 3',
      'countingIn 4',
      'playing 0',
      'playing 0',
      'playing 1',
      'stopped null',
    ]);
  });

  it('moves the playhead through each slot after the count-in', async () => {
    const ticks = [];
    player.playheadStore.subscribe((playhead) => ticks.push(playhead?.tick));
    await playChart([{ subdivision: 4 }], { countInBars: 1 });
    jest.advanceTimersByTime(5000);
    expect(ticks).toEqual([0, 480, 960, 1440, undefined]);
  });

  it('is failed when the audio cannot start', async () => {
    audio.isFailing = true;
    await playChart([{}]);
    expect(player.store.getState()).toMatchObject({ sourceKey: 'chart', status: 'failed' });
  });
});

describe('play', () => {
  it('schedules the first hit within 100 ms', async () => {
    await playChart([{ kick: 'x' }]);
    expect(audio.startedSources[0].startSeconds).toBeLessThan(0.1);
  });

  it('schedules synchronously once the audio is prepared', async () => {
    player.prepareAudio();
    await jest.advanceTimersByTimeAsync(0);
    void playChart([{ kick: 'x' }]);
    expect(audio.listSampleNames()).toEqual(['kick-medium-1']);
  });

  it('loads the samples again after a failure', async () => {
    audio.isFailing = true;
    await playChart([{ kick: 'x' }]);
    await jest.advanceTimersByTimeAsync(1000);
    audio.isFailing = false;
    await playChart([{ kick: 'x' }]);
    expect(audio.listSampleNames()).toEqual(['kick-medium-1']);
  });

  it('replaces a source that is still waiting for the audio', async () => {
    await Promise.all([
      playChart([{ kick: 'x' }]),
      playChart([{ ride: 'x' }], { sourceKey: 'groove' }),
    ]);
    expect(audio.listSampleNames()).toEqual(['ride-medium-1']);
  });

  it('selects the layer by velocity and alternates takes', async () => {
    await playChart([{ snare: 'gxaarz', ride: '------b', cowbell: '-------g' }]);
    jest.advanceTimersByTime(1000);
    expect(audio.listSampleNames()).toEqual([
      'snare-soft-1',
      'snare-medium-2',
      'snare-hard-1',
      'snare-hard-2',
      'snare-rim-medium-1',
      'snare-buzz-medium-1',
      'ride-bell-medium-1',
      'cowbell-medium-1',
    ]);
  });

  it('stops the oldest voices of a piece beyond four', async () => {
    await playChart([{ ride: 'xxxbbb' }]);
    jest.advanceTimersByTime(1000);
    expect(listUnstoppedSources()).toEqual(audio.startedSources.slice(2));
  });

  it('lets successive buzzes overlap', async () => {
    await playChart([{ snare: 'zzzzzzx' }]);
    jest.advanceTimersByTime(1000);
    expect(listUnstoppedSources()).toHaveLength(7);
  });

  it('does not choke an open hi-hat with the foot on the same slot', async () => {
    await playChart([{ hhOpen: 'x', hhPedal: 'x' }]);
    expect(listUnstoppedSources()).toHaveLength(2);
  });
});

describe('stop', () => {
  it('cancels a play that is still waiting for the audio', async () => {
    const playing = playChart([{ kick: 'x' }]);
    player.stop();
    await playing;
    expect(audio.startedSources).toEqual([]);
  });

  it('leaves another source playing', async () => {
    await playChart([{}]);
    player.stop('groove');
    expect(player.store.getState().status).toBe('playing');
  });

  it('holds no reference to the sources that have finished', async () => {
    await playChart([{ kick: 'x' }, {}], { loop: true });
    jest.advanceTimersByTime(61_000);
    player.stop();
    expect(listUnstoppedSources()).toEqual(audio.startedSources.slice(0, -1));
  });
});

describe('the audio context', () => {
  it('gets no source while its driver restarts, and playback then goes on', async () => {
    await playChart([{ kick: '----x' }]);
    audio.context.state = 'suspended';
    jest.advanceTimersByTime(400);
    expect(audio.listSampleNames()).toEqual([]);
    audio.context.state = 'running';
    jest.advanceTimersByTime(20);
    expect(audio.listSampleNames()).toEqual(['kick-medium-1']);
  });

  it('fails playback when its driver does not restart', async () => {
    await playChart([{}], { loop: true });
    audio.context.state = 'suspended';
    jest.advanceTimersByTime(4000);
    expect(player.store.getState().status).toBe('failed');
  });

  it('has no pending source after suspend', async () => {
    await playChart([{ crash: 'xxxx' }]);
    jest.advanceTimersByTime(100);
    player.suspend();
    expect(listUnstoppedSources()).toEqual([]);
  });

  it.each([
    ['is suspended once it has been idle for its timeout', false, 'suspended'],
    ['keeps running through a long loop', true, 'running'],
  ])('%s', async (_name, loop, expectedState) => {
    player.previewNote('kick', 'normal');
    await playChart([{}], { loop });
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS + 5000);
    await jest.advanceTimersByTimeAsync(0);
    expect(audio.context.state).toBe(expectedState);
  });
});

describe('previewNote', () => {
  it('plays the note once, from its grace hit', async () => {
    player.previewNote('tom1', 'flam');
    await jest.advanceTimersByTimeAsync(0);
    expect(audio.startedSources).toEqual([
      { sampleName: 'tom1-soft-1', gain: 0.4, startSeconds: 0 },
      { sampleName: 'tom1-medium-1', gain: 0.7, startSeconds: 0.03 },
    ]);
  });

  it('plays only the last of the notes entered while the samples load', async () => {
    player.previewNote('tom1', 'normal');
    player.previewNote('tom2', 'normal');
    await jest.advanceTimersByTimeAsync(0);
    expect(audio.listSampleNames()).toEqual(['tom2-medium-1']);
  });

  it('is silent during playback', async () => {
    await playChart([{}]);
    player.previewNote('tom1', 'normal');
    await jest.advanceTimersByTimeAsync(0);
    expect(audio.startedSources).toEqual([]);
  });
});
