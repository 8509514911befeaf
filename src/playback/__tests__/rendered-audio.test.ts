import { range, round } from 'es-toolkit';

import { PIECE_ORDER } from '@/src/chart/kit';
import { buildChart, buildHairpin } from '@/test/chart-builders';
import { createOfflineAudio, decodeSamples, SAMPLE_RATE } from '@/test/offline-audio';

import { createPlayer } from '../player';
import { START_DELAY_SECONDS } from '../scheduler';

let samples;

beforeAll(async () => {
  samples = await decodeSamples();
});

/** Plays through the real player, scheduler and sampler. In every helper, time 0 is the first slot. */
async function renderChart(
  content,
  durationSeconds,
  { countInBars = 0, stopSeconds, ...options } = {},
) {
  jest.useFakeTimers();
  const audio = createOfflineAudio(samples, START_DELAY_SECONDS + durationSeconds);
  const player = createPlayer(audio);
  await player.play('chart', {
    startMeasureIndex: 0,
    countInBars,
    getContent: () => content,
    getOptions: () => ({ loop: false, ...options }),
  });
  jest.advanceTimersByTime((START_DELAY_SECONDS + (stopSeconds ?? durationSeconds)) * 1000);
  player.stop();
  jest.useRealTimers();
  return audio.renderFrames();
}

function sliceFrames(frames, startSeconds, endSeconds) {
  const getFrameIndex = (seconds) => Math.round((START_DELAY_SECONDS + seconds) * SAMPLE_RATE);
  return frames.subarray(getFrameIndex(startSeconds), getFrameIndex(endSeconds));
}

function getPeak(frames) {
  return frames.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** An onset is the first frame near the expected time that reaches 10% of the attack's peak. */
function expectOnsets(frames, expectedTimes) {
  const errorsMs = expectedTimes.map((seconds) => {
    const attack = sliceFrames(frames, seconds - 0.02, seconds + 0.02);
    const threshold = getPeak(attack) / 10;
    return (attack.findIndex((value) => Math.abs(value) > threshold) / SAMPLE_RATE - 0.02) * 1000;
  });
  expect(errorsMs.filter((errorMs) => Math.abs(errorMs) >= 1)).toEqual([]);
}

/** Returns the peak of what remains after subtracting each sample at its gain and time. */
function getResidualPeak(frames, expectedHits) {
  const residual = frames.slice();
  for (const [sampleName, gain, seconds] of expectedHits) {
    const target = sliceFrames(residual, seconds, Infinity);
    samples[sampleName]
      .getChannelData(0)
      .forEach((value, index) => (target[index] -= gain * value));
  }
  return round(getPeak(residual), 3);
}

describe('onsets are within 1 ms', () => {
  it.each([
    ['4/4', 16, 97, 60 / 97 / 4],
    ['7/8', 32, 71, 60 / 71 / 4],
    ['5/4', 8, 233, 60 / 233 / 2],
  ])('in %s at 1/%i and %i BPM', async (timeSig, subdivision, bpm, slotSeconds) => {
    const chart = buildChart([{ subdivision, snare: 'x--x--x--x' }], { timeSig, bpm });
    expectOnsets(
      await renderChart(chart, 2),
      [0, 3, 6, 9].map((slot) => slot * slotSeconds),
    );
  });

  it.each(PIECE_ORDER)('on the %s', async (piece) => {
    expectOnsets(await renderChart(buildChart([{ [piece]: '-x' }]), 0.2), [0.125]);
  });

  it('across the count-in and loop boundaries', async () => {
    const chart = buildChart([{ snare: 'x---x' }], { timeSig: '2/4', bpm: 133 });
    const frames = await renderChart(chart, 5.5, { countInBars: 1, loop: true });
    expectOnsets(
      frames,
      range(12).map((beatIndex) => (beatIndex * 60) / 133),
    );
  });

  it('across trainer steps in a loop range', async () => {
    const chart = buildChart([{ snare: 'x---x' }, {}], { timeSig: '2/4', bpm: 80 });
    const frames = await renderChart(chart, 5, {
      loopRange: { startIndex: 0, endIndex: 0 },
      trainer: { stepBpm: 20, passCount: 1, targetBpm: 120 },
    });
    expectOnsets(frames, [0, 0.75, 1.5, 2.1, 2.7, 3.2, 3.7, 4.2, 4.7]);
  });

  it('for the metronome', async () => {
    expectOnsets(await renderChart(buildChart(), 2.1, { hasMetronome: true }), [0, 0.5, 1, 1.5, 2]);
  });
});

describe('levels', () => {
  it('are 0.35, 0.7 and 1 for a ghost, a normal note and an accent', async () => {
    const frames = await renderChart(buildChart([{ snare: 'g---x---a' }]), 2);
    const expectedHits = [
      ['snare-soft-1', 0.35, 0],
      ['snare-medium-2', 0.7, 0.5],
      ['snare-hard-1', 1, 1],
    ];
    expect(getResidualPeak(frames, expectedHits)).toBe(0);
  });

  it('are 0.4 for the grace hit 30 ms before a flam on the first slot', async () => {
    const frames = await renderChart(buildChart([{ snare: 'f' }]), 1);
    expect(
      getResidualPeak(frames, [
        ['snare-soft-1', 0.4, -0.03],
        ['snare-medium-2', 0.7, 0],
      ]),
    ).toBe(0);
  });

  it('of a ringing crash are not lowered by a diminuendo', async () => {
    const hairpins = [buildHairpin('dim', ['m1', 0], ['m1', 8])];
    const frames = await renderChart(
      buildChart([{ crash: 'a', kick: '--------a' }], { hairpins }),
      2,
    );
    expect(
      getResidualPeak(frames, [
        ['crash-hard-1', 1.3, 0],
        ['kick-medium-1', 0.7, 1],
      ]),
    ).toBe(0);
  });

  it('are higher for the metronome on beat 1', async () => {
    const frames = await renderChart(buildChart(), 1, { hasMetronome: true });
    expect(getPeak(sliceFrames(frames, 0, 0.1))).toBeGreaterThan(
      1.3 * getPeak(sliceFrames(frames, 0.5, 0.6)),
    );
  });

  it.each([
    ['', []],
    [' at the top of a crescendo', [buildHairpin('cresc', ['m1', 0], ['m2', 31])]],
  ])(
    'do not clip with four accented pieces in thirty-seconds at 300 BPM%s',
    async (_name, hairpins) => {
      const row = 'a'.repeat(32);
      const spec = { subdivision: 32, ride: row, crash: row, snare: row, kick: row };
      const frames = await renderChart(buildChart([spec, spec], { bpm: 300, hairpins }), 1.7);
      expect(getPeak(frames)).toBeLessThan(1);
    },
  );
});

it('gives the snare and the three toms four sounds', async () => {
  const chart = buildChart([{ subdivision: 4, snare: 'x', tom1: '-x', tom2: '--x', tom3: '---x' }]);
  const expectedHits = ['snare', 'tom1', 'tom2', 'tom3'].map((piece, index) => [
    `${piece}-medium-1`,
    0.7,
    index / 2,
  ]);
  expect(getResidualPeak(await renderChart(chart, 2), expectedHits)).toBe(0);
});

describe('ringing', () => {
  function expectSilenceFrom(frames, seconds) {
    expect(getPeak(sliceFrames(frames, seconds - 0.1, seconds))).toBeGreaterThan(0);
    expect(getPeak(sliceFrames(frames, seconds, Infinity))).toBe(0);
  }

  // The open sample lasts 2.2 s, and the closed and foot samples 0.4 s.
  it.each(['hhClosed', 'hhPedal'])(
    'of an open hi-hat ends at the %s after a loop boundary',
    async (piece) => {
      const chart = buildChart([{ subdivision: 8, [piece]: 'x', hhOpen: '-------x' }]);
      expectSilenceFrom(await renderChart(chart, 3, { loop: true }), 2.41);
    },
  );

  it('of a cymbal continues after the end of the chart', async () => {
    const frames = await renderChart(buildChart([{ crash: 'x' }], { timeSig: '1/4' }), 3);
    expect(getResidualPeak(frames, [['crash-medium-1', 0.7, 0]])).toBe(0);
  });

  it('and scheduled hits end within 20 ms of Stop', async () => {
    const chart = buildChart([{ crash: 'a', ride: 'x'.repeat(16), hhOpen: 'x-x-x-x-x-' }]);
    expectSilenceFrom(await renderChart(chart, 2, { stopSeconds: 0.8, hasMetronome: true }), 0.82);
  });
});
