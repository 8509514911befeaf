import { useScreenLayout } from '@/src/hooks/useScreenLayout';

const TABLET_LABEL_SCALE = 1.3;

/** The factor for the size of row labels and counts. */
export function useLabelScale(): number {
  return useScreenLayout().isTablet ? TABLET_LABEL_SCALE : 1;
}
