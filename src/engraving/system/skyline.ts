import { getItemBounds, getUnionBounds, type Bounds } from '../bounds';
import { translateItems, type DisplayItem } from '../display-list';

export const MARK_CLEARANCE = 0.5;
const SIDE_CLEARANCE = 0.15;

/** Items that lie between `left` and `right`, which lets a search skip all of them at once. */
interface ItemGroup {
  readonly left: number;
  readonly right: number;
  readonly items: readonly DisplayItem[];
}

/** The upper outline of a system, on which further marks are stacked. */
export class Skyline {
  /** The marks added so far, at their final positions. */
  readonly marks: DisplayItem[] = [];
  top = 0;
  private readonly groups: ItemGroup[];

  constructor(groups: readonly ItemGroup[]) {
    this.groups = [...groups];
  }

  /** Raises `items` together, by at least `minRise`, until each is above everything else. */
  stackItems(items: readonly DisplayItem[], minRise = 0): void {
    const rises = items.map(getItemBounds).map((bounds) => {
      const top = Math.min(0, ...this.listObstacles(bounds).map((obstacle) => obstacle.top));
      return bounds.bottom + MARK_CLEARANCE - top;
    });
    if (items.length > 0) this.addMarks(items, Math.max(minRise, ...rises));
  }

  /** Raises `item` to the lowest gap above the staff that holds it, which may be under an accent. */
  insertItem(item: DisplayItem): void {
    const bounds = getItemBounds(item);
    const gapHeight = bounds.bottom - bounds.top + MARK_CLEARANCE + SIDE_CLEARANCE;
    let gapBottom = 0;
    for (const obstacle of this.listObstacles(bounds).sort((a, b) => b.bottom - a.bottom)) {
      if (obstacle.bottom > gapBottom - gapHeight) gapBottom = Math.min(gapBottom, obstacle.top);
    }
    this.addMarks([item], bounds.bottom + MARK_CLEARANCE - gapBottom);
  }

  private addMarks(items: readonly DisplayItem[], rise: number): void {
    const raisedItems = translateItems(items, 0, -rise);
    const { left, right, top } = getUnionBounds(raisedItems);
    this.groups.push({ left, right, items: raisedItems });
    this.marks.push(...raisedItems);
    this.top = Math.min(this.top, top);
  }

  /** Returns the bounds of the items that overlap `bounds` horizontally. */
  private listObstacles(bounds: Bounds): Bounds[] {
    const overlapsBounds = ({ left, right }: Pick<Bounds, 'left' | 'right'>): boolean =>
      right > bounds.left - SIDE_CLEARANCE && left < bounds.right + SIDE_CLEARANCE;
    return this.groups
      .filter(overlapsBounds)
      .flatMap((group) => group.items.map(getItemBounds).filter(overlapsBounds));
  }
}
