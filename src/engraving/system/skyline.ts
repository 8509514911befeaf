import { getItemBounds, getUnionBounds, type Bounds } from '../bounds';
import { flattenItems, translateItems, type DisplayItem } from '../display-list';

export const MARK_CLEARANCE = 0.5;
const SIDE_CLEARANCE = 0.15;

/** Items that lie between `left` and `right`, which lets a search skip all of them at once. */
interface ItemSpan {
  readonly left: number;
  readonly right: number;
  readonly items: readonly DisplayItem[];
}

/** The upper outline of a system, on which further marks are stacked. */
export class Skyline {
  /** The marks added so far, at their final positions. */
  readonly marks: DisplayItem[] = [];
  top = 0;
  private readonly spans: ItemSpan[];

  constructor(spans: readonly ItemSpan[]) {
    this.spans = [...spans];
  }

  /** Adds `items` where they are. */
  addItems(items: readonly DisplayItem[]): void {
    const { left, right, top } = getUnionBounds(items);
    this.spans.push({ left, right, items });
    this.marks.push(...items);
    this.top = Math.min(this.top, top);
  }

  /** Raises `items` together, by at least `minRise`, until each is above everything else. */
  stackItems(items: readonly DisplayItem[], minRise = 0): void {
    if (items.length === 0) return;
    const rises = items
      .map(getItemBounds)
      .map((bounds) => bounds.bottom + MARK_CLEARANCE - this.findTop(bounds));
    this.addItems(translateItems(items, 0, -Math.max(minRise, ...rises)));
  }

  /** Returns the highest point of the staff and of the items that overlap `bounds` horizontally. */
  private findTop(bounds: Bounds): number {
    const overlapsBounds = ({ left, right }: Pick<Bounds, 'left' | 'right'>): boolean =>
      right > bounds.left - SIDE_CLEARANCE && left < bounds.right + SIDE_CLEARANCE;
    let top = 0;
    for (const span of this.spans.filter(overlapsBounds)) {
      const nearbyItems = span.items.filter((item) => overlapsBounds(getItemBounds(item)));
      const obstacles = flattenItems(nearbyItems).map(getItemBounds).filter(overlapsBounds);
      top = Math.min(top, ...obstacles.map((obstacle) => obstacle.top));
    }
    return top;
  }
}
