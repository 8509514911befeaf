const COUNT_CHARACTERS = /^[\d +&|().,\-aehilnprstu]+$/i;
const COUNT_LABEL = /^(?:count(?:s|ing)?|cnt|beats?|time|[a-z]{0,2})$/i;
const MIN_COUNT_WIDTH = 4;
const MAX_BEAT_WIDTH = 12;

/** The counts of one measure. */
export interface CountGroup {
  startColumn: number;
  /** Each beat's text, from its number up to the next number or barline: "1e+a". */
  beats: string[];
}

/** True for a line such as "1 + 2 + 3 + 4 +" or "(1tl2tl|1e+a2e+a)". */
export function isCountLine(line: string): boolean {
  const firstColumn = line.search(/\d/);
  if (firstColumn === -1) return false;
  const label = line.slice(0, firstColumn);
  if (label.includes('--') || !COUNT_LABEL.test(label.replace(/[^a-z]/gi, ''))) return false;

  // A repeat count may follow the last measure.
  const [counts] = line.slice(firstColumn).split(/x|×|repeat|play/i, 1);
  return (
    counts.length >= MIN_COUNT_WIDTH &&
    COUNT_CHARACTERS.test(counts) &&
    listCountGroups(counts).some(
      ({ beats }) => beats.length > 1 && beats[0].length <= MAX_BEAT_WIDTH,
    )
  );
}

/** A group ends at a barline, and before a number that does not continue it. */
export function listCountGroups(line: string): CountGroup[] {
  const groups: CountGroup[] = [];
  let nextNumber: string | undefined;
  let column = 0;
  while (column < line.length) {
    if (!isDigit(line[column])) {
      nextNumber = undefined;
      column += 1;
      continue;
    }
    const number = nextNumber && line.startsWith(nextNumber, column) ? nextNumber : line[column];
    if (number !== nextNumber) groups.push({ startColumn: column, beats: [] });
    const endColumn = findBeatEnd(line, column + number.length);
    groups[groups.length - 1].beats.push(line.slice(column, endColumn));
    nextNumber = String(Number(number) + 1);
    column = endColumn;
  }
  return groups;
}

function findBeatEnd(line: string, startColumn: number): number {
  let column = startColumn;
  while (column < line.length && !isDigit(line[column]) && !'|)'.includes(line[column])) {
    column += 1;
  }
  return column;
}

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}
