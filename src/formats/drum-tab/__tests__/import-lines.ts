import { createIdSequence } from '@/test/chart-builders';
import { importDrumTab } from '..';

export function importLines(...lines: string[]) {
  return importDrumTab(lines.join('\n'), createIdSequence());
}
