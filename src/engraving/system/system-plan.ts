import { sum, sumBy } from 'es-toolkit';

import { getSlotGrid } from '@/src/chart/slot-grid';

import { BARLINE_PADDING } from '../measure/columns';
import { getMeasureLayout, getSignLayout } from '../measure/measure-layout';
import type { SystemContent } from '../score/score';
import { reserveMarkWidths } from './mark-widths';
import { getNumberClearance } from './measure-numbers';
import {
  BARLINES,
  CLEF,
  getTimeSigSymbol,
  joinSymbols,
  NO_SYMBOL,
  SYMBOL_GAP,
  SYMBOL_PADDING,
  type StaffSymbol,
} from './staff-symbols';
import type { MeasureFrame, SystemPlan } from './types';

interface PlanOptions {
  showCounts?: boolean;
  /** Announces at the end of the system that the next one starts in another time signature. */
  showCourtesyTimeSig?: boolean;
  /** Keeps notes clear of a number over every barline. */
  showAllMeasureNumbers?: boolean;
}

/** Collects the symbols and width constraints of a system, without positioning anything. */
export function planSystem(content: SystemContent, options: PlanOptions = {}): SystemPlan {
  const { staffMeasures, nextTimeSig } = content;
  const frames = staffMeasures.map((staffMeasure, index): MeasureFrame => {
    const { measure, timeSig, sign } = staffMeasure;
    const grid = getSlotGrid(timeSig, measure.subdivision, measure.tuplets);
    const layout = sign
      ? getSignLayout(sign)
      : getMeasureLayout(measure, grid, options.showCounts ?? false);
    const opening = getOpeningSymbol(content, index);
    const closing = getClosingBarline(content, index);
    const endsWithSymbol = (index === 0 || opening !== NO_SYMBOL) && !measure.repeatStart;
    const numberPadding =
      options.showAllMeasureNumbers && index > 0
        ? getNumberClearance(staffMeasure, staffMeasures[index - 1]) -
          opening.width -
          BARLINE_PADDING
        : 0;
    const leadingGap =
      layout.leadingGap + Math.max(endsWithSymbol ? SYMBOL_PADDING : 0, numberPadding);
    return { staffMeasure, grid, layout, opening, closing, leadingGap, minGaps: layout.minGaps };
  });
  reserveMarkWidths(frames, content.hairpins);

  const hasCourtesy =
    options.showCourtesyTimeSig && nextTimeSig && nextTimeSig !== staffMeasures.at(-1)?.timeSig;
  const courtesy = hasCourtesy ? joinSymbols(getTimeSigSymbol(nextTimeSig), SYMBOL_GAP) : NO_SYMBOL;
  const fixedWidth =
    CLEF.width +
    courtesy.width +
    sumBy(frames, ({ opening, leadingGap, closing }) => opening.width + leadingGap + closing.width);
  const minWidth = fixedWidth + sumBy(frames, (frame) => sum(frame.minGaps));
  return { content, frames, courtesy, fixedWidth, minWidth };
}

/** A changed time signature, then any start repeat. */
function getOpeningSymbol(
  { staffMeasures, previousTimeSig }: SystemContent,
  index: number,
): StaffSymbol {
  const { measure, timeSig } = staffMeasures[index];
  const previous = index > 0 ? staffMeasures[index - 1] : undefined;
  const changesTimeSig = timeSig !== (previous?.timeSig ?? previousTimeSig);
  const timeSigSymbol = changesTimeSig ? getTimeSigSymbol(timeSig) : NO_SYMBOL;
  if (!measure.repeatStart) return timeSigSymbol;
  if (changesTimeSig || !previous)
    return joinSymbols(timeSigSymbol, SYMBOL_GAP, BARLINES.repeatStart);
  return previous.lastMeasure.repeatEnd ? BARLINES.repeatStartAfterEnd : BARLINES.repeatStart;
}

function getClosingBarline(content: SystemContent, index: number): StaffSymbol {
  const { lastMeasure, timeSig } = content.staffMeasures[index];
  if (lastMeasure.repeatEnd) return BARLINES.repeatEnd;
  const next = content.staffMeasures.at(index + 1);
  if (!next) return BARLINES[content.closingBarline];
  return next.measure.repeatStart && next.timeSig === timeSig ? NO_SYMBOL : BARLINES.single;
}
