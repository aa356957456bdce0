import { useMemo } from 'react';

import { getLanguageCode, type Language } from '../domain/language';
import { useServices } from '../services/ServicesContext';
import { useLanguage } from './i18n';

/** Each function takes an ISO 8601 timestamp and formats it in the device's time zone. */
export interface DateFormatter {
  formatDate(timestamp: string): string;
  /** Omits the year when it is the current one. */
  formatShortDate(timestamp: string): string;
  formatTime(timestamp: string): string;
}

const DEFAULT_LOCALES: Record<Language, string> = { en: 'en', es: 'es-419' };

/** Follows the device's region when one of `deviceLanguageTags` is in `language`. */
export function createDateFormatter(
  language: Language,
  deviceLanguageTags: readonly string[],
  currentTimestamp: string,
): DateFormatter {
  const locale =
    deviceLanguageTags.find((tag) => getLanguageCode(tag) === language) ??
    DEFAULT_LOCALES[language];
  const currentYear = new Date(currentTimestamp).getFullYear();

  function createFormatFunction(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(locale, options);
    return (timestamp: string) => format.format(new Date(timestamp));
  }

  const formatDate = createFormatFunction({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatDayAndMonth = createFormatFunction({ day: 'numeric', month: 'short' });

  return {
    formatDate,
    formatShortDate: (timestamp) =>
      new Date(timestamp).getFullYear() === currentYear
        ? formatDayAndMonth(timestamp)
        : formatDate(timestamp),
    formatTime: createFormatFunction({ hour: 'numeric', minute: '2-digit' }),
  };
}

/** Creating an Intl formatter is slow, so a screen calls this once and passes the result down. */
export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  const { getLanguageTags, getTimestamp } = useServices();
  return useMemo(
    () => createDateFormatter(language, getLanguageTags(), getTimestamp()),
    [language, getLanguageTags, getTimestamp],
  );
}
