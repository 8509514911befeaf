import type { Piece } from '@/src/chart/model';

import type { PlayedSlot } from './played-slot';

export type SoundMode = 'kit' | 'click' | 'silent';

export interface GapTraining {
  playMeasureCount: number;
  restMeasureCount: number;
}

/** With no option set, the mix is the kit alone. */
export interface MixOptions {
  soundMode?: SoundMode;
  hasMetronome?: boolean;
  mutedPieces?: readonly Piece[];
  gap?: GapTraining;
}

type SlotSounds = Pick<PlayedSlot, 'hits' | 'clicks'>;

const SILENCE: SlotSounds = { hits: [], clicks: [] };

/** Selects what is heard of `slot`. Mutes and gaps leave the count-in alone. */
export function mixSlot(
  slot: PlayedSlot,
  { soundMode = 'kit', hasMetronome = false, mutedPieces = [], gap }: MixOptions,
): SlotSounds {
  if (soundMode === 'silent' || (gap && isInGap(slot, gap))) return SILENCE;
  if (soundMode === 'click') return { hits: [], clicks: slot.clicks };
  if (slot.countInBeat !== undefined) return { hits: slot.hits, clicks: [] };
  return {
    hits: slot.hits.filter((hit) => !mutedPieces.includes(hit.piece)),
    clicks: hasMetronome ? slot.clicks : [],
  };
}

function isInGap(slot: PlayedSlot, { playMeasureCount, restMeasureCount }: GapTraining): boolean {
  return slot.playedMeasureCount % (playMeasureCount + restMeasureCount) >= playMeasureCount;
}
