import { useMemo } from 'react';

import type { ChartContent } from '@/src/chart/model';

import { layOutStaff, type StaffLayout, type StaffOptions } from './staff-layout';

/** A new layout scrolls the staff, so its identity must not be left to React Compiler. */
export function useStaffLayout(
  content: ChartContent,
  { size, staffSpace, isCompact, isEditing }: StaffOptions,
): StaffLayout {
  return useMemo(
    () => layOutStaff(content, { size, staffSpace, isCompact, isEditing }),
    [content, size, staffSpace, isCompact, isEditing],
  );
}
