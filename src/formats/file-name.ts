import { trim } from 'es-toolkit';
import sanitizeFileName from 'sanitize-filename';

import { truncateText } from '@/src/chart/text';

const DEFAULT_BASE_NAME = 'Chart';
/** At four bytes each, these and the extension fit the 255 bytes that a file name can have. */
const MAX_BASE_NAME_LENGTH = 60;
/** Android's file URIs reject brackets and carets, and the iOS preview percent-decodes twice. */
const URI_UNSAFE_CHARACTERS = /[[\]^%]/g;

/** Names a file after a chart: the title `Funk 1/2` gives `Funk 1-2.pdf`. */
export function getExportFileName(title: string, extension: string): string {
  const safeTitle = sanitizeFileName(
    truncateText(
      title.replaceAll('/', '-').replace(URI_UNSAFE_CHARACTERS, ''),
      MAX_BASE_NAME_LENGTH,
    ),
  );
  // A leading dot would hide the file.
  return `${trim(safeTitle, ['.', ' ']) || DEFAULT_BASE_NAME}.${extension}`;
}
