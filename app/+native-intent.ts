import { redirectDocumentUri } from '@/src/services/document-redirect';
import { filterOAuthRedirect } from '@/src/services/oauth-redirect';

/** Maps a URL that the system opened to a route. Null leaves the current screen as it is. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  return filterOAuthRedirect({ path: redirectDocumentUri(path), initial });
}
