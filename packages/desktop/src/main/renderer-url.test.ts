import { RENDERER_URL, resolveRendererFile } from './renderer-url';

test.each([
  ['', '/app/renderer/index.html'],
  ['assets/%40expo/font.ttf?hash=1', '/app/renderer/assets/@expo/font.ttf'],
  ['..%2Fmain.js', null],
])('the path %j resolves to %s', (urlPath, expectedPath) => {
  expect(resolveRendererFile('/app/renderer', RENDERER_URL + urlPath)).toBe(expectedPath);
});

test('another host resolves to no file', () => {
  expect(resolveRendererFile('/app/renderer', 'app://other/index.html')).toBeNull();
});
