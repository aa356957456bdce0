import { screen } from '@testing-library/react-native';

import { LANGUAGE_KEY } from '../../src/storage/languagePreference';
import { pressButtons, selectOption } from '../actions';
import { createDevice } from '../device';
import { getButton, getHeading } from '../queries';
import { launchApp, launchWithSheet, restartApp } from '../renderApp';

const rejectCall = () => Promise.reject(new Error('Storage is unavailable'));
const createSpanishDevice = () => createDevice({ languageTags: ['qu-PE', 'es-PE'] });

it("follows the device's language without storing it", async () => {
  const { device } = await launchApp(createSpanishDevice());

  expect(getButton('Nueva partida')).toBeOnTheScreen();
  expect(device.settings.size).toBe(0);
});

it('keeps an explicit choice after a restart', async () => {
  const { device } = await launchApp();
  await pressButtons('Settings');
  await selectOption('Español');

  await restartApp(device);

  expect(getButton('Nueva partida')).toBeOnTheScreen();
});

it('uses the device language when the stored one is unknown', async () => {
  const device = createSpanishDevice();
  device.settings.set(LANGUAGE_KEY, 'fr');

  await launchApp(device);

  expect(getButton('Nueva partida')).toBeOnTheScreen();
});

it('uses the device language when the stored one is unreadable', async () => {
  await launchApp(createSpanishDevice(), { settingsStorage: { getItem: rejectCall } });

  expect(getButton('Nueva partida')).toBeOnTheScreen();
});

it('applies a choice silently when its write fails', async () => {
  await launchApp(createDevice(), {
    settingsStorage: { getItem: async () => null, setItem: rejectCall },
  });
  await pressButtons('Settings');

  await selectOption('Español');

  expect(getHeading('Ajustes')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('gives new seats default names in the current language', async () => {
  const { device } = await launchApp(createSpanishDevice());

  await pressButtons('Nueva partida', 'Empezar');

  expect((await device.getActiveGame()).seats[0].name).toBe('Jugador 1');
});

it('does not translate stored default names', async () => {
  await launchWithSheet({ names: ['Player 1', 'Player 2'] });
  await pressButtons('Back', 'Settings');

  await selectOption('Español');
  await pressButtons('Atrás');

  expect(screen.getByLabelText('Player 1, puesto 1, total 0, líder')).toBeOnTheScreen();
});
