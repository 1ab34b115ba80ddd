import { createFormatter, createTranslator, resolveLanguage } from '@/locales';

const toLocales = (...languageCodes) => languageCodes.map((languageCode) => ({ languageCode }));

test('the system setting takes the first supported device language', () => {
  expect(resolveLanguage('system', toLocales('pl', 'de', 'fr'))).toBe('de');
});

test('the system setting falls back to English', () => {
  expect(resolveLanguage('system', toLocales('pl'))).toBe('en');
});

test('a chosen language overrides the device', () => {
  expect(resolveLanguage('es', toLocales('de'))).toBe('es');
});

test.each([
  ['en', 1, '1 sticker stops working.'],
  ['en', 0, '0 stickers stop working.'],
  ['fr', 0, '0 autocollant cessera de fonctionner.'],
  ['fr', 2, '2 autocollants cesseront de fonctionner.'],
])('%s selects the plural form for count=%d', (language, count, expected) => {
  expect(createTranslator(language)('vehicles.regenerate.stickers', { count })).toBe(expected);
});

test('a parameter that looks like a placeholder stays text', () => {
  const text = createTranslator('en')('common.field.counter', { length: '{{limit}} $&', limit: 9 });
  expect(text).toBe('{{limit}} $& of 9 characters');
});

const NOW = new Date(2027, 2, 3, 14, 32);

test.each([
  [new Date(2027, 2, 3, 14, 33), 'just now'],
  [new Date(2027, 2, 3, 14, 14), '18\u00a0min ago'],
  [new Date(2027, 2, 3, 9, 5), '09:05'],
  [new Date(2027, 2, 1, 9, 5), '1 Mar, 09:05'],
])('the relative time of %s is "%s"', (date, expected) => {
  expect(createFormatter('en').relative(date, NOW)).toBe(expected);
});

test.each([
  [new Date(2027, 2, 3, 0, 1), 'Heute'],
  [new Date(2027, 2, 2, 23, 59), 'Gestern'],
  [new Date(2027, 2, 1), 'Montag, 1. März'],
])('the German day of %s is "%s"', (date, expected) => {
  expect(createFormatter('de').day(date, NOW)).toBe(expected);
});

test('ISO weekday 7 is Sunday', () => {
  expect(createFormatter('es').weekday(7)).toBe('domingo');
});

const AMERICAN_PHONE = {
  locales: [{ languageCode: 'en', languageTag: 'en-US' }],
  calendar: { uses24hourClock: false },
};

test('dates follow the region of the phone', () => {
  expect(createFormatter('en', AMERICAN_PHONE).date('2027-03-03T14:32:00Z')).toBe('March 3, 2027');
});

test('times follow the phone’s 12-hour clock', () => {
  expect(createFormatter('en', AMERICAN_PHONE).time('2027-03-03T14:32:00Z')).toMatch(/^2:32\sPM$/);
});

test('a language that the phone does not list keeps its own date order', () => {
  expect(createFormatter('de', AMERICAN_PHONE).date('2027-03-03T14:32:00Z')).toBe('3. März 2027');
});

test('a Spanish day heading starts with a capital', () => {
  expect(createFormatter('es').day('2027-01-06T12:00:00Z', NOW)).toBe('Miércoles, 6 de enero');
});
