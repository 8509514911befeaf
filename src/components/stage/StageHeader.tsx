import type { ReactElement } from 'react';

import { ScreenHeader } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';

import { DisplayButton } from './DisplayButton';
import { SongPosition } from './SongPosition';

export function StageHeader(): ReactElement {
  const { title, timeSig, bpm } = useEditor((state) => state.content);

  return (
    <ScreenHeader title={title} subtitle={`${timeSig} · ${bpm} BPM`}>
      <SongPosition />
      <DisplayButton />
    </ScreenHeader>
  );
}
