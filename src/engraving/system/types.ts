import type { SlotGrid } from '@/src/chart/slot-grid';

import type { DisplayItem } from '../display-list';
import type { MeasureLayout } from '../measure/measure-layout';
import type { SystemContent } from '../score/score';
import type { StaffMeasure } from '../score/staff-measures';
import type { StaffSymbol } from './staff-symbols';

/** A measure's layout with the symbols that its neighbours in a system decide. */
export interface MeasureFrame {
  readonly staffMeasure: StaffMeasure;
  readonly grid: SlotGrid;
  readonly layout: MeasureLayout;
  readonly opening: StaffSymbol;
  readonly closing: StaffSymbol;
  /** The layout's `leadingGap`, widened after a clef, time signature or measure number. */
  readonly leadingGap: number;
  /** The layout's `minGaps`, widened for hairpins and cues. */
  minGaps: readonly number[];
}

export interface SystemPlan {
  readonly content: SystemContent;
  readonly frames: readonly MeasureFrame[];
  /** Follows the last barline. */
  readonly courtesy: StaffSymbol;
  /** The part of the width that does not stretch. */
  readonly fixedWidth: number;
  readonly minWidth: number;
}

export interface PositionedMeasure {
  readonly frame: MeasureFrame;
  /** `left` and `right` include the opening and closing symbols; the content range does not. */
  readonly left: number;
  readonly contentLeft: number;
  readonly contentRight: number;
  readonly right: number;
  readonly columnXs: readonly number[];
}

/** Display items that lie between `top` and `bottom`. */
export interface Block {
  readonly items: readonly DisplayItem[];
  readonly top: number;
  readonly bottom: number;
}

export interface System extends Block {
  readonly measures: readonly PositionedMeasure[];
}
