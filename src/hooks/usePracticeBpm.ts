import { useEditor } from '@/src/context/editor-context';
import { usePlayerState } from '@/src/context/player-context';
import { getPracticeBpm } from '@/src/playback/practice-tempo';

import { usePracticeSettings } from './usePracticeSettings';

/** The rounded tempo that is heard or, when stopped, the one at which Play starts. */
export function usePracticeBpm(): number {
  const [{ speedPercent }] = usePracticeSettings();
  const chartBpm = useEditor((state) => state.content.bpm);
  const playingBpm = usePlayerState((state) => state.bpm);
  return Math.round(playingBpm ?? getPracticeBpm(chartBpm, { speedPercent }));
}
