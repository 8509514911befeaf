import { buildChart, type MeasureSpec } from '@/test/chart-builders';

import type { PageSystem } from '../pages/vertical-spacing';
import { renderSvgPages } from '../svg-pages';
import {
  engravePages,
  engraveSystems,
  findBounds,
  findGlyphNames,
  findTexts,
  getCenterX,
} from './support/engrave';
import { repeatSpec, ROCK, THIRTY_SECONDS } from './support/sample-measures';

const GHOSTED_SIXTEENTHS: MeasureSpec = { snare: 'agxg agxg agxg agxg' };
const A4_RIGHT_MARGIN_X = 559;

function getStaffMillimeters({ staffSpace }: PageSystem) {
  return (staffSpace * 4 * 25.4) / 72;
}

function getRightEdge(system: PageSystem) {
  return system.x + findBounds(system, 'staffLine')[0].right * system.staffSpace;
}

function countMeasures(systems: PageSystem[]) {
  return systems.map((system) => system.measures.length);
}

describe('systems', () => {
  test('a system holds four measures', () => {
    expect(countMeasures(engraveSystems(buildChart(repeatSpec(ROCK, 10))))).toEqual([4, 4, 2]);
  });

  test('a worksheet holds two measures on a system', () => {
    expect(
      countMeasures(engraveSystems(buildChart(repeatSpec(ROCK, 5)), { measuresPerSystem: 2 })),
    ).toEqual([2, 2, 1]);
  });

  test('a section starts a system', () => {
    expect(countMeasures(engraveSystems(buildChart([{}, { section: 'Verse' }, {}])))).toEqual([
      1, 2,
    ]);
  });

  test('a full system reaches the margin and a short last system does not', () => {
    const [full, short] = engraveSystems(buildChart(repeatSpec(ROCK, 5))).map(getRightEdge);
    expect(full).toBeCloseTo(A4_RIGHT_MARGIN_X);
    expect(short).toBeLessThan(200);
  });

  test('sections of one system each share the right edge', () => {
    const systems = engraveSystems(
      buildChart([
        { ...ROCK, section: 'One' },
        { ...ROCK, section: 'Two' },
      ]),
    );
    expect(systems.map(getRightEdge)).toEqual(Array(2).fill(expect.closeTo(A4_RIGHT_MARGIN_X)));
  });

  test('an empty measure has a centred whole rest', () => {
    const [system] = engraveSystems(buildChart([ROCK, {}]));
    const { contentLeft, contentRight } = system.measures[1];
    expect(findGlyphNames(system, 'rest')).toEqual(['restWhole']);
    expect(getCenterX(findBounds(system, 'rest')[0])).toBeCloseTo((contentLeft + contentRight) / 2);
  });
});

describe('staff size', () => {
  test('the staff is 6 mm high', () => {
    expect(getStaffMillimeters(engraveSystems(buildChart(repeatSpec(ROCK, 4)))[0])).toBeCloseTo(6);
  });

  test('one dense system reduces the staff of the whole chart', () => {
    const content = buildChart([...repeatSpec(GHOSTED_SIXTEENTHS, 4), ROCK]);
    const [dense, sparse] = engraveSystems(content).map(getStaffMillimeters);
    expect(dense).toBeLessThan(6);
    expect(sparse).toBeCloseTo(dense);
  });

  test('four measures that do not fit at 4.5 mm take two systems, and the next four start a new one', () => {
    const content = buildChart([...repeatSpec(THIRTY_SECONDS, 4), ...repeatSpec(ROCK, 4)]);
    expect(countMeasures(engraveSystems(content))).toEqual([2, 2, 4]);
  });

  test('a single measure that is too wide for 4.5 mm is reduced alone', () => {
    const [wide, other] = engraveSystems(
      buildChart([{ timeSig: '7/4', subdivision: 32, snare: 'd'.repeat(56) }, ROCK]),
    );
    expect(getRightEdge(wide)).toBeCloseTo(A4_RIGHT_MARGIN_X);
    expect(getStaffMillimeters(other)).toBeCloseTo(4.5);
  });
});

describe('headers', () => {
  test('a long title wraps at a space', () => {
    const title = 'Linear funk studies for the left hand, second series, with variations';
    const lines = findTexts(engravePages(buildChart([{}], { title }))[0].header, 'title');
    expect(lines).toHaveLength(2);
    expect(lines.join(' ')).toBe(title);
  });

  test('a title that barely overflows wraps into lines of similar length', () => {
    const title = 'Sixteenth-note hi-hat grooves with ghost notes, II';
    const lines = findTexts(engravePages(buildChart([{}], { title }))[0].header, 'title');
    expect(lines).toEqual(['Sixteenth-note hi-hat', 'grooves with ghost notes, II']);
  });

  test.each(['👩‍🎤', '👍🏽', '🇧🇷'])('a title without spaces wraps between whole %s', (emoji) => {
    const lines = findTexts(
      engravePages(buildChart([{}], { title: emoji.repeat(24) }))[0].header,
      'title',
    );
    expect(lines.join('|')).toMatch(new RegExp(`^((${emoji})+\\|)+(${emoji})+$`));
  });

  test('pages after the first carry the title and the page number', () => {
    const pages = engravePages(buildChart(repeatSpec(ROCK, 120), { title: 'Set list' }));
    expect(pages.map((page) => findTexts(page.header, 'pageHeader'))).toEqual([
      [],
      ['Set list', '2'],
      ['Set list', '3'],
    ]);
  });

  test('the drum key names the sounds that the chart uses, from low to high', () => {
    const content = buildChart([
      { hhClosed: 'x', snare: 'g-r-' },
      { kick: 'a', ride: 'b' },
    ]);
    const [{ header }] = engravePages(content, { showDrumKey: true });
    expect(findTexts(header, 'keyLabel')).toEqual([
      'Kick',
      'Snare',
      'Rim click',
      'Ride bell',
      'Hi-hat',
    ]);
  });

  test('a chart without notes has no drum key', () => {
    const [{ header }] = engravePages(buildChart(), { showDrumKey: true });
    expect(header.items.map((item) => item.role)).toEqual(['title']);
  });
});

describe('SVG', () => {
  test.each([
    ['a4', '0 0 595 822'],
    ['letter', '0 0 612 772'],
  ] as const)('a page of %s has the viewBox %s', (paperSize, viewBox) => {
    expect(renderSvgPages(buildChart(), { paperSize })).toEqual([
      expect.stringContaining(`viewBox="${viewBox}"`),
    ]);
  });

  test('markup in a title, section or cue stays text', () => {
    const content = buildChart([{ section: '<a>', cue: '</text>&' }], { title: '<b>"R&B"' });
    const [page] = renderSvgPages(content, { paperSize: 'a4' });
    const texts = Array.from(page.matchAll(/>([^<]+)<\/text>/g), (match) => match[1]);
    expect(texts).toEqual([
      '&lt;b&gt;&quot;R&amp;B&quot;',
      '&lt;/text&gt;&amp;',
      '&lt;A&gt; · 1',
      '= 120',
    ]);
  });

  test('characters that XML forbids are dropped', () => {
    const [page] = renderSvgPages(buildChart([{}], { title: 'A\u0000\ud800B🥁' }), {
      paperSize: 'a4',
    });
    expect(page).toContain('>AB🥁</text>');
  });
});
