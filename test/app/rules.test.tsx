import { screen } from '@testing-library/react-native';

import { VARIATIONS } from '../../src/variations';
import { pressButtons } from '../actions';
import { createDevice } from '../device';
import { getHeading, listButtonLabels, listLabels } from '../queries';
import { launchApp } from '../renderApp';

async function openRules(countryPattern) {
  await launchApp();
  await pressButtons('Rules', countryPattern);
}

it('lists the six countries with their game, deal and buys', async () => {
  await launchApp();

  await pressButtons('Rules');

  expect(listButtonLabels(/cards/)).toEqual([
    'Ecuador, Telefunken, 11 cards, 12 buys',
    'Venezuela, Telefunken, 11 cards, 7 buys',
    'Bolivia, Telefunken, 11 cards, 7 buys',
    'Peru, Telefunken, 12 cards, No buys',
    'Colombia, Telefunken, 11 cards, 7 buys',
    'Chile, Carioca, 12 cards, No buys',
  ]);
});

it.each([/^Continental/, /Loba/])("leads players of %s to Chile's rules", async (gamePattern) => {
  await openRules(gamePattern);

  expect(getHeading('Chile')).toBeOnTheScreen();
});

it('describes the example cards of a contract', async () => {
  await openRules(/^Ecuador/);

  expect(listLabels(/^Example/)[0]).toBe('Example: 7 of clubs, 7 of hearts, 7 of spades');
});

it("shows the variation's card values", async () => {
  await openRules(/^Venezuela/);

  expect(listLabels(/^(2–9|10–K|Ace|Joker),/)).toEqual([
    '2–9, Face value',
    '10–K, 10 points',
    'Ace, 11 points',
    'Joker, 15 points',
  ]);
});

describe.each([
  ['en', 'Rules'],
  ['es', 'Reglas'],
])('in %s', (language, rulesLabel) => {
  it.each(VARIATIONS)('renders every line of the rules and history of $id', async (variation) => {
    await launchApp(createDevice({ languageTags: [language] }));
    const markdown = `${variation.rules[language]}\n${variation.history[language]}`;
    const expectedLines = markdown
      .replace(/^(### |- )|\*\*/gm, '')
      .split('\n')
      .filter(Boolean);

    await pressButtons(rulesLabel, new RegExp(`^${variation.name[language]},`));

    expect(expectedLines.filter((line) => screen.queryAllByText(line).length === 0)).toEqual([]);
  });
});
