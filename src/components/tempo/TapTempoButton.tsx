import { useRef, type ReactElement } from 'react';

import { Button } from '@/src/components/controls';
import { playSelectionHaptic } from '@/src/services/haptics';

import { appendTap, getTappedBpm } from './tempo-input';

interface TapTempoButtonProps {
  onChange: (bpm: number) => void;
}

export function TapTempoButton({ onChange }: TapTempoButtonProps): ReactElement {
  const timestampsMs = useRef<number[]>([]);

  function recordTap(): void {
    timestampsMs.current = appendTap(timestampsMs.current, performance.now());
    playSelectionHaptic();
    const bpm = getTappedBpm(timestampsMs.current);
    if (bpm !== undefined) onChange(bpm);
  }

  return <Button label="Tap tempo" variant="secondary" isCompact onPress={recordTap} />;
}
