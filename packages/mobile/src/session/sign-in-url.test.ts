import { buildAppSignInUrl, parseSignInToken } from './sign-in-url';

test.each([
  ['https://regnal.example/sign-in#token=a-B_1', 'a-B_1'],
  ['https://regnal.example/sign-in/?utm_source=mail#token=abc', 'abc'],
  ['exp://192.168.1.2:8081/--/sign-in#token=abc', 'abc'],
  ['https://regnal.example/sign-in', ''],
  ['https://regnal.example/sign-in?token=abc', ''],
  ['https://regnal.example/stats#token=abc', null],
])('the token of %s is %p', (url, expected) => {
  expect(parseSignInToken(url)).toBe(expected);
});

test('the app link carries any token unchanged', () => {
  expect(parseSignInToken(buildAppSignInUrl('a&b=c#d'))).toBe('a&b=c#d');
});
