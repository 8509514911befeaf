import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';

import { getMeasureAt, listMeasures } from '@/src/chart/measures';
import type { ChartContent, Measure } from '@/src/chart/model';
import { getMeasureGrid, type SlotGrid } from '@/src/chart/slot-grid';
import { useEditor, useEditorStore } from '@/src/context/editor-context';
import { usePlayingMeasureIndex } from '@/src/context/player-context';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

import {
  createGridStore,
  getShownMeasureIndex,
  type GridState,
  type GridStore,
} from './grid-store';

const GridContext = createContext<GridStore | null>(null);

export function GridProvider({ children }: PropsWithChildren): ReactElement {
  const editorStore = useEditorStore();
  const playingMeasureIndex = usePlayingMeasureIndex();
  const [store] = useState(() => createGridStore(editorStore));

  useEffect(() => {
    store.getState().setPlayingMeasure(playingMeasureIndex);
  }, [playingMeasureIndex, store]);

  useEffect(() => {
    const { showUsedRows, stopFollowing } = store.getState();
    return editorStore.subscribe((state, previous) => {
      showUsedRows(listChangedMeasures(previous.content, state.content));
      if (state.selectedMeasureIndex !== previous.selectedMeasureIndex) stopFollowing();
    });
  }, [editorStore, store]);

  return <GridContext value={store}>{children}</GridContext>;
}

function listChangedMeasures(before: ChartContent, after: ChartContent): Measure[] {
  if (after.measures === before.measures) return [];
  return listMeasures(after).filter((measure) => measure !== before.measures[measure.id]);
}

export function useGridStore(): GridStore {
  return useRequiredContext(GridContext, 'GridProvider');
}

export function useGrid<Selection>(selector: (state: GridState) => Selection): Selection {
  return useStore(useGridStore(), selector);
}

/** The grid shows the playing measure while it follows playback, otherwise the selected one. */
export function useShownMeasureIndex(): number {
  const followedMeasureIndex = useGrid((state) => state.followedMeasureIndex);
  return useEditor((state) => getShownMeasureIndex(state, followedMeasureIndex));
}

export function useShownMeasure<Selection>(selector: (measure: Measure) => Selection): Selection {
  const followedMeasureIndex = useGrid((state) => state.followedMeasureIndex);
  return useEditor((state) =>
    selector(getMeasureAt(state.content, getShownMeasureIndex(state, followedMeasureIndex))),
  );
}

export function useShownSlotGrid(): SlotGrid {
  const editorStore = useEditorStore();
  return useShownMeasure((measure) => getMeasureGrid(editorStore.getState().content, measure));
}
