import { noop } from 'es-toolkit';

import { createEditorStore } from '@/src/chart/editor-store';
import { buildChart, type MeasureSpec } from '@/test/chart-builders';

import { createGridStore, getShownMeasureIndex } from '../state/grid-store';

function createStores(specs: MeasureSpec[] = [{}, {}, {}]) {
  const content = buildChart(specs);
  const editorStore = createEditorStore({
    chartId: 'chart',
    content,
    onContentChange: noop,
    onHairpinsRemoved: noop,
  });
  const gridStore = createGridStore(editorStore);
  return {
    grid: gridStore.getState(),
    getRows: () => gridStore.getState().rows,
    getShownIndex: () =>
      getShownMeasureIndex(editorStore.getState(), gridStore.getState().followedMeasureIndex),
  };
}

describe('rows', () => {
  it('are the nine standard pieces in staff order', () => {
    expect(createStores().getRows().join(' ')).toBe(
      'crash hhOpen hhClosed ride tom1 tom2 snare tom3 kick',
    );
  });

  it('include the optional rows that any measure uses', () => {
    const { getRows } = createStores([{}, { hhPedal: 'x', sticking: 'R' }]);
    expect(getRows().slice(-3)).toEqual(['kick', 'hhPedal', 'sticking']);
  });
});

describe('the shown measure', () => {
  it('follows playback', () => {
    const { grid, getShownIndex } = createStores();
    grid.setPlayingMeasure(0);
    grid.setPlayingMeasure(1);
    expect(getShownIndex()).toBe(1);
  });

  it('returns to the selection on Stop', () => {
    const { grid, getShownIndex } = createStores();
    grid.setPlayingMeasure(2);
    grid.setPlayingMeasure(null);
    expect(getShownIndex()).toBe(0);
  });

  it('stays once the grid is touched', () => {
    const { grid, getShownIndex } = createStores();
    grid.setPlayingMeasure(1);
    grid.selectShownMeasure();
    grid.setPlayingMeasure(2);
    expect(getShownIndex()).toBe(1);
  });

  it('stays on the selected measure once that is selected again', () => {
    const { grid, getShownIndex } = createStores();
    grid.setPlayingMeasure(1);
    grid.selectMeasure(0);
    grid.setPlayingMeasure(2);
    expect(getShownIndex()).toBe(0);
  });

  it('follows the next playback after a touch', () => {
    const { grid, getShownIndex } = createStores();
    grid.setPlayingMeasure(1);
    grid.selectShownMeasure();
    grid.setPlayingMeasure(null);
    grid.setPlayingMeasure(2);
    expect(getShownIndex()).toBe(2);
  });

  it('stays inside the chart when playback reports a deleted measure', () => {
    const { grid, getShownIndex } = createStores();
    grid.setPlayingMeasure(7);
    expect(getShownIndex()).toBe(2);
  });
});
