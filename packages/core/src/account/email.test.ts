import { normalizeEmail } from './email';

test('ignores case and outer spaces', () => {
  expect(normalizeEmail('  Ada.Lovelace+music@Example.COM ')).toBe(
    'ada.lovelace+music@example.com',
  );
});

test.each(['', 'ada', 'ada@', 'ada@example', 'a da@example.com', `${'a'.repeat(300)}@example.com`])(
  'refuses %j',
  (input) => {
    expect(() => normalizeEmail(input)).toThrow(expect.objectContaining({ code: 'invalid_email' }));
  },
);
