import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { playSelectionHaptic } from '@/src/services/haptics';

const FIRST_REPEAT_INTERVAL_MS = 150;
const MIN_REPEAT_INTERVAL_MS = 30;
const REPEAT_INTERVAL_FACTOR = 0.92;

interface SteppingOptions {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

interface Stepping {
  displayedValue: number;
  getPressHandlers(delta: number): Record<'onPress' | 'onLongPress' | 'onPressOut', () => void>;
}

interface Repetition {
  value: number;
  delta: number;
  intervalMs: number;
}

/** A held button repeats at an increasing rate, and calls `onChange` once, on release. */
export function useStepping({ value, min, max, onChange }: SteppingOptions): Stepping {
  const [repetition, setRepetition] = useState<Repetition | null>(null);

  useEffect(() => {
    if (!repetition) return undefined;
    playSelectionHaptic();
    const next = {
      ...repetition,
      value: clamp(repetition.value + repetition.delta, min, max),
      intervalMs: Math.max(MIN_REPEAT_INTERVAL_MS, repetition.intervalMs * REPEAT_INTERVAL_FACTOR),
    };
    if (next.value === repetition.value) return undefined;
    const timeout = setTimeout(
      () => setRepetition((current) => current && next),
      repetition.intervalMs,
    );
    return () => clearTimeout(timeout);
  }, [repetition, min, max]);

  return {
    displayedValue: repetition?.value ?? value,
    getPressHandlers(delta) {
      const nextValue = clamp(value + delta, min, max);
      return {
        onPress() {
          playSelectionHaptic();
          onChange(nextValue);
        },
        onLongPress() {
          setRepetition({ value: nextValue, delta, intervalMs: FIRST_REPEAT_INTERVAL_MS });
        },
        onPressOut() {
          if (repetition) onChange(repetition.value);
          setRepetition(null);
        },
      };
    },
  };
}
