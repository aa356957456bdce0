import { isLanguage, type Language } from '../domain/language';

export const LANGUAGE_KEY = 'language';

/** The part of AsyncStorage that the storage layer uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Returns null when no language is stored, the value is unknown or the read fails. */
export async function readLanguage(storage: KeyValueStorage): Promise<Language | null> {
  const value = await storage.getItem(LANGUAGE_KEY).catch(() => null);
  return isLanguage(value) ? value : null;
}

/** Ignores a failed write: the language then lasts until the app closes. */
export async function writeLanguage(storage: KeyValueStorage, language: Language): Promise<void> {
  await storage.setItem(LANGUAGE_KEY, language).catch(() => undefined);
}
