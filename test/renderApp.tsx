import { render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { pressButtons, waitForIdle } from './actions';
import { createDevice } from './device';

/** Launches the whole app on `device`, replacing members of AppServices with `serviceOverrides`. */
export async function launchApp(device = createDevice(), serviceOverrides = {}) {
  const services = { ...device.createServices(), ...serviceOverrides };
  render(<App services={services} />);
  await waitForIdle();
  return { device, services };
}

/** Ends the app with no chance to save, as a force-close does, and launches it again. */
export async function restartApp(device) {
  screen.unmount();
  return launchApp(device);
}

/** Launches the app with the active game `description` and opens its sheet. */
export async function launchWithSheet(
  description = {},
  device = createDevice(),
  serviceOverrides = {},
) {
  await device.storeGame(description, false);
  const app = await launchApp(device, serviceOverrides);
  await pressButtons('Resume game');
  return app;
}

/** Launches the app with the finished games `descriptions`, oldest first. */
export async function launchWithHistory(descriptions, device = createDevice()) {
  for (const description of descriptions) await device.storeGame(description, true);
  return launchApp(device);
}
