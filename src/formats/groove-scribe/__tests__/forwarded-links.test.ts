import { createIdSequence } from '@/test/chart-builders';
import { importSource, recognizeText } from '../../import-source';

const LINK =
  'https://example.com/?TimeSig=4/4&Div=8&Title=Open%20hats&H=|xxxo+xxx|&S=|--O--gO-|&K=|o---oo--|';

function importText(text: string) {
  return importSource(recognizeText(text), createIdSequence());
}

it.each([
  ['wrapped by a mail program', LINK.replace(/.{35}/g, '$&\r\n')],
  ['inside a redirect', `https://mail.example.com/out?url=${encodeURIComponent(LINK)}&id=7`],
  ['percent-encoded twice', encodeURI(LINK.replaceAll('|', '%7C'))],
])('reads a link that is %s', (_name, text) => {
  expect(importText(text)).toEqual(importText(LINK));
});

it.each([
  ['before its first barline', LINK.slice(0, LINK.indexOf('|'))],
  ['inside a row', LINK.slice(0, -4)],
])('warns about a link that ends %s', (_name, text) => {
  expect(importText(text).warnings).toContainEqual(expect.stringContaining('cut short'));
});
