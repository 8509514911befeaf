import { sum } from 'es-toolkit';

import { PIECE_ORDER, PIECES } from '@/src/chart/kit';
import { listMeasures } from '@/src/chart/measures';
import type { Articulation, ChartContent, Note } from '@/src/chart/model';
import { getSlotGrid } from '@/src/chart/slot-grid';

import { getUnionBounds } from '../bounds';
import { HEAD_CENTER_X } from '../chord/noteheads';
import { translateItems } from '../display-list';
import { drawNotes } from '../measure/draw-notes';
import { getMeasureLayout } from '../measure/measure-layout';
import { BARLINES, CLEF, drawStaff } from '../system/staff-symbols';
import type { Block } from '../system/types';
import { createText, estimateTextWidth, getTextAscent } from '../text';

/** Articulations that have a notehead of their own, and so an entry of their own. */
const ARTICULATION_LABELS: Readonly<Partial<Record<Articulation, string>>> = {
  rim: 'Rim click',
  bell: 'Ride bell',
};

const MAX_LABEL_GAP = 3;
const STAFF_LABEL_GAP = 1;

/** Draws a centred staff with one labelled note for each sound used. Undefined without notes. */
export function drawDrumKey(content: ChartContent, lineWidth: number): Block | undefined {
  const notes = listKeyNotes(content);
  if (notes.length === 0) return undefined;

  const labelWidths = notes.map((note) => estimateTextWidth('keyLabel', getLabel(note)));
  const fixedWidth = CLEF.width + sum(labelWidths) + BARLINES.single.width;
  const labelGap = Math.min(MAX_LABEL_GAP, (lineWidth - fixedWidth) / notes.length);
  const width = fixedWidth + labelGap * notes.length;
  const layouts = notes.map((note) =>
    getMeasureLayout({ notes: [note] }, getSlotGrid('1/4', 4), false),
  );
  const baseline =
    Math.max(...layouts.map((layout) => layout.bottom)) +
    STAFF_LABEL_GAP +
    getTextAscent('keyLabel');

  const items = drawStaff(width);
  let x = CLEF.width;
  notes.forEach((note, index) => {
    const entryWidth = labelWidths[index] + labelGap;
    const centerX = x + entryWidth / 2;
    items.push(
      ...drawNotes(layouts[index], [centerX - HEAD_CENTER_X]).items,
      createText('keyLabel', getLabel(note), centerX, baseline, 'middle'),
    );
    x += entryWidth;
  });
  items.push(...translateItems(BARLINES.single.items, x));

  const { top, bottom } = getUnionBounds(items);
  return { items: translateItems(items, (lineWidth - width) / 2), top, bottom };
}

/** From the bottom of the staff to the top. */
function listKeyNotes(content: ChartContent): Note[] {
  const usedLabels = new Set(
    listMeasures(content).flatMap((measure) => measure.notes.map(getLabel)),
  );
  return [...PIECE_ORDER].reverse().flatMap((piece) =>
    PIECES[piece].articulations
      .filter((articulation) => articulation === 'normal' || articulation in ARTICULATION_LABELS)
      .map((articulation) => ({ piece, articulation, slot: 0 }))
      .filter((note) => usedLabels.has(getLabel(note))),
  );
}

function getLabel({ piece, articulation }: Note): string {
  return ARTICULATION_LABELS[articulation] ?? PIECES[piece].name;
}
