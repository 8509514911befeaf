import { noop, range, round } from 'es-toolkit';

import { buildChart } from '@/test/chart-builders';

import { createScheduler, MAX_VOICES_PER_ADVANCE, START_DELAY_SECONDS } from '../scheduler';

const TIMER_SECONDS = 0.016;
const QUARTERS = 'x---x---x---x---';

/** Starts a scheduler whose first slot is at time 0. `content` and `options` can be replaced. */
function startPlayback(content, options = {}, startOptions = {}) {
  let nowSeconds = -START_DELAY_SECONDS;
  const playback = {
    content,
    options,
    /** Times in seconds, by piece, "click" or "accentedClick". */
    times: {},
    runUntil(endSeconds) {
      while (nowSeconds + TIMER_SECONDS < endSeconds)
        playback.stallUntil(nowSeconds + TIMER_SECONDS);
      return playback.stallUntil(endSeconds);
    },
    stallUntil(endSeconds) {
      nowSeconds = endSeconds;
      return scheduler.advance(nowSeconds);
    },
  };
  const recordTime = (name, seconds) => (playback.times[name] ??= []).push(round(seconds, 4));
  const scheduler = createScheduler(
    {
      startMeasureIndex: 0,
      countInBars: 0,
      ...startOptions,
      getContent: () => playback.content,
      getOptions: () => ({ loop: false, ...playback.options }),
    },
    {
      playHit: (hit) => recordTime(hit.piece, hit.timeSeconds),
      skipHit: noop,
      playClick: (click) =>
        recordTime(click.isAccented ? 'accentedClick' : 'click', click.timeSeconds),
    },
    nowSeconds,
  );
  scheduler.advance(nowSeconds);
  return playback;
}

function playUntil(endSeconds, ...args) {
  const playback = startPlayback(...args);
  playback.runUntil(endSeconds);
  return playback.times;
}

describe('timing', () => {
  it('reports the sounding slot, not the last scheduled one', () => {
    const { audibleSlot } = startPlayback(buildChart()).runUntil(2.3);
    expect(audibleSlot).toMatchObject({ measureIndex: 1, slot: 2, tick: 240 });
  });

  it('ends when the last rest has elapsed', () => {
    const playback = startPlayback(buildChart([{}]));
    expect([playback.runUntil(1.99).hasEnded, playback.runUntil(2.01).hasEnded]).toEqual([
      false,
      true,
    ]);
  });

  it('loses no hit, grace hits included, when every timer is 200 ms late', () => {
    const chart = buildChart([{ snare: 'd'.repeat(16) }]);
    const playback = startPlayback(chart);
    for (const timeMs of range(136, 3000, 216)) playback.stallUntil(timeMs / 1000);
    expect(playback.times).toEqual(playUntil(3, chart));
  });

  it('drops the hits that a long stall made overdue and stays in time', () => {
    const playback = startPlayback(buildChart([{ kick: QUARTERS }]));
    playback.stallUntil(1.2);
    playback.runUntil(2);
    expect(playback.times.kick).toEqual([0, 1.5]);
  });

  it('spreads a very dense window over several calls, and loses no hit', () => {
    const row = 'f'.repeat(32);
    const spec = { subdivision: 32, snare: row, tom1: row, tom2: row, tom3: row };
    const playback = startPlayback(buildChart([spec], { bpm: 300 }));
    expect(Object.values(playback.times).flat()).toHaveLength(MAX_VOICES_PER_ADVANCE);
    playback.runUntil(1);
    expect(Object.values(playback.times).flat()).toHaveLength(4 * 32 * 2);
  });

  it('reports the upcoming measure shortly before each barline, also at a repeat', () => {
    const playback = startPlayback(buildChart([{}, { repeatEnd: true }]));
    const indexes = [1.9, 3.5, 3.7, 4.1].map(
      (seconds) => playback.runUntil(seconds).upcomingMeasureIndex,
    );
    expect(indexes).toEqual([1, undefined, 0, undefined]);
  });

  it('drifts by less than a microsecond in 30 minutes of thirty-seconds at 300 BPM', () => {
    const chart = buildChart([{ subdivision: 32, snare: 'x' }], { bpm: 300 });
    const source = {
      startMeasureIndex: 0,
      countInBars: 0,
      getContent: () => chart,
      getOptions: () => ({ loop: true }),
    };
    const hits = [];
    const scheduler = createScheduler(source, { playHit: (hit) => hits.push(hit) }, 0);
    for (const timeMs of range(0, 1_801_000, 250)) scheduler.advance(timeMs / 1000);
    expect(hits[2250].timeSeconds - hits[0].timeSeconds).toBeCloseTo(1800, 6);
  });
});

describe('an edit during the first beat', () => {
  function playEdited(content, editedContent, ...args) {
    const playback = startPlayback(content, ...args);
    // The next unscheduled sixteenth is then at 0.625 s.
    playback.runUntil(0.2);
    playback.content = editedContent;
    playback.runUntil(5);
    return playback.times;
  }

  it('is heard from the next unscheduled slot', () => {
    expect(playEdited(buildChart([{ kick: QUARTERS }]), buildChart([{ snare: QUARTERS }]))).toEqual(
      { kick: [0, 0.5], snare: [1, 1.5] },
    );
  });

  it('changes the tempo without a restart', () => {
    const specs = [{ kick: 'xxxx', subdivision: 4 }];
    expect(playEdited(buildChart(specs), buildChart(specs, { bpm: 60 })).kick).toEqual([
      0, 0.5, 1, 2,
    ]);
  });

  it('keeps the beat when the measure gets a coarser grid', () => {
    const edited = buildChart([{ kick: 'xxxx', subdivision: 4 }]);
    expect(playEdited(buildChart([{ kick: QUARTERS }]), edited).kick).toEqual([0, 0.5, 1, 1.5]);
  });

  it('goes on to the next measure when this one has become too short', () => {
    const edited = buildChart([{ timeSig: '1/4' }, { kick: 'x' }]);
    expect(playEdited(buildChart(), edited).kick).toEqual([0.625]);
  });

  it('continues on the same beat of the next measure when this one is deleted', () => {
    const second = { id: 'm2', snare: QUARTERS };
    expect(playEdited(buildChart([{}, second]), buildChart([second])).snare).toEqual([1, 1.5]);
  });

  it('follows the playing measure and the loop start when a measure is inserted before them', () => {
    const looped = { id: 'looped', kick: 'x-------x' };
    const edited = buildChart([{ snare: QUARTERS }, looped]);
    expect(playEdited(buildChart([looped]), edited, { loop: true })).toEqual({
      kick: [0, 1, 2, 3, 4, 5],
    });
  });

  it('loops the new last measure when the looped last measure is deleted', () => {
    const times = playEdited(
      buildChart([{ kick: 'x' }, {}]),
      buildChart([{ kick: 'x' }]),
      { loop: true },
      { startMeasureIndex: 1 },
    );
    expect(times.kick).toEqual([2, 4]);
  });
});

describe('practice', () => {
  const CHART = buildChart([{ kick: 'x', snare: '----x' }], { timeSig: '2/4' });

  it('scales the tempo by the speed percentage', () => {
    expect(playUntil(3, CHART, { speedPercent: 50 }).snare).toEqual([1]);
  });

  it('adds the trainer step every few passes, up to the target', () => {
    const trainer = { stepBpm: 40, passCount: 2, targetBpm: 120 };
    expect(playUntil(9.5, CHART, { speedPercent: 50, trainer }).kick).toEqual([
      0, 2, 4, 5.2, 6.4, 7.4, 8.4, 9.4,
    ]);
  });

  it('never slows down to a trainer target', () => {
    const trainer = { stepBpm: 10, passCount: 1, targetBpm: 60 };
    expect(playUntil(2, CHART, { trainer }).kick).toEqual([0, 1, 2]);
  });

  it('counts trainer passes from the moment that it is switched on', () => {
    const playback = startPlayback(CHART, { loop: true });
    playback.runUntil(5.2);
    playback.options = { trainer: { stepBpm: 10, passCount: 1, targetBpm: 200 } };
    expect(playback.runUntil(6.2).audibleSlot.bpm).toBe(130);
  });

  it('clicks on every beat unit with an accent on 1, whatever the grid and the swing', () => {
    const swing = { subdivision: 16, percent: 33 };
    const chart = buildChart([{ subdivision: 4 }], { timeSig: '6/8', swing });
    expect(playUntil(4, chart, { hasMetronome: true })).toEqual({
      accentedClick: [0],
      click: [0.5, 1, 1.5, 2, 2.5],
    });
  });

  it('mutes pieces but not the count-in', () => {
    const times = playUntil(3, CHART, { mutedPieces: ['snare', 'hhClosed'] }, { countInBars: 1 });
    expect(times).toEqual({ hhClosed: [0, 0.5], kick: [1] });
  });

  it('silences the kit and the metronome in a gap', () => {
    const gap = { playMeasureCount: 2, restMeasureCount: 1 };
    expect(playUntil(6, CHART, { loop: true, hasMetronome: true, gap })).toMatchObject({
      kick: [0, 1, 3, 4, 6],
      accentedClick: [0, 1, 3, 4, 6],
    });
  });

  it.each([
    ['click', { accentedClick: [0, 1], click: [0.5, 1.5] }],
    ['silent', {}],
  ])('replaces the kit and the count-in in sound mode "%s"', (soundMode, expected) => {
    expect(playUntil(3, CHART, { soundMode }, { countInBars: 1 })).toEqual(expected);
  });
});
