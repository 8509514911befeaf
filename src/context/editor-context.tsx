import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  createEditorStore,
  getSelectedRange,
  type EditorState,
  type EditorStore,
} from '@/src/chart/editor-store';
import type { MeasureRange } from '@/src/chart/measure-range';
import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent, Measure } from '@/src/chart/model';
import { describeHairpins } from '@/src/components/arrange/messages';
import { useToast } from '@/src/components/controls';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

import { useRepository } from './library-context';

const EditorContext = createContext<EditorStore | null>(null);

interface EditorProviderProps extends PropsWithChildren {
  /** Read once, like `initialContent`: remount the provider to open another chart. */
  chartId: string;
  initialContent: ChartContent;
}

export function EditorProvider({
  chartId,
  initialContent,
  children,
}: EditorProviderProps): ReactElement {
  const repository = useRepository();
  const showToast = useToast();
  const [store] = useState(() =>
    createEditorStore({
      chartId,
      content: initialContent,
      onContentChange: (content) => repository.saveContent(chartId, content),
      onHairpinsRemoved: (spans) => showToast(`Removed ${describeHairpins(spans)}.`),
    }),
  );

  useEffect(() => {
    const { content, replaceContent } = store.getState();
    const unsubscribe = repository.subscribeToChart(
      chartId,
      (storedContent) => storedContent && replaceContent(storedContent),
      content,
    );
    return () => {
      unsubscribe();
      repository.flush();
    };
  }, [chartId, repository, store]);

  return <EditorContext value={store}>{children}</EditorContext>;
}

export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorContext, 'EditorProvider');
}

export function useEditor<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditorStore(), selector);
}

export function useSelectedRange(): MeasureRange {
  return useEditor(useShallow(getSelectedRange));
}

export function selectSelectedMeasure(state: EditorState): Measure {
  return getMeasureAt(state.content, state.selectedMeasureIndex);
}

export function selectCanUndo(state: EditorState): boolean {
  return state.history.undoStack.length > 0;
}

export function selectCanRedo(state: EditorState): boolean {
  return state.history.redoStack.length > 0;
}

export function selectIsSelectingRange(state: EditorState): boolean {
  return state.rangeAnchorIndex !== null;
}
