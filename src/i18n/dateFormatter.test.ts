import { createDateFormatter } from './dateFormatter';

// Built from local time, so the expectations hold in any time zone.
const TIMESTAMP = new Date(2027, 0, 10, 21, 42).toISOString();

it.each([
  ['en', ['en-US'], 'Jan 10, 2027'],
  ['en', ['es-PE', 'en-GB'], '10 Jan 2027'],
  ['es', ['en-US'], '10 ene 2027'],
])('formats a date in %s for the device locales %j', (language, languageTags, expectedText) => {
  expect(createDateFormatter(language, languageTags, TIMESTAMP).formatDate(TIMESTAMP)).toBe(
    expectedText,
  );
});

it('formats the local time', () => {
  expect(createDateFormatter('en', ['en-GB'], TIMESTAMP).formatTime(TIMESTAMP)).toBe('21:42');
});

it('includes the year in a short date only for another year', () => {
  const { formatShortDate } = createDateFormatter('en', [], TIMESTAMP);

  expect([TIMESTAMP, new Date(2026, 11, 24).toISOString()].map(formatShortDate)).toEqual([
    'Jan 10',
    'Dec 24, 2026',
  ]);
});
