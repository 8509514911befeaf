import type { SlotSpan } from '@/src/chart/hairpin-spans';
import type { HairpinType } from '@/src/chart/model';

import type { TileAction } from './ActionTiles';
import { HAIRPIN_ICONS } from './hairpin-icons';
import { HAIRPIN_NAMES } from './messages';

export interface HairpinDraft {
  /** Absent for a new hairpin. */
  id?: string;
  type: HairpinType;
  span: SlotSpan;
}

export const HAIRPIN_TYPES: readonly HairpinType[] = ['cresc', 'dim'];

/** Returns one action for each hairpin type, which opens a draft over `span`. */
export function listHairpinActions(
  span: SlotSpan,
  formatLabel: (hairpinName: string) => string,
  onOpenDraft: (draft: HairpinDraft) => void,
): TileAction[] {
  return HAIRPIN_TYPES.map((type) => ({
    label: formatLabel(HAIRPIN_NAMES[type]),
    icon: HAIRPIN_ICONS[type],
    onPress: () => onOpenDraft({ type, span }),
  }));
}
