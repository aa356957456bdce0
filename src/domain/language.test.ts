import { findPreferredLanguage } from './language';

it.each([
  [['es-419'], 'es'],
  [['qu-PE', 'es-PE', 'en-US'], 'es'],
  [['en-GB', 'es-ES'], 'en'],
  [['et-EE', 'pt-BR'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expectedLanguage) => {
  expect(findPreferredLanguage(languageTags)).toBe(expectedLanguage);
});
