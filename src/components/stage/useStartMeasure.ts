import { useState } from 'react';

import { useToast } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { useLoopRange } from '@/src/hooks/useLoopRange';
import { playSelectionHaptic } from '@/src/services/haptics';

/** The measure at which Play starts, or null for the top. Toggling the same one again clears it. */
export function useStartMeasure(): [number | null, (measureIndex: number) => void] {
  const measureOrder = useEditor((state) => state.content.measureOrder);
  const hasLoopRange = useLoopRange() !== undefined;
  const showToast = useToast();
  const [startMeasureId, setStartMeasureId] = useState<string>();
  const startMeasureIndex = measureOrder.findIndex((measureId) => measureId === startMeasureId);

  function toggleStartMeasure(measureIndex: number): void {
    if (hasLoopRange) return showToast('To start here, turn off Loop measures in Practice');
    playSelectionHaptic();
    const isClearing = measureIndex === startMeasureIndex;
    setStartMeasureId(isClearing ? undefined : measureOrder[measureIndex]);
    showToast(`Play starts at ${isClearing ? 'the top' : `measure ${measureIndex + 1}`}`);
  }

  return [startMeasureIndex === -1 ? null : startMeasureIndex, toggleStartMeasure];
}
