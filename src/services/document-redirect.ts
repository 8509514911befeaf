const DOCUMENT_URI_PATTERN = /^(?:file|content):\/\//i;

/** Returns the Import screen's path for a file that another app opened, or else `path` itself. */
export function redirectDocumentUri(path: string): string {
  if (!DOCUMENT_URI_PATTERN.test(path)) return path;
  // The router decodes a parameter twice, and Android grants access to the exact URI only.
  return `/import?uri=${encodeURIComponent(encodeURIComponent(path))}`;
}
