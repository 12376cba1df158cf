import { isNavigationAllowed } from './page-origins';

const PAGE_URL = 'https://regnal.test/player/v1.html';

it.each([
  'https://regnal.test',
  'https://regnal.test/player/v1.html#token',
  'https://authorize.music.apple.com/woa?a=b',
  'https://idmsa.apple.com/',
])('allows navigation to %s', (url) => {
  expect(isNavigationAllowed(url, PAGE_URL)).toBe(true);
});

it.each([
  'http://regnal.test/',
  'https://regnal.test:8443/',
  'https://regnal.test.other.test/',
  'https://regnal.test@other.test/',
  'https://apple.com.other.test/',
  'https://other.test/.apple.com',
  'https://other.test\\.apple.com/',
  'http://idmsa.apple.com/',
  'intent://music.apple.com',
  'about:blank',
])('refuses navigation to %s', (url) => {
  expect(isNavigationAllowed(url, PAGE_URL)).toBe(false);
});
