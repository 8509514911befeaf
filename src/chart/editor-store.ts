import { clamp } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findChangedMeasureIndex, listRemovedHairpins } from './changes';
import type { Edit } from './edits/update';
import type { HairpinSpan } from './hairpin-spans';
import {
  EMPTY_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit,
  type History,
  type HistoryStep,
  type MergeKey,
} from './history';
import { createRange, type MeasureRange } from './measure-range';
import type { ChartContent } from './model';

interface EditOptions {
  mergeKey?: MergeKey;
  /** Index in the edited content. By default the selection stays on its measure. */
  selectedMeasureIndex?: number;
}

export interface EditorState {
  chartId: string;
  content: ChartContent;
  history: History;
  selectedMeasureIndex: number;
  /** While a range is being selected, its fixed end; `selectedMeasureIndex` is the other. */
  rangeAnchorIndex: number | null;
  /** An edit that changes nothing records no undo step and leaves the selection as it is. */
  applyEdit: (label: string, edit: Edit, options?: EditOptions) => void;
  undo: () => void;
  redo: () => void;
  /** Clamps `measureIndex`. While a range is being selected, this moves its free end. */
  selectMeasure: (measureIndex: number) => void;
  selectRange: (range: MeasureRange) => void;
  startRangeSelection: () => void;
  endRangeSelection: () => void;
  /** Takes content that changed outside the Editor, and clears the history. */
  replaceContent: (content: ChartContent) => void;
}

export type EditorStore = StoreApi<EditorState>;

interface EditorStoreOptions {
  chartId: string;
  content: ChartContent;
  /** Called after each edit, undo and redo. */
  onContentChange: (content: ChartContent) => void;
  onHairpinsRemoved: (spans: HairpinSpan[]) => void;
}

export function createEditorStore({
  chartId,
  content: initialContent,
  onContentChange,
  onHairpinsRemoved,
}: EditorStoreOptions): EditorStore {
  return createStore<EditorState>((set, get) => {
    /** A range selection survives only while its measures and its free end stay where they are. */
    function setContent(content: ChartContent, history: History, measureIndex?: number): void {
      const state = get();
      const selectedMeasureIndex = clampIndex(content, measureIndex ?? followSelection(content));
      const isRangeIntact =
        content.measureOrder === state.content.measureOrder &&
        selectedMeasureIndex === state.selectedMeasureIndex;
      const rangeAnchorIndex = isRangeIntact ? state.rangeAnchorIndex : null;
      set({ content, history, selectedMeasureIndex, rangeAnchorIndex });
    }

    /** Returns the selected measure's index in `updated`, or its old index if it was deleted. */
    function followSelection(updated: ChartContent): number {
      const { content, selectedMeasureIndex } = get();
      if (updated.measureOrder === content.measureOrder) return selectedMeasureIndex;
      const index = updated.measureOrder.indexOf(content.measureOrder[selectedMeasureIndex]);
      return index === -1 ? selectedMeasureIndex : index;
    }

    function applyHistoryStep(step: HistoryStep | undefined): void {
      if (!step) return;
      const { content, selectedMeasureIndex } = get();
      const changedIndex = findChangedMeasureIndex(content, step.content, selectedMeasureIndex);
      setContent(step.content, step.history, changedIndex);
      onContentChange(step.content);
    }

    return {
      chartId,
      content: initialContent,
      history: EMPTY_HISTORY,
      selectedMeasureIndex: 0,
      rangeAnchorIndex: null,

      applyEdit(label, edit, { mergeKey, selectedMeasureIndex } = {}) {
        const { content: before, history } = get();
        const after = edit(before);
        if (after === before) return;
        const entry = { label, before, after, mergeKey };
        setContent(after, recordEdit(history, entry), selectedMeasureIndex);
        onContentChange(after);
        const removedSpans = listRemovedHairpins(before, after);
        if (removedSpans.length > 0) onHairpinsRemoved(removedSpans);
      },
      undo: () => applyHistoryStep(undoEdit(get().history)),
      redo: () => applyHistoryStep(redoEdit(get().history)),
      replaceContent: (content) => setContent(content, EMPTY_HISTORY),

      selectMeasure: (index) => set({ selectedMeasureIndex: clampIndex(get().content, index) }),
      selectRange: ({ startIndex, endIndex }) =>
        set(({ content }) => ({
          rangeAnchorIndex: clampIndex(content, startIndex),
          selectedMeasureIndex: clampIndex(content, endIndex),
        })),
      startRangeSelection: () => set({ rangeAnchorIndex: get().selectedMeasureIndex }),
      endRangeSelection: () => set({ rangeAnchorIndex: null }),
    };
  });
}

/** Returns one measure unless a range is being selected. */
export function getSelectedRange(state: EditorState): MeasureRange {
  return createRange(state.selectedMeasureIndex, state.rangeAnchorIndex ?? undefined);
}

function clampIndex(content: ChartContent, measureIndex: number): number {
  return clamp(measureIndex, 0, content.measureOrder.length - 1);
}
