import { timeSigArbitrary } from '@/test/chart-arbitraries';
import { buildChart, buildHairpin, createIdSequence } from '@/test/chart-builders';
import { expectChartOrImportError, FUZZ_PARAMETERS } from '@/test/import-assertions';
import fc from 'fast-check';
import { exportChartFile, importChartFile } from '../chart-file';
import { importDrumTab } from '../drum-tab';
import { importGrooveScribeUrl } from '../groove-scribe';
import { importSource, recognizeFile } from '../import-source';

const TAB = `Title: Fuzz
Tempo: 90, 4/4
Z = china

[Verse] x2
  |-------x3-------|
HH|x-x-x-x-x-x-x-o-|-x-x-x-x-|
SD|----O--g-f--@--d|---o---o-| x2
BD|o-------o-o-----|-o---o---|
  |1e+a2e+a3e+a4e+a| 1+2+3+4+|

Fill (6/8)
Z |:x-----------:|%-------------|
T1|:--oo--------:|------oooooo--|
FT|:----oo--RLRL:|o-------------|
                 |1e+a2tl+tl3e+a|

Repeat verse x2`;
const BEAT_TAB = `HH|x-x-|x-x-|xxx|X-O-||
SD|----|(o)-|---|f--g|| x2`;
const UNDRAWN_TAB = `Hihat: x x x x x x x x
Snare:     o       o`;
const LINK =
  'https://example.com/?TimeSig=6/8&Div=16&Title=A+b&Tempo=90&Swing=20&Measures=2' +
  '&H=|x-o-+-r-b-c-|X-m-s-n-x-x-|&S=|O-g-f-d-x-b-|&K=|o-x-X-|&T3=|oo|&Stickings=|RLBc|';
const CHART_FILE = exportChartFile(
  buildChart([{ snare: 'a--g', sticking: 'R--L', section: 'A' }, { timeSig: '7/8' }], {
    hairpins: [buildHairpin('cresc', ['m1', 0], ['m2', 3])],
  }),
);
const FRAGMENTS = [
  ...'|||---   \n\n\r\txXoO:%=&?+()[]{}"/—–🥁\0'.split(/(?:)/u),
  ...'0123456789',
  ...['\n\n', '||', 'x99', 'repeat', '13/16', '19/2', '999999999999', '%E0', 'T|', '\ud83d'],
];

/** Replaces, deletes, duplicates and truncates parts of `text`. */
function mutationArbitrary(text: string) {
  const indexArbitrary = fc.noBias(fc.nat(text.length));
  const copyArbitrary = indexArbitrary.map((index) => text.slice(index, index + 30));
  const editArbitrary = fc.record({
    index: indexArbitrary,
    deleteCount: fc.constantFrom(0, 0, 0, 1, 1, 1, 2, 8, 40, text.length),
    insertion: fc.oneof(fc.constant(''), fc.constantFrom(...FRAGMENTS), copyArbitrary),
  });
  return fc
    .array(editArbitrary, { maxLength: 8 })
    .map((edits) =>
      edits.reduce(
        (result, { index, deleteCount, insertion }) =>
          result.slice(0, index) + insertion + result.slice(index + deleteCount),
        text,
      ),
    );
}

it('gives a valid chart or an ImportError for a damaged tab', () => {
  const overrideArbitrary = fc.option(timeSigArbitrary, { freq: 2, nil: undefined });
  const textArbitrary = fc.oneof(...[TAB, TAB, BEAT_TAB, UNDRAWN_TAB].map(mutationArbitrary));
  const property = fc.property(textArbitrary, overrideArbitrary, (text, timeSig) =>
    expectChartOrImportError(() => importDrumTab(text, createIdSequence(), { timeSig })),
  );
  fc.assert(property, FUZZ_PARAMETERS);
});

it('gives a valid chart or an ImportError for a damaged link', () => {
  const property = fc.property(mutationArbitrary(LINK), (text) =>
    expectChartOrImportError(() => importGrooveScribeUrl(text, createIdSequence())),
  );
  fc.assert(property, FUZZ_PARAMETERS);
});

it('gives a valid chart or an ImportError for a damaged chart file', () => {
  const property = fc.property(mutationArbitrary(CHART_FILE), (text) =>
    expectChartOrImportError(() => importChartFile(text)),
  );
  fc.assert(property, FUZZ_PARAMETERS);
});

it('gives a valid chart or an ImportError for random bytes', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) =>
    expectChartOrImportError(() => importSource(recognizeFile(bytes), createIdSequence())),
  );
  fc.assert(property, FUZZ_PARAMETERS);
});
