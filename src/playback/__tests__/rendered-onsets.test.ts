import { range } from 'es-toolkit';

import { PIECE_ORDER } from '@/src/chart/kit';
import { buildChart } from '@/test/chart-builders';

import { expectMix, expectOnsets, renderChart } from './support/render-chart';

const TRIPLET = { tuplets: [{ beatIndex: 0, slotCount: 3 }] };
const SEXTUPLET = { tuplets: [{ beatIndex: 0, slotCount: 6 }] };

describe('onsets are within 1 ms', () => {
  it.each([
    ['2/4', 32, 53],
    ['3/4', 4, 300],
    ['4/4', 16, 97],
    ['5/4', 8, 203],
    ['6/8', 16, 181],
    ['7/8', 32, 107],
  ])('on every slot in %s at 1/%i and %i BPM', async (timeSig, subdivision, bpm) => {
    const [beatCount, beatUnit] = timeSig.split('/').map(Number);
    const slotCount = beatCount * (subdivision / beatUnit);
    const slotMs = (60_000 / bpm) * (beatUnit / subdivision);
    const specs = [{ subdivision, snare: 'x'.repeat(slotCount) }, { snare: 'x' }];
    const { frames } = await renderChart(buildChart(specs, { timeSig, bpm }), 4.1);
    expectOnsets(
      frames,
      range(slotCount + 1).map((slot) => slot * slotMs),
    );
  });

  it.each(PIECE_ORDER)('on the %s', async (piece) => {
    const { frames } = await renderChart(buildChart([{ [piece]: '-x' }]), 0.2);
    expectOnsets(frames, [125]);
  });

  it.each([
    [
      'three sixteenth triplets and an eighth',
      { snare: 'xxxx--', ...SEXTUPLET },
      [0, 166.7, 333.3, 500],
    ],
    ['two diddled sixteenths and an eighth', { snare: '//x-' }, [0, 125, 250, 375, 500]],
  ])('for %s at 60 BPM', async (_name, spec, expectedTimesMs) => {
    const { frames } = await renderChart(buildChart([spec], { bpm: 60 }), 1);
    expectOnsets(frames, expectedTimesMs);
  });

  it('for swung eighths', async () => {
    const swing = { subdivision: 8, percent: 33 };
    const { frames } = await renderChart(buildChart([{ snare: 'x-x-x-x' }], { swing }), 1);
    expectOnsets(frames, [0, 332.5, 500, 832.5]);
  });

  it('across the count-in and 20 loop boundaries', async () => {
    const chart = buildChart([{ snare: 'x---x' }], { timeSig: '2/4', bpm: 263 });
    const { frames } = await renderChart(chart, 10, { countInBars: 1, loop: true });
    expectOnsets(
      frames,
      range(44).map((beatIndex) => (beatIndex * 60_000) / 263),
    );
  });

  it('across trainer steps in a loop range', async () => {
    const chart = buildChart([{ snare: 'x---x' }, { crash: 'x' }], { timeSig: '2/4', bpm: 80 });
    const { frames } = await renderChart(chart, 5, {
      loopRange: { startIndex: 0, endIndex: 0 },
      trainer: { stepBpm: 20, passCount: 1, targetBpm: 120 },
    });
    expectOnsets(frames, [0, 750, 1500, 2100, 2700, 3200, 3700, 4200, 4700]);
  });

  it('for the metronome', async () => {
    const { frames } = await renderChart(buildChart(), 2.1, { hasMetronome: true });
    expectOnsets(frames, [0, 500, 1000, 1500, 2000]);
  });

  it('when the thread stalls for 200 ms before every timer', async () => {
    const { frames } = await renderChart(buildChart([{ snare: 'x'.repeat(16) }]), 2, {
      stallMs: 200,
    });
    expectOnsets(frames, range(0, 2000, 125));
  });
});

it('sounds a flam inside a triplet 30 ms early, and moves no other hit', async () => {
  const { frames } = await renderChart(buildChart([{ tom1: 'xfx', ...TRIPLET }], { bpm: 100 }), 1);
  await expectMix(frames, [
    ['tom1-medium-1', 0.7, 0],
    ['tom1-soft-1', 0.4, 0.17],
    ['tom1-medium-1', 0.7, 0.2],
    ['tom1-medium-1', 0.7, 0.4],
  ]);
});

describe('with a x3 repeat of measures 1 and 2', () => {
  const PIECES = ['tom1', 'tom2', 'tom3', 'cowbell'];
  const BARLINES = [{ repeatStart: true }, { repeatEnd: true, repeatCount: 3 }];
  const CHART = buildChart(
    PIECES.map((piece, index) => ({ [piece]: 'x', ...BARLINES[index] })),
    { timeSig: '1/4' },
  );

  it.each([
    ['playback from the top', [1, 2, 1, 2, 1, 2, 3, 4], {}],
    ['a loop from measure 3', [3, 4, 3, 4], { startMeasureIndex: 2, loop: true }],
  ])('%s sounds measures %j', async (_name, measureNumbers, options) => {
    const { frames } = await renderChart(CHART, measureNumbers.length / 2, options);
    await expectMix(
      frames,
      measureNumbers.map((number, index) => [`${PIECES[number - 1]}-medium-1`, 0.7, index / 2]),
    );
  });
});
