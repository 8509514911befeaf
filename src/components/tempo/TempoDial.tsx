import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampBpm } from '@/src/chart/edits/settings';
import { MAX_BPM, MIN_BPM } from '@/src/chart/model';

import { DialFace } from './DialFace';
import { TempoDialog } from './TempoDialog';
import { useTempoDrag } from './useTempoDrag';

const LONG_PRESS_MS = 450;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface TempoDialProps {
  bpm: number;
  /** `dragKey` is the same for every change of one drag, so that a drag can be one undo step. */
  onChange: (bpm: number, dragKey?: symbol) => void;
}

/** Drag up or right for a faster tempo. A tap or long press opens numeric entry. */
export function TempoDial({ bpm, onChange }: TempoDialProps): ReactElement {
  const { panGesture, isPressed } = useTempoDrag(bpm, onChange);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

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
    panGesture,
    Gesture.LongPress().runOnJS(true).minDuration(LONG_PRESS_MS).onStart(openDialog),
    Gesture.Tap().runOnJS(true).onStart(openDialog),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS gives `role="slider"` no adjustable trait.
          accessibilityRole="adjustable"
          aria-label="Tempo"
          aria-valuemin={MIN_BPM}
          aria-valuemax={MAX_BPM}
          aria-valuenow={bpm}
          aria-valuetext={`${bpm} BPM`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <DialFace bpm={bpm} isActive={isPressed} />
        </View>
      </GestureDetector>
      {isDialogOpen && (
        <TempoDialog bpm={bpm} onChange={onChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
