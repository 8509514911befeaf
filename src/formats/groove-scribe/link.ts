import { trimEnd } from 'es-toolkit';

/** A parameter that marks a groove. Other sites use `h=` and `s=` too, so the value is checked. */
const GROOVE_PARAMETER =
  /(?:^|[?&;])(?:(?:timesig|div|measures|tempo)=\d|(?:[hsk]|t[1-4]|stickings)=(?:\||%7c|[-xog]{4}))/i;
const GROOVE_SCRIBE_ADDRESS = /gscribe|groovescribe|mikeslessons\.com\/groove/i;
const SHORT_LINK = /gscribe\.com\/share|goo\.gl\/|bit\.ly\/|tinyurl\.com\/|\.page\.link\//i;
const PARAMETER_START = /[?&][a-z0-9]{1,16}=/i;
/** A fragment, or the end of a Markdown, HTML or e-mail link. */
const QUERY_END = /[#<>"]|\]\(http/;
const SENTENCE_PUNCTUATION = [...".,;?'’”`"];
const TEXT_PARAMETERS = ['title', 'author', 'comments'];

/** Parameter values by lower-case name. An empty parameter is absent. */
export type GrooveParameters = ReadonlyMap<string, string>;

/** True when `text` has a Groove Scribe link, whether or not that link holds notes. */
export function hasGrooveScribeLink(text: string): boolean {
  return hasGrooveParameters(text) || SHORT_LINK.test(text) || GROOVE_SCRIBE_ADDRESS.test(text);
}

/** Returns the query string of each groove link in `text`, without the text around it. */
export function listGrooveQueries(text: string): string[] {
  return text
    .replaceAll('&amp;', '&')
    .split(/[\r\n]|\s(?=https?:\/\/)/)
    .filter(hasGrooveParameters)
    .map(extractQuery);
}

export function parseGrooveParameters(query: string): GrooveParameters {
  const parameters = new Map<string, string>();
  const escapedQuery = query.split('&').map(escapePlusSigns).join('&');
  for (const [name, value] of new URLSearchParams(escapedQuery)) {
    if (!parameters.has(name.toLowerCase())) parameters.set(name.toLowerCase(), value);
  }
  return new Map([...parameters].filter(([, value]) => value !== ''));
}

function hasGrooveParameters(text: string): boolean {
  return GROOVE_PARAMETER.test(text);
}

/** A title may hold unencoded spaces, so a link can span several words of `line`. */
function extractQuery(line: string): string {
  const words = line.split(/\s/);
  const firstIndex = words.findIndex(
    (word) => hasGrooveParameters(word) || PARAMETER_START.test(word),
  );
  const lastIndex = words.findLastIndex((word) => PARAMETER_START.test(word));
  const link = words.slice(firstIndex, Math.max(firstIndex, lastIndex) + 1).join(' ');

  const [query] = link.slice(link.indexOf('?') + 1).split(QUERY_END, 1);
  const isParenthesisUnmatched = !query.slice(query.lastIndexOf('=')).includes('(');
  return trimEnd(query, [...SENTENCE_PUNCTUATION, ...(isParenthesisUnmatched ? [')'] : [])]);
}

/** In a row "+" is a note, which form decoding would turn into a space. */
function escapePlusSigns(parameter: string): string {
  const [name] = parameter.split('=', 1);
  return TEXT_PARAMETERS.includes(name.toLowerCase())
    ? parameter
    : parameter.replaceAll('+', '%2B');
}
