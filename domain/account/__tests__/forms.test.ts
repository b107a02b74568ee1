import { emailSchema, renameFormSchema, signInFormSchema } from '../forms';

function parseDisplayName(displayName) {
  return renameFormSchema.safeParse({ displayName }).data?.displayName;
}

test.each([2, 40])('a display name of %i characters is accepted', (length) => {
  expect(parseDisplayName('م'.repeat(length))).toHaveLength(length);
});

test.each([1, 41])('a display name of %i characters is refused', (length) => {
  expect(parseDisplayName('م'.repeat(length))).toBeUndefined();
});

test('a display name becomes one trimmed line', () => {
  expect(parseDisplayName('  Mariam \n\n Samir ')).toBe('Mariam Samir');
});

test('a display name of invisible characters is refused', () => {
  expect(parseDisplayName('\u200B\u202E\u2060')).toBeUndefined();
});

test('an e-mail address loses the capital and the space that a keyboard adds', () => {
  expect(emailSchema.parse('Mariam@Naqous.example ')).toBe('mariam@naqous.example');
});

test('a password keeps its spaces', () => {
  const { password } = signInFormSchema.parse({ email: 'a@naqous.example', password: ' a b ' });

  expect(password).toBe(' a b ');
});
