import { getItemBounds, getUnionBounds } from '../bounds';
import { translateItems, type DisplayItem } from '../display-list';

export const MARK_CLEARANCE = 0.5;
const SIDE_CLEARANCE = 0.2;

/** Items that lie between `left` and `right`, which lets a search skip all of them at once. */
interface ItemGroup {
  readonly left: number;
  readonly right: number;
  readonly items: readonly DisplayItem[];
}

/** The upper outline of a system, on which further marks are stacked. */
export class Skyline {
  /** The marks stacked so far, at their final positions. */
  readonly marks: DisplayItem[] = [];
  top = 0;
  private readonly groups: ItemGroup[];

  constructor(groups: readonly ItemGroup[]) {
    this.groups = [...groups];
  }

  /** Moves `items` up or down together, to the lowest position where each clears what is below it. */
  stackItems(items: readonly DisplayItem[]): void {
    if (items.length === 0) return;
    const offsets = items.map((item) => {
      const { left, right, bottom } = getItemBounds(item);
      return this.findTop(left - SIDE_CLEARANCE, right + SIDE_CLEARANCE) - MARK_CLEARANCE - bottom;
    });
    const movedItems = translateItems(items, 0, Math.min(...offsets));
    const { left, right, top } = getUnionBounds(movedItems);
    this.groups.push({ left, right, items: movedItems });
    this.marks.push(...movedItems);
    this.top = Math.min(this.top, top);
  }

  private findTop(left: number, right: number): number {
    let top = 0;
    for (const group of this.groups) {
      if (group.right <= left || group.left >= right) continue;
      for (const item of group.items) {
        const bounds = getItemBounds(item);
        if (bounds.top < top && bounds.right > left && bounds.left < right) top = bounds.top;
      }
    }
    return top;
  }
}
