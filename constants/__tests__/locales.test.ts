import ar from '../locales/ar.json';
import en from '../locales/en.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, text: value }]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const MESSAGES = { ar: flattenMessages(ar), en: flattenMessages(en) };

const getBaseKey = ({ key }) => key.replace(PLURAL_SUFFIX, '');

function listPlaceholders(messages) {
  return new Set(
    messages.flatMap((message) =>
      [...message.text.matchAll(/{{(?!count)(\w+)/g)].map(
        ([, name]) => `${getBaseKey(message)}:${name}`,
      ),
    ),
  );
}

test('both locales have the same keys', () => {
  expect(new Set(MESSAGES.ar.map(getBaseKey))).toEqual(new Set(MESSAGES.en.map(getBaseKey)));
});

test('both locales use the same placeholders', () => {
  expect(listPlaceholders(MESSAGES.ar)).toEqual(listPlaceholders(MESSAGES.en));
});

test.each(['ar', 'en'])('every plural in %s has all the forms of its language', (language) => {
  const keys = MESSAGES[language].map(({ key }) => key);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => pluralCategories.map((category) => `${getBaseKey({ key })}_${category}`));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('no Arabic message has a middle dot, an unformatted count or a Western number', () => {
  expect(MESSAGES.ar.filter(({ text }) => /·|{{count}}|(^|\s)\d/.test(text))).toEqual([]);
});
