import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { SlotSpan } from '@/src/chart/hairpin-spans';
import type { HairpinType } from '@/src/chart/model';

export interface HairpinDraft {
  /** Absent for a new hairpin. */
  id?: string;
  type: HairpinType;
  span: SlotSpan;
}

export const HAIRPIN_TYPES: readonly HairpinType[] = ['cresc', 'dim'];

export const HAIRPIN_ICONS: Readonly<Record<HairpinType, LucideIcon>> = {
  cresc: ChevronLeft,
  dim: ChevronRight,
};
