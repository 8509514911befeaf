import { useShallow } from 'zustand/react/shallow';

import type { MeasureRange } from '@/src/chart/measure-range';
import { useEditor } from '@/src/context/editor-context';
import { resolveLoopRange } from '@/src/playback/practice-settings';

import { usePracticeSettings } from './usePracticeSettings';

/** The practice loop, if it belongs to the open chart. */
export function useLoopRange(): MeasureRange | undefined {
  const [{ loopAnchors }] = usePracticeSettings();
  return useEditor(useShallow((state) => resolveLoopRange(state, loopAnchors)));
}
