import { compact, uniq } from 'es-toolkit';

import { PIECES } from '@/src/chart/kit';

import { useLoopRange } from './useLoopRange';
import { usePracticeSettings } from './usePracticeSettings';

/** One short label for each practice setting that affects the open chart. */
export function usePracticeLabels(): string[] {
  const [{ speedPercent, trainer, hasMetronome, mutedPieces, gap }] = usePracticeSettings();
  const loopRange = useLoopRange();
  const mutedName = mutedPieces.length === 1 ? PIECES[mutedPieces[0]].name : mutedPieces.length;
  return compact([
    speedPercent !== 100 && `${speedPercent}%`,
    trainer && `Up to ${trainer.targetBpm}`,
    loopRange && `Loop ${uniq([loopRange.startIndex + 1, loopRange.endIndex + 1]).join('–')}`,
    mutedPieces.length > 0 && `${mutedName} muted`,
    hasMetronome && 'Click',
    gap && `Gap ${gap.playMeasureCount}+${gap.restMeasureCount}`,
  ]);
}
