import { range, sortBy } from 'es-toolkit';

import { getItemBounds, type Bounds } from '../../bounds';
import { flattenItems, type DisplayItem, type Role } from '../../display-list';

const SLUR_SEGMENT_COUNT = 24;
const TOLERANCE = 0.01;
/** The boxes of parts on opposite sides of a stem overlap by its thickness. */
const STEM_TOLERANCE = 0.13;
const STEM_PART_ROLES: Role[] = ['notehead', 'flag'];

/** Roles whose items are parts of one symbol. Each pair is in alphabetical order. */
const JOINED_ROLES = new Set<`${Role} ${Role}`>([
  'beam stem',
  'flag stem',
  'graceNote graceNote',
  'ledgerLine notehead',
  'ledgerLine stem',
  'multiMeasureRest multiMeasureRest',
  'notehead stem',
  'stem tremolo',
  'timeSignature timeSignature',
]);

/** Returns the roles of each pair of items that overlap and should not. */
export function findCollisions(items: readonly DisplayItem[]): string[] {
  const boxes = sortBy(
    flattenItems(items)
      .filter((item) => item.role !== 'staffLine')
      .flatMap((item) => listBoxes(item).map((box) => ({ ...box, item }))),
    ['left'],
  );
  const collisions: string[] = [];
  boxes.forEach((a, index) => {
    for (let other = index + 1; other < boxes.length && boxes[other].left < a.right; other++) {
      const b = boxes[other];
      const width = Math.min(a.right, b.right) - b.left;
      const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (width <= TOLERANCE || height <= TOLERANCE || areJoined(a.item, b.item, width)) continue;
      collisions.push(formatRoles(a.item, b.item));
    }
  });
  return collisions;
}

function areJoined(a: DisplayItem, b: DisplayItem, overlapWidth: number): boolean {
  if (a === b || JOINED_ROLES.has(formatRoles(a, b))) return true;
  if ([a, b].every(({ role }) => STEM_PART_ROLES.includes(role))) {
    return overlapWidth < STEM_TOLERANCE;
  }
  if (a.role !== b.role) return false;
  if (a.role === 'hairpin') return a.x === b.x;
  // The hook of a bracket meets its horizontal line.
  return a.kind === 'line' && b.kind === 'line' && (a.dx === 0) !== (b.dx === 0);
}

function formatRoles(a: DisplayItem, b: DisplayItem): `${Role} ${Role}` {
  return a.role < b.role ? `${a.role} ${b.role}` : `${b.role} ${a.role}`;
}

/** A slur curves around heads, so it is covered by small boxes along its length. */
function listBoxes(item: DisplayItem): Bounds[] {
  if (item.kind !== 'curve') return [getItemBounds(item)];
  return range(SLUR_SEGMENT_COUNT + 1).map((step) => {
    const fraction = step / SLUR_SEGMENT_COUNT;
    const x = item.x + item.dx * fraction;
    const y = item.y + item.dy * fraction + 4 * item.depth * fraction * (1 - fraction);
    return { left: x - 0.05, right: x + 0.05, top: y - 0.1, bottom: y };
  });
}
