import type { GameRepository } from '../storage/GameRepository';
import type { KeyValueStorage } from '../storage/languagePreference';

export type HapticKind = 'key' | 'winner';

export type RemoveListener = () => void;

/** Everything the app needs from the device. Each entry point passes its own implementation. */
export interface AppServices {
  appVersion: string;
  openGameRepository(): Promise<GameRepository>;
  /** Deletes the database file. The repository must be closed. */
  eraseDatabase(): Promise<void>;
  settingsStorage: KeyValueStorage;
  /** Returns the device's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  createId(): string;
  /** Returns the current time in ISO 8601, UTC. */
  getTimestamp(): string;
  loadFonts(): Promise<void>;
  hideSplashScreen(): void;
  playHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
  shareText(text: string): Promise<void>;
  /** Android Back calls the most recently added listener and does not navigate. */
  addBackListener(listener: () => void): RemoveListener;
  /** Calls `listener` when the app moves to or from the foreground. */
  addAppStateListener(listener: () => void): RemoveListener;
}
