import { getCountryName, searchCountryCodes } from '../countries';
import COUNTRIES from '../countryNames.json';

test('Egypt is the first suggestion', () => {
  expect(searchCountryCodes('')[0]).toBe('EG');
});

test('an Arabic name is found without its hamza', () => {
  expect(searchCountryCodes('استراليا')).toEqual(['AU']);
});

test.each(['ar', 'en'])('every country is found by its name in %s', (language) => {
  const missingCountries = COUNTRIES.filter(
    ({ code }) => !searchCountryCodes(getCountryName(code, language)).includes(code),
  );

  expect(missingCountries).toEqual([]);
});
