import { range } from 'es-toolkit';

import { buildChart, buildHairpin } from '@/test/chart-builders';

import { createEditorStore, getSelectedRange } from '../editor-store';
import { deleteMeasures, insertEmptyMeasures, reorderMeasures } from '../edits/arrangement';
import { setChartTimeSig } from '../edits/grid';
import { removeHairpin } from '../edits/hairpins';
import { setRangeRepeat, setRepeatEnd } from '../edits/marks';
import { cycleNote } from '../edits/notes';
import { setBpm } from '../edits/settings';
import { createRange } from '../measure-range';

const HAIRPIN = buildHairpin('cresc', ['m2', 0], ['m3', 8]);
const CHART = buildChart([{}, {}, {}, {}, {}], { hairpins: [HAIRPIN] });

function openEditor(content = CHART) {
  const listeners = { onContentChange: jest.fn(), onHairpinsRemoved: jest.fn() };
  const { getState } = createEditorStore({ chartId: 'id', content, ...listeners });
  const changeTempo = (bpm, options) =>
    getState().applyEdit('Tempo', (chart) => setBpm(chart, bpm), options);
  return { ...getState(), ...listeners, getState, changeTempo };
}

describe('history', () => {
  it('restores a removed x5 repeat with its count', () => {
    const editor = openEditor(buildChart([{ repeatEnd: true, repeatCount: 5 }]));
    editor.applyEdit('Repeat end', (chart) => setRepeatEnd(chart, 0, false));

    editor.undo();

    expect(editor.getState().content.measures.m1).toMatchObject({
      repeatEnd: true,
      repeatCount: 5,
    });
  });

  it('holds the last 200 steps', () => {
    const editor = openEditor();
    range(30, 235).forEach((bpm) => editor.changeTempo(bpm));

    range(205).forEach(editor.undo);

    expect(editor.getState().content.bpm).toBe(34);
  });

  it('discards the undone steps on a new edit', () => {
    const editor = openEditor();
    editor.changeTempo(90);
    editor.undo();
    editor.changeTempo(100);

    editor.redo();

    expect(editor.getState().content.bpm).toBe(100);
  });

  it('keeps the undone steps on an edit that changes nothing', () => {
    const editor = openEditor();
    editor.changeTempo(90);
    editor.undo();
    editor.changeTempo(120);

    editor.redo();

    expect(editor.getState().content.bpm).toBe(90);
  });

  it('makes one step of each drag', () => {
    const editor = openEditor();
    [121, 122].forEach((bpm) => editor.changeTempo(bpm, { mergeKey: 'first drag' }));
    [123, 124].forEach((bpm) => editor.changeTempo(bpm, { mergeKey: 'second drag' }));

    editor.undo();
    expect(editor.getState().content.bpm).toBe(122);
    editor.undo();
    expect(editor.getState().content).toBe(CHART);
  });

  it('makes no step of a drag that ends where it began', () => {
    const editor = openEditor();

    [121, 120].forEach((bpm) => editor.changeTempo(bpm, { mergeKey: 'drag' }));

    expect(editor.getState().history.undoStack).toEqual([]);
  });

  it('is cleared by content from elsewhere, which is not saved again', () => {
    const editor = openEditor();
    editor.changeTempo(90);
    const syncedChart = buildChart([{}]);

    editor.replaceContent(syncedChart);
    editor.undo();

    expect(editor.getState().content).toBe(syncedChart);
    expect(editor.onContentChange).toHaveBeenCalledTimes(1);
  });
});

describe('selection', () => {
  it.each([
    ['the measure of a note', 1, (chart) => cycleNote(chart, 1, 'kick', 0)],
    ['a restored measure', 0, (chart) => deleteMeasures(chart, createRange(0))],
    [
      'the measure before an insertion',
      1,
      (chart) => insertEmptyMeasures(chart, 2, 1, () => 'new'),
    ],
    ['a measure of a restored hairpin', 2, (chart) => removeHairpin(chart, HAIRPIN.id)],
    ['the same measure for the tempo', 3, (chart) => setBpm(chart, 90)],
    ['the same measure for the time signature', 3, (chart) => setChartTimeSig(chart, '3/4')],
  ])('undo selects %s', (_, expectedIndex, edit) => {
    const editor = openEditor();
    editor.applyEdit('Edit', edit);
    editor.selectMeasure(3);

    editor.undo();

    expect(editor.getState().selectedMeasureIndex).toBe(expectedIndex);
  });

  it('returns to a restored measure whose deletion moved a barline to its neighbour', () => {
    const editor = openEditor(buildChart([{}, {}, { repeatEnd: true }, {}]));
    editor.applyEdit('Delete', (chart) => deleteMeasures(chart, createRange(2)));

    editor.undo();

    expect(editor.getState().selectedMeasureIndex).toBe(2);
  });

  it('follows its measure through a reorder', () => {
    const editor = openEditor();

    editor.applyEdit('Reorder', (chart) => reorderMeasures(chart, ['m2', 'm3', 'm1', 'm4', 'm5']));

    expect(editor.getState().selectedMeasureIndex).toBe(2);
  });

  it('stays inside shorter content from elsewhere', () => {
    const editor = openEditor();
    editor.selectRange(createRange(2, 4));

    editor.replaceContent(buildChart());

    expect(getSelectedRange(editor.getState())).toEqual(createRange(1));
  });

  it('extends a range backwards from its anchor', () => {
    const editor = openEditor();
    editor.selectMeasure(3);
    editor.startRangeSelection();

    editor.selectMeasure(1);

    expect(getSelectedRange(editor.getState())).toEqual(createRange(1, 3));
  });

  it('keeps a range through an edit of it and the undo of that edit', () => {
    const editor = openEditor();
    editor.selectRange(createRange(1, 3));

    editor.applyEdit('Repeat', (chart) => setRangeRepeat(chart, createRange(1, 3), true));
    editor.undo();

    expect(getSelectedRange(editor.getState())).toEqual(createRange(1, 3));
  });
});

describe('listeners', () => {
  it('receive the content after each edit, undo and redo', () => {
    const editor = openEditor();

    editor.changeTempo(90);
    editor.undo();
    editor.redo();

    expect(editor.onContentChange.mock.calls.map(([chart]) => chart.bpm)).toEqual([90, 120, 90]);
  });

  it('are told of a hairpin that an edit removes, but not of one that it shortens', () => {
    const editor = openEditor();

    editor.applyEdit('Delete', (chart) => deleteMeasures(chart, createRange(1)));
    expect(editor.onHairpinsRemoved).not.toHaveBeenCalled();

    editor.applyEdit('Delete', (chart) => deleteMeasures(chart, createRange(1)));
    expect(editor.onHairpinsRemoved.mock.calls).toMatchObject([
      [[{ hairpin: { id: HAIRPIN.id } }]],
    ]);
  });
});
