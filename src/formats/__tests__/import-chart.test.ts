import type { Articulation, Piece } from '@/src/chart/model';
import { createIdSequence } from '@/test/chart-builders';
import { expectImportError, expectMeasures } from '@/test/import-assertions';
import { buildImportResult, type ChartDraft, type MeasureDraft } from '../import-chart';
import { createWarningCollector } from '../import-warnings';

function buildNotes(
  ticks: number[],
  piece: Piece = 'snare',
  articulation: Articulation = 'normal',
) {
  return ticks.map((tick) => ({ tick, piece, articulation }));
}

function importDraft(measure: MeasureDraft, overrides: Partial<ChartDraft> = {}) {
  const draft: ChartDraft = { timeSig: '4/4', bpm: 100, measures: [measure], ...overrides };
  return buildImportResult(draft, createIdSequence(), createWarningCollector());
}

describe('grids', () => {
  it.each([
    [480, 4],
    [240, 8],
    [120, 16],
    [60, 32],
  ] as const)('writes a note at tick %d in 1/%d', (tick, subdivision) => {
    const { content } = importDraft({ notes: buildNotes([tick]) });
    expectMeasures(content, [{ subdivision, snare: '-x' }]);
  });

  it('is never coarser than the beat unit', () => {
    const { content } = importDraft({ notes: buildNotes([0]) }, { timeSig: '6/8' });
    expectMeasures(content, [{ subdivision: 8, snare: 'x' }]);
  });

  it('gives triplet grids only to the beats that need them', () => {
    const { content } = importDraft({ notes: buildNotes([240, 480 + 160, 960 + 80]) });
    expectMeasures(content, [
      {
        subdivision: 8,
        tuplets: [
          { beatIndex: 1, slotCount: 3 },
          { beatIndex: 2, slotCount: 6 },
        ],
        snare: '-x -x- -x---- --',
      },
    ]);
  });

  it('gives a triplet grid to an undecided beat in a triplet feel', () => {
    const measure = { notes: buildNotes([0, 720]), isTripletFeel: true };
    expectMeasures(importDraft(measure, { timeSig: '2/4' }).content, [
      { subdivision: 8, tuplets: [{ beatIndex: 0, slotCount: 3 }], snare: 'x-- -x' },
    ]);
  });

  it('moves triplets in x/8 to the nearest thirty-second, with a warning', () => {
    const result = importDraft({ notes: buildNotes([0, 80, 160]) }, { timeSig: '3/8' });
    expectMeasures(result.content, [{ subdivision: 32, snare: 'xx-x' }]);
    expect(result.warnings).toEqual(['2 notes were moved slightly to fit the grid.']);
  });
});

describe('notes that a chart cannot hold', () => {
  it('keeps the stronger of two notes on one pad', () => {
    const notes = [...buildNotes([0], 'snare', 'accent'), ...buildNotes([0], 'snare', 'ghost')];
    const { content, warnings } = importDraft({ notes });
    expectMeasures(content, [{ subdivision: 4, snare: 'a' }]);
    expect(warnings).toEqual(['1 snare hit was merged with another on the same count.']);
  });

  it('keeps an open hi-hat over a closed one', () => {
    const notes = [...buildNotes([0], 'hhClosed'), ...buildNotes([0], 'hhOpen')];
    const { content, warnings } = importDraft({ notes });
    expectMeasures(content, [{ subdivision: 4, hhOpen: 'x' }]);
    expect(warnings).toEqual(['1 closed hi-hat hit was left out where the hi-hat is also open.']);
  });

  it('writes an unsupported articulation as a normal note', () => {
    const { content, warnings } = importDraft({ notes: buildNotes([0, 480], 'crash', 'bell') });
    expectMeasures(content, [{ subdivision: 4, crash: 'xx' }]);
    expect(warnings).toEqual(['2 crash notes were written without the bell.']);
  });
});

describe('limits', () => {
  it('clamps the tempo', () => {
    const { content, warnings } = importDraft({ notes: [] }, { bpm: 320 });
    expect(content.bpm).toBe(300);
    expect(warnings).toEqual([expect.stringContaining('from 320 to 300 BPM')]);
  });

  it('clamps a repeat count', () => {
    const { content, warnings } = importDraft({ notes: [], repeatCount: 32 });
    expectMeasures(content, [{ subdivision: 4, repeatEnd: true, repeatCount: 16 }]);
    expect(warnings).toEqual([expect.stringContaining('1 repeat was shortened to ×16')]);
  });

  it('cuts a title at 80 code points', () => {
    const { content, warnings } = importDraft({ notes: [] }, { title: '🥁'.repeat(81) });
    expect(content.title).toBe('🥁'.repeat(80));
    expect(warnings).toEqual(['1 title was shortened to 80 characters.']);
  });

  it('replaces control characters in a title', () => {
    expect(importDraft({ notes: [] }, { title: 'A\n\0B\0' }).content.title).toBe('A B');
  });

  it('refuses 501 measures', () => {
    const measures = Array(501).fill({ notes: [] });
    expectImportError(() => importDraft({ notes: [] }, { measures }), /more than 500 measures/);
  });

  it('summarises the warnings after the first 30', () => {
    const warnings = createWarningCollector();
    for (let index = 0; index < 32; index++) warnings.addMessage(`Warning ${index}.`);
    expect(warnings.listMessages().slice(29)).toEqual(['Warning 29.', 'And 2 more warnings.']);
  });
});
