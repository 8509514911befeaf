import { trimEnd } from 'es-toolkit';

/** A parameter that marks a groove. Other sites use `h=` and `s=` too, so the value is checked. */
const GROOVE_PARAMETER =
  /(?:^|[?&;])(?:(?:timesig|div|measures|tempo)=\d|(?:[hsk]|t[1-4]|stickings)=(?:\||%7c|[-xog]{4}))/i;
const GROOVE_SCRIBE_ADDRESS = /gscribe|groovescribe|mikeslessons\.com\/groove/i;
const SHORT_LINK = /gscribe\.com\/share|goo\.gl\/|bit\.ly\/|tinyurl\.com\/|\.page\.link\//i;
const PARAMETER_START = /[?&][a-z0-9]{1,16}=/i;
/** A fragment, or the end of a Markdown, HTML or e-mail link. */
const QUERY_END = /[#<>"]|\]\(http/;
/** A link inside the query of a redirect, as mail and chat apps write it. */
const EMBEDDED_LINK = /=(https?%3A[^\s&]+)/gi;
const DOUBLE_ESCAPE = /%25(7C|20|2F)/gi;
/** The start of a line that continues a wrapped link. */
const LINK_REMAINDER = /^[^\s?:]{0,200}(?:&\w{1,16}=|\||%7C)/i;
/** Chat apps end a link at its first "|", or shorten it inside a row. */
const UNFINISHED_ROW = /^[hsk]=$|^[hsk]=\|.*[-a-z]$/i;
const SENTENCE_PUNCTUATION = [...".,;?'’”`"];
const TEXT_PARAMETERS = ['title', 'author', 'comments'];

/** Parameter values by lower-case name. An empty parameter is absent. */
export type GrooveParameters = ReadonlyMap<string, string>;

/** True when `text` has a Groove Scribe link, whether or not that link holds notes. */
export function hasGrooveScribeLink(text: string): boolean {
  return (
    hasGrooveParameters(unescapeLinks(text)) ||
    SHORT_LINK.test(text) ||
    GROOVE_SCRIBE_ADDRESS.test(text)
  );
}

/** Returns the query string of each groove link in `text`, without the text around it. */
export function listGrooveQueries(text: string): string[] {
  const lines = unescapeLinks(text).split(/\r\n|[\r\n]|\s(?=https?:\/\/)/);
  return joinWrappedLinks(lines).filter(hasGrooveParameters).map(extractQuery);
}

export function isQueryTruncated(query: string): boolean {
  return UNFINISHED_ROW.test(query.slice(query.lastIndexOf('&') + 1));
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

function unescapeLinks(text: string): string {
  const escapedText = text.replaceAll('&amp;', '&');
  const links = hasGrooveParameters(escapedText)
    ? escapedText
    : escapedText.replace(
        EMBEDDED_LINK,
        (_, link) => ` ${new URLSearchParams(`url=${link}`).get('url')}`,
      );
  return links.replace(DOUBLE_ESCAPE, '%$1');
}

function joinWrappedLinks(lines: readonly string[]): string[] {
  const joinedLines: string[] = [];
  let isInLink = false;
  for (const line of lines) {
    if (isInLink && LINK_REMAINDER.test(line)) joinedLines[joinedLines.length - 1] += line;
    else {
      joinedLines.push(line);
      isInLink = PARAMETER_START.test(line.slice(line.lastIndexOf(' ') + 1));
    }
  }
  return joinedLines;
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
