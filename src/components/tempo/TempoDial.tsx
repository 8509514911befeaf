import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MAX_BPM, MIN_BPM } from '@/src/chart/model';
import { playSelectionHaptic } from '@/src/services/haptics';

import { DialFace } from './DialFace';
import { clampBpm, getDraggedBpm } from './tempo-input';
import { TempoDialog } from './TempoDialog';

const LONG_PRESS_MS = 450;
const MIN_DRAG_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface TempoDialProps {
  bpm: number;
  /** `dragKey` is the same for every change of one drag, so that a drag can be one undo step. */
  onChange: (bpm: number, dragKey?: symbol) => void;
}

/** Drag up or right for a faster tempo. A tap or long press opens numeric entry. */
export function TempoDial({ bpm, onChange }: TempoDialProps): ReactElement {
  const [drag, setDrag] = useState<{ key: symbol; startBpm: number } | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function updateDrag(distance: number): void {
    if (!drag) return;
    const draggedBpm = getDraggedBpm(drag.startBpm, distance);
    if (draggedBpm === bpm) return;
    playSelectionHaptic();
    onChange(draggedBpm, drag.key);
  }

  function openDialog(): void {
    setIsDialogOpen(true);
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'activate') openDialog();
    else onChange(clampBpm(bpm + (actionName === 'increment' ? 1 : -1)));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(MIN_DRAG_DISTANCE)
      .onBegin(() => setDrag({ key: Symbol(), startBpm: bpm }))
      .onUpdate((event) => updateDrag(event.translationX - event.translationY))
      .onFinalize(() => setDrag(null)),
    Gesture.LongPress().runOnJS(true).minDuration(LONG_PRESS_MS).onStart(openDialog),
    Gesture.Tap().runOnJS(true).onStart(openDialog),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Tempo"
          aria-valuemin={MIN_BPM}
          aria-valuemax={MAX_BPM}
          aria-valuenow={bpm}
          aria-valuetext={`${bpm} BPM`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <DialFace bpm={bpm} isActive={drag !== null} />
        </View>
      </GestureDetector>
      {isDialogOpen && (
        <TempoDialog bpm={bpm} onChange={onChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
