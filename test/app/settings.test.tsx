import { screen } from '@testing-library/react-native';

import { pressButtons } from '../actions';
import { launchApp } from '../renderApp';

it.each([
  ['that no data is collected', 'We collect no data'],
  ['that games are in the system backup', /in its backup/],
  ['the source of the rules', /John McLeod.*pagat\.com/],
  ['the fonts', /Fraunces.*Figtree.*Kalam/],
  ['the version', 'Bajada 1.2.3'],
])('states %s', async (_topic, text) => {
  await launchApp();

  await pressButtons('Settings');

  expect(screen.getByText(text)).toBeOnTheScreen();
});
