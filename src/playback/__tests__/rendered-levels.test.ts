import { buildChart, buildHairpin } from '@/test/chart-builders';

import { expectMix, getPeak, renderChart, sliceFrames } from './support/render-chart';

describe('gains', () => {
  it('are 0.35, 0.7 and 1 for a ghost, a normal note and an accent', async () => {
    const { frames } = await renderChart(buildChart([{ snare: 'g---x---a' }]), 2);
    await expectMix(frames, [
      ['snare-soft-1', 0.35, 0],
      ['snare-medium-2', 0.7, 0.5],
      ['snare-hard-1', 1, 1],
    ]);
  });

  it.each([
    ['a flam', 'f', ['snare-medium-2', 0.7, 0]],
    ['an accented flam', 'F', ['snare-hard-2', 1, 0]],
  ])(
    'are 0.4 for the grace hit 30 ms before %s on the first slot',
    async (_name, snare, mainHit) => {
      const { frames } = await renderChart(buildChart([{ snare }]), 1);
      await expectMix(frames, [['snare-soft-1', 0.4, -0.03], mainHit]);
    },
  );

  it('are 0.3 for the grace hits of a drag on the first slot', async () => {
    const { frames } = await renderChart(buildChart([{ snare: 'd' }]), 1);
    await expectMix(frames, [
      ['snare-soft-1', 0.3, -0.06],
      ['snare-soft-2', 0.3, -0.03],
      ['snare-medium-1', 0.7, 0],
    ]);
  });

  it('are 0.7 for a rim click, a buzz and the bell', async () => {
    const { frames } = await renderChart(buildChart([{ snare: 'r---z', ride: '--------b' }]), 2);
    await expectMix(frames, [
      ['snare-rim-medium-1', 0.7, 0],
      ['snare-buzz-medium-1', 0.7, 0.5],
      ['ride-bell-medium-1', 0.7, 1],
    ]);
  });

  it('of a ringing crash are not lowered by a diminuendo', async () => {
    const hairpins = [buildHairpin('dim', ['m1', 0], ['m1', 8])];
    const chart = buildChart([{ crash: 'a', kick: '--------a' }], { hairpins });
    const { frames } = await renderChart(chart, 2);
    await expectMix(frames, [
      ['crash-hard-1', 1.3, 0],
      ['kick-medium-1', 0.7, 1],
    ]);
  });

  it('are higher for the metronome on beat 1', async () => {
    const { frames } = await renderChart(buildChart(), 1, { hasMetronome: true });
    expect(getPeak(sliceFrames(frames, 0, 0.1))).toBeGreaterThan(
      1.3 * getPeak(sliceFrames(frames, 0.5, 0.6)),
    );
  });
});

describe('accented ride, crash, snare and kick in thirty-seconds at 300 BPM', () => {
  const ROW = 'a'.repeat(32);
  const SPEC = { subdivision: 32, ride: ROW, crash: ROW, snare: ROW, kick: ROW };

  it.each([
    ['as written', []],
    ['at the top of a crescendo', [buildHairpin('cresc', ['m1', 0], ['m2', 31])]],
  ])('do not clip %s', async (_name, hairpins) => {
    const { frames } = await renderChart(buildChart([SPEC, SPEC], { bpm: 300, hairpins }), 1.7);
    expect(getPeak(frames)).toBeGreaterThan(0.4);
    expect(getPeak(frames)).toBeLessThan(1);
  });

  it('keep the number of live sources bounded', async () => {
    const chart = buildChart([SPEC], { bpm: 300 });
    const { maxLiveSourceCount } = await renderChart(chart, 2, { loop: true });
    // For each piece: four ringing, two fading and fifteen in the look-ahead window.
    expect(maxLiveSourceCount).toBeLessThanOrEqual(4 * (4 + 2 + 15));
  });
});

it('gives the snare and the three toms four sounds', async () => {
  const chart = buildChart([{ subdivision: 4, snare: 'x', tom1: '-x', tom2: '--x', tom3: '---x' }]);
  const { frames } = await renderChart(chart, 2);
  await expectMix(
    frames,
    ['snare', 'tom1', 'tom2', 'tom3'].map((piece, index) => [`${piece}-medium-1`, 0.7, index / 2]),
  );
});

describe('ringing', () => {
  function expectSilenceFrom(frames, seconds) {
    expect(getPeak(sliceFrames(frames, seconds - 0.1, seconds))).toBeGreaterThan(0);
    expect(getPeak(sliceFrames(frames, seconds))).toBe(0);
  }

  // The open sample lasts 2.2 s, and the closed and foot samples 0.4 s.
  it.each(['hhClosed', 'hhPedal'])(
    'of an open hi-hat ends at the %s after a loop boundary',
    async (piece) => {
      const chart = buildChart([{ subdivision: 8, [piece]: 'x', hhOpen: '-------x' }]);
      const { frames } = await renderChart(chart, 3, { loop: true });
      expectSilenceFrom(frames, 2.41);
    },
  );

  it.each([
    ['is muted', { mutedPieces: ['hhClosed'] }],
    ['falls in a gap', { gap: { playMeasureCount: 1, restMeasureCount: 1 } }],
  ])('of an open hi-hat ends at a closed one that %s', async (_name, options) => {
    const chart = buildChart([{ subdivision: 8, hhClosed: 'x', hhOpen: '-------x' }]);
    const { frames } = await renderChart(chart, 3, { loop: true, ...options });
    expectSilenceFrom(frames, 2.04);
  });

  it('of a cymbal continues after the end of the chart', async () => {
    const { frames } = await renderChart(buildChart([{ crash: 'x' }], { timeSig: '1/4' }), 3);
    await expectMix(frames, [['crash-medium-1', 0.7, 0]]);
  });

  it('and scheduled hits end within 20 ms of Stop', async () => {
    const chart = buildChart([{ crash: 'a', ride: 'x'.repeat(16), hhOpen: 'x-x-x-x-x-' }]);
    const { frames } = await renderChart(chart, 2, { stopSeconds: 0.8, hasMetronome: true });
    expectSilenceFrom(frames, 0.82);
  });
});
