import { useEffect } from 'react';

import type { ChartContent } from '@/src/chart/model';
import { usePlaybackStatus, usePlayer } from '@/src/context/player-context';
import { isRunning } from '@/src/playback/player';

interface PreviewPlayback {
  isPlaying: boolean;
  togglePlayback: (content: ChartContent, options?: { loop?: boolean }) => void;
}

/** Plays content as written, without count-in or practice settings, while the caller is mounted. */
export function usePreviewPlayback(sourceKey: string): PreviewPlayback {
  const player = usePlayer();
  const isPlaying = isRunning(usePlaybackStatus(sourceKey));

  useEffect(() => {
    player.prepareAudio();
    return () => player.stop(sourceKey);
  }, [player, sourceKey]);

  return {
    isPlaying,
    togglePlayback: (content, options) => {
      if (isPlaying) return player.stop();
      void player.play(sourceKey, {
        startMeasureIndex: 0,
        countInBars: 0,
        getContent: () => content,
        getOptions: () => ({ loop: options?.loop ?? false }),
      });
    },
  };
}
