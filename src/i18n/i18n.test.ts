import { LITERAL_NAMES } from '../../test/games';
import { en } from './en';
import { es } from './es';
import { createI18n } from './i18n';

function listEntries(catalog) {
  return Object.entries(catalog).flatMap(([section, messages]) =>
    Object.entries(messages).map(([name, message]) => [`${section}.${name}`, message]),
  );
}

function listPlaceholders(catalog) {
  return Object.fromEntries(
    listEntries(catalog).map(([key, message]) => [key, message.match(/{{\w+}}/g)?.sort()]),
  );
}

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

describe.each([
  ['en', en],
  ['es', es],
])('in %s', (language, catalog) => {
  const { t } = createI18n(language);
  const entriesWithNames = listEntries(catalog).filter(([, message]) => /{{names?}}/.test(message));

  it.each([...LITERAL_NAMES, '{{count}}', '{{- name}}', '$t(game.bonus)', "$'$`"])(
    'inserts the name %s literally into every message',
    (name) => {
      const messages = entriesWithNames.map(([key]) => t(key, { name, names: name, count: 11 }));

      expect(messages).toEqual(
        entriesWithNames.map(([, message]) =>
          message.replace('{{count}}', '11').replace(/{{names?}}/, () => name),
        ),
      );
    },
  );
});
