import fc from 'fast-check';
import {
  formatCompactMoney,
  formatEditableMoney,
  formatMoney,
  formatRoundedMoney,
  parseMoney,
} from './money.js';

const US_DOLLARS = { currency: 'USD', locale: 'en-US' };
const GERMAN_EUROS = { currency: 'EUR', locale: 'de-DE' };

const moneyOptionsArbitrary = fc.record({
  currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'INR', 'CHF'),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN', 'de-CH', 'sv-SE', 'pt-BR', 'ja-JP'),
});

describe('parseMoney', () => {
  test.each([
    ['14,99', 1499],
    ['14.99', 1499],
    ['1.234,56', 123_456],
    ['1.000', 100_000],
    ['1,2,3', null],
  ])('reads %s in de-DE as %s', (text, expectedMinor) => {
    expect(parseMoney(text, GERMAN_EUROS)).toBe(expectedMinor);
  });

  test.each([
    ['10,000', 1_000_000],
    ['$1,234.5', 123_450],
    ['.07', 7],
    ['19.99 USD', 1999],
    ['-$5', -500],
    ['(5.00)', -500],
  ])('reads %s in en-US as %i', (text, expectedMinor) => {
    expect(parseMoney(text, US_DOLLARS)).toBe(expectedMinor);
  });

  test.each(['', '.', 'abc', '1e3', '--5', '€5', '0.001', '1.2.3', '9'.repeat(20)])(
    'rejects %j as dollars',
    (text) => {
      expect(parseMoney(text, US_DOLLARS)).toBeNull();
    },
  );

  test.each([
    ['JPY', 12],
    ['KWD', 12_000],
  ])('uses the minor unit of %s', (currency, expectedMinor) => {
    expect(parseMoney('12', { currency, locale: 'en-US' })).toBe(expectedMinor);
  });

  test.each([
    ['formatMoney', formatMoney],
    ['formatEditableMoney', formatEditableMoney],
  ])('reads back any output of %s', (_, formatAmount) => {
    const property = fc.property(fc.integer(), moneyOptionsArbitrary, (amountMinor, options) => {
      expect(parseMoney(formatAmount(amountMinor, options), options)).toBe(amountMinor);
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });

  test('returns null or a safe integer for any text', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'0123456789.,-+ $€()e'),
      maxLength: 50,
    });
    const property = fc.property(textArbitrary, moneyOptionsArbitrary, (text, options) => {
      expect(Number.isSafeInteger(parseMoney(text, options) ?? 0)).toBe(true);
    });
    fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});

describe('formatEditableMoney', () => {
  test.each([
    ['en-US', 'USD', '120,000.00'],
    ['de-DE', 'EUR', '120.000,00'],
    ['sv-SE', 'SEK', '120\u00a0000,00'],
    ['ja-JP', 'JPY', '12,000,000'],
    ['ar-EG', 'KWD', '12,000.000'],
  ])('groups thousands in %s', (locale, currency, expectedText) => {
    expect(formatEditableMoney(12_000_000, { currency, locale })).toBe(expectedText);
  });

  test('parseMoney reads back any amount in every two-letter language and in regional variants', () => {
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    const languages = letters.flatMap((first) => letters.map((second) => first + second));
    const variants = 'ar-EG ar-MA de-AT de-CH en-IN en-ZA es-MX fr-CA fr-CH pt-PT'.split(' ');
    const amountArbitrary = fc.integer({ min: -1e14, max: 1e14 });
    const currencyArbitrary = fc.constantFrom('USD', 'JPY', 'KWD');

    for (const locale of Intl.NumberFormat.supportedLocalesOf([...languages, ...variants])) {
      const property = fc.property(amountArbitrary, currencyArbitrary, (amountMinor, currency) => {
        const options = { currency, locale };
        expect([locale, parseMoney(formatEditableMoney(amountMinor, options), options)]).toEqual([
          locale,
          amountMinor,
        ]);
      });
      fc.assert(property, { seed: 2, numRuns: 30 });
    }
  });
});

test('formatMoney shows the minor unit', () => {
  expect(formatMoney(640_000, US_DOLLARS)).toBe('$6,400.00');
});

test('formatMoney gives a negative amount a minus sign', () => {
  expect(formatMoney(-42_000, US_DOLLARS)).toBe('−$420.00');
});

test('formatRoundedMoney rounds to the major unit', () => {
  expect(formatRoundedMoney(640_050, US_DOLLARS)).toBe('$6,401');
});

test.each([
  [95_000, '$950'],
  [640_000, '$6.4k'],
  [2_300_000, '$23k'],
  [1_045_000, '$10k'],
  [99_960_000, '$1M'],
  [120_000_000, '$1.2M'],
  [-640_000, '-$6.4k'],
])('formatCompactMoney shows %i as %s', (amountMinor, expectedText) => {
  expect(formatCompactMoney(amountMinor, US_DOLLARS)).toBe(expectedText);
});

test('formatCompactMoney puts the unit before a trailing currency symbol', () => {
  expect(formatCompactMoney(640_000, GERMAN_EUROS)).toBe('6,4k\u00a0€');
});
