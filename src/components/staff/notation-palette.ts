import type { Palette } from '@/src/engraving/display-list';
import { colors } from '@/src/theme';

export const NOTATION_PALETTE: Palette = {
  staffLine: colors.staffLine,
  measureNumber: colors.textSecondary,
  section: colors.accent,
  cue: colors.textBody,
};
