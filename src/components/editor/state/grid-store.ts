import { without } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EditorState, EditorStore } from '@/src/chart/editor-store';
import type { Measure } from '@/src/chart/model';

import {
  getUsedRows,
  isRowUsed,
  listVisibleRows,
  OPTIONAL_ROWS,
  type Cell,
  type GridRow,
} from './grid-rows';
import type { Tool } from './tools';

export type GridMenu =
  { name: 'pad'; cell: Cell } | { name: 'row'; row: GridRow } | { name: 'beat'; beatIndex: number };

/** How the grid is viewed and used. None of it is saved or undone. */
export interface GridState {
  tool: Tool;
  isZoomed: boolean;
  rows: GridRow[];
  /** The optional row that was added last, which the grid scrolls into view. */
  newestRow: GridRow | null;
  menu: GridMenu | null;
  /** The playing measure while the grid follows playback, otherwise null. */
  followedMeasureIndex: number | null;
  setTool: (tool: Tool) => void;
  toggleZoom: () => void;
  setRowVisible: (row: GridRow, isVisible: boolean) => void;
  /** A row stays visible after its last note is removed, so that no pad moves under a finger. */
  showUsedRows: (measures: readonly Measure[]) => void;
  openMenu: (menu: GridMenu) => void;
  closeMenu: () => void;
  /** Reports the playing measure, or null when stopped. Each new playback is followed again. */
  setPlayingMeasure: (measureIndex: number | null) => void;
  stopFollowing: () => void;
  selectMeasure: (measureIndex: number) => void;
  /** Makes the measure that the grid shows the target of edits, and returns its index. */
  selectShownMeasure: () => number;
}

export type GridStore = StoreApi<GridState>;

export function createGridStore(editorStore: EditorStore): GridStore {
  const isUsed = (row: GridRow): boolean => isRowUsed(editorStore.getState().content, row);
  let isPlaying = false;

  return createStore<GridState>((set, get) => ({
    tool: 'tap',
    isZoomed: false,
    rows: listVisibleRows(OPTIONAL_ROWS.filter(isUsed)),
    newestRow: null,
    menu: null,
    followedMeasureIndex: null,

    setTool: (tool) => set({ tool }),
    toggleZoom: () => set({ isZoomed: !get().isZoomed }),

    setRowVisible(row, isVisible) {
      const { rows } = get();
      if (isVisible) set({ rows: listVisibleRows([...rows, row]), newestRow: row });
      else set({ rows: without(rows, row) });
    },
    showUsedRows(measures) {
      const { rows, setRowVisible } = get();
      for (const row of without(OPTIONAL_ROWS, ...rows)) {
        if (measures.some((measure) => getUsedRows(measure).has(row))) setRowVisible(row, true);
      }
    },

    openMenu(menu) {
      get().selectShownMeasure();
      set({ menu });
    },
    closeMenu: () => set({ menu: null }),

    setPlayingMeasure(measureIndex) {
      const isFollowing = !isPlaying || get().followedMeasureIndex !== null;
      isPlaying = measureIndex !== null;
      if (isFollowing) set({ followedMeasureIndex: measureIndex });
    },
    stopFollowing: () => set({ followedMeasureIndex: null }),
    selectMeasure(measureIndex) {
      editorStore.getState().selectMeasure(measureIndex);
      get().stopFollowing();
    },
    selectShownMeasure() {
      const { followedMeasureIndex, selectMeasure } = get();
      const measureIndex = getShownMeasureIndex(editorStore.getState(), followedMeasureIndex);
      if (followedMeasureIndex !== null) selectMeasure(measureIndex);
      return measureIndex;
    },
  }));
}

/** After measures are deleted, playback can briefly report an index beyond the chart. */
export function getShownMeasureIndex(
  { content, selectedMeasureIndex }: EditorState,
  followedMeasureIndex: number | null,
): number {
  return Math.min(followedMeasureIndex ?? selectedMeasureIndex, content.measureOrder.length - 1);
}
