import type { ReactElement } from 'react';

import { ScreenHeader } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { usePlayingMeasureIndex } from '@/src/context/player-context';

import { DisplayButton } from './DisplayButton';

/** Names the playing measure, which the highlight cannot show inside a compact run. */
export function StageHeader(): ReactElement {
  const { title, timeSig, bpm } = useEditor((state) => state.content);
  const measureIndex = usePlayingMeasureIndex();
  const position = measureIndex === null ? '' : ` · Measure ${measureIndex + 1}`;

  return (
    <ScreenHeader title={title} subtitle={`${timeSig} · ${bpm} BPM${position}`}>
      <DisplayButton />
    </ScreenHeader>
  );
}
