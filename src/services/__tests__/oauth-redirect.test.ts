import { filterOAuthRedirect, getOAuthRedirectUri } from '../oauth-redirect';

const REDIRECT_URL = `${getOAuthRedirectUri('app.flamacue')}?state=abc&code=4%2F0Ab`;

it('keeps the current screen when the redirect reaches the running app', () => {
  expect(filterOAuthRedirect({ path: REDIRECT_URL, initial: false })).toBeNull();
});

it('opens the Library when the redirect launches the app', () => {
  expect(filterOAuthRedirect({ path: REDIRECT_URL, initial: true })).toBe('/');
});

it.each([
  'flamacue://account',
  'file:///Inbox/oauthredirect',
  'file:///oauthredirect.mid',
  '%%',
  '',
])('leaves "%s" unchanged', (path) => {
  expect(filterOAuthRedirect({ path, initial: false })).toBe(path);
});
