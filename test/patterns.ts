import { FILLS } from '@/src/data/fills';
import { GROOVES } from '@/src/data/grooves';
import type { Pattern } from '@/src/data/pattern';
import { RUDIMENTS } from '@/src/data/rudiments';

export const PATTERNS = [...GROOVES, ...FILLS, ...RUDIMENTS];

export function findPattern(name: string): Pattern {
  const pattern = PATTERNS.find((candidate) => candidate.name === name);
  if (!pattern) throw new Error(`No built-in pattern has the name "${name}"`);
  return pattern;
}
