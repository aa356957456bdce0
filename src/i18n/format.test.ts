import { formatList, formatPoints } from './format';

it('writes a minus sign, not a hyphen', () => {
  expect(formatPoints(-50)).toBe('\u221250');
});

it.each([
  [['Ana'], 'en', 'Ana'],
  [['Ana', 'José', 'Inés'], 'en', 'Ana, José and Inés'],
  [['Ana', 'José'], 'es', 'Ana y José'],
  [['Ana', 'Inés'], 'es', 'Ana e Inés'],
  [['Ana', 'Hilda'], 'es', 'Ana e Hilda'],
  [['Ana', 'Ian'], 'es', 'Ana y Ian'],
])('lists %j in %s as "%s"', (items, language, expectedText) => {
  expect(formatList(items, language)).toBe(expectedText);
});
