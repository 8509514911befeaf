import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/src/services/haptics';

import { createTempoDrag } from './tempo-input';

const MIN_DRAG_DISTANCE = 4;

interface TempoDragGesture {
  panGesture: PanGesture;
  isPressed: boolean;
}

export function useTempoDrag(
  bpm: number,
  onChange: (bpm: number, dragKey: symbol) => void,
): TempoDragGesture {
  // Not React state: a busy thread can deliver a whole drag before the next render.
  const [drag] = useState(createTempoDrag);
  const [isPressed, setIsPressed] = useState(false);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId('tempo-drag')
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(() => {
      drag.startAt(bpm);
      setIsPressed(true);
    })
    .onUpdate(({ translationX, translationY }) => {
      const step = drag.moveTo(translationX - translationY);
      if (!step) return;
      playSelectionHaptic();
      onChange(step.bpm, step.dragKey);
    })
    .onFinalize(() => setIsPressed(false));

  return { panGesture, isPressed };
}
