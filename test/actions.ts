import { act, fireEvent, screen } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getButton } from './queries';

const IDLE_TIMEOUT_MS = 20;

/** Lets pending promises, database writes and renders complete. */
export async function waitForIdle(durationMs = IDLE_TIMEOUT_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the buttons with these labels, in order, and waits after each. */
export async function pressButtons(...labels) {
  for (const label of labels) {
    fireEvent.press(getButton(label));
    await waitForIdle();
  }
}

/** Presses a button twice before the app can react to the first press. */
export async function doublePressButton(label) {
  const button = getButton(label);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForIdle();
}

const KEY_LABELS = { '>': 'Next player', '<': 'Previous player', '*': 'Winner', '⌫': 'Backspace' };

/** Presses the key for each character of `keys`: a digit, ">" or "<", "*" or "⌫". */
export function pressKeys(keys) {
  return pressButtons(...[...keys].map((key) => KEY_LABELS[key] ?? key));
}

export async function selectOption(label) {
  fireEvent.press(screen.getByRole('radio', { name: label }));
  await waitForIdle();
}

export function getNameField(seatNumber) {
  return screen.getByLabelText(`Name of player ${seatNumber}`);
}

export function typeName(seatNumber, text) {
  fireEvent.changeText(getNameField(seatNumber), text);
}

/** Sends Android Back to the topmost overlay. */
export async function pressAndroidBack(device) {
  await act(async () => device.backListeners.at(-1)());
  await waitForIdle();
}

/** Jest has no gesture system, so this reports the start of a swipe; Chromium performs a real one. */
export function swipePastGame(index) {
  fireEvent(
    screen.UNSAFE_getAllByType(ReanimatedSwipeable)[index],
    'swipeableOpenStartDrag',
    'left',
  );
}

/** Finishes the game from the sheet's menu and confirms that it has gaps. */
export function finishWithGaps() {
  return pressButtons('Menu', 'Finish game', 'Finish game');
}
