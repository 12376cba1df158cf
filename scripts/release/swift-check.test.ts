import { findSyntaxErrorLines } from './swift-check';

it('accepts valid Swift', () => {
  expect(findSyntaxErrorLines('func play() async throws {\n  try await start()\n}\n')).toEqual([]);
});

it.each([
  ['a missing brace', 'func play() {\n  start()\n'],
  ['a missing parenthesis', 'func play() {\n  start(1\n}\n'],
  ['a stray token', 'let count = = 1\n'],
])('reports %s', (_name, source) => {
  expect(findSyntaxErrorLines(source)).not.toEqual([]);
});
