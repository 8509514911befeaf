const REDIRECT_PATH = 'oauthredirect';
const REDIRECT_URL_PATTERN = new RegExp(`^[\\w.+-]+:/+${REDIRECT_PATH}(?:[?#]|$)`);

/** Google requires a single slash after a custom scheme. */
export function getOAuthRedirectUri(applicationId: string): string {
  return `${applicationId}:/${REDIRECT_PATH}`;
}

/**
 * Android delivers the OAuth redirect to the router as well, where it matches no route. Returns
 * null for it, which keeps the current screen, or the Library's path when it launched the app.
 * Returns any other `path` unchanged.
 */
export function filterOAuthRedirect({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!REDIRECT_URL_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
