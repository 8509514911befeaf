import type { Measure } from '@/src/chart/model';
import type { EndingBracket } from '@/src/engraving/score/endings';

import { createElement, createGroup, type OptionalElement } from './xml';

/** `ending` is the bracket that starts at `measure`. */
export function createLeftBarline(
  { repeatStart }: Measure,
  ending: EndingBracket | undefined,
): OptionalElement {
  const children = [
    repeatStart && createElement('bar-style', 'heavy-light'),
    ending &&
      createElement('ending', ending.label, { number: ending.passes.join(', '), type: 'start' }),
    repeatStart && createElement('repeat', [], { direction: 'forward' }),
  ];
  return createGroup('barline', children, { location: 'left' });
}

/** `ending` is the bracket that ends at `measure`. */
export function createRightBarline(
  measure: Measure,
  nextMeasure: Measure | undefined,
  ending: EndingBracket | undefined,
): OptionalElement {
  const children = [
    createRightBarStyle(measure, nextMeasure),
    ending &&
      createElement('ending', [], {
        number: ending.passes.join(', '),
        type: ending.isClosed ? 'stop' : 'discontinue',
      }),
    measure.repeatEnd &&
      createElement('repeat', [], { direction: 'backward', times: measure.repeatCount }),
  ];
  return createGroup('barline', children, { location: 'right' });
}

function createRightBarStyle(measure: Measure, nextMeasure: Measure | undefined): OptionalElement {
  if (measure.repeatEnd || !nextMeasure) return createElement('bar-style', 'light-heavy');
  return nextMeasure.section !== undefined && createElement('bar-style', 'light-light');
}
