import type { ChartContent } from '@/src/chart/model';

import { createPartList, PART_ID } from './instruments';
import { createMeasures } from './measures';
import { createElement, serializeElement } from './xml';

const PROLOG = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">`;

/** Returns a MusicXML 4.0 document with one percussion part, spelled as the engraver spells it. */
export function exportMusicXml(content: ChartContent): string {
  const children = [
    createElement('work', [createElement('work-title', content.title)]),
    createElement('identification', [
      createElement('encoding', [createElement('software', 'Flamacue')]),
    ]),
    createPartList(),
    createElement('part', createMeasures(content), { id: PART_ID }),
  ];
  const score = createElement('score-partwise', children, { version: '4.0' });
  return `${PROLOG}\n${serializeElement(score)}\n`;
}
