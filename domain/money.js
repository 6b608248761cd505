// ISO 4217 exponents other than 2. Stored amounts depend on them, so they do not come from Intl,
// whose data differs between devices.
const CURRENCIES_BY_FRACTION_DIGITS = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' ')],
  [3, 'BHD IQD JOD KWD LYD OMR TND'.split(' ')],
];

// The sign is on either side of the currency symbol, or after the number.
const AMOUNT_PATTERN = /^([+-]?)([^\d.,+-]*)([+-]?)([\d.,]+)([^\d.,+-]*)(-?)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(?:\d{3})+$)/g;
const COMPACT_UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];

const formatterCache = new Map();

function getFormatter(locale, currency, fractionDigits) {
  const key = `${locale} ${currency} ${fractionDigits}`;
  if (!formatterCache.has(key)) {
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    };
    formatterCache.set(key, new Intl.NumberFormat(locale, options));
  }
  return formatterCache.get(key);
}

export function getFractionDigits(currency) {
  return CURRENCIES_BY_FRACTION_DIGITS.find(([, codes]) => codes.includes(currency))?.[0] ?? 2;
}

export function getDecimalSeparator(locale) {
  return getFormatter(locale, 'USD', 1).format(1.5).includes('1,5') ? ',' : '.';
}

function getGroupSeparator(locale) {
  return /0(\D)000/.exec(getFormatter(locale, 'USD', 0).format(1e7))?.[1] ?? ',';
}

export function getCurrencySymbol({ currency, locale }) {
  return getFormatter(locale, currency, 0)
    .format(0)
    .replace(/[\p{Nd}\p{Cf}\s]/gu, '');
}

/** Accepts the currency's code and its symbol, with or without a country prefix: CAD, CA$, $. */
function isCurrencyMarker(marker, { currency, locale }) {
  if (marker === '' || marker.toUpperCase() === currency) return true;
  return [locale, 'en-US']
    .map((symbolLocale) => getCurrencySymbol({ currency, locale: symbolLocale }).normalize('NFKC'))
    .some((symbol) => marker === symbol || marker === symbol.replace(/[A-Z]/g, ''));
}

function parseUnsignedAmount(digits, decimalSeparator, fractionDigits) {
  const [integerText, fractionText = '', ...extraParts] = digits.split(decimalSeparator);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  // Surplus zeros are harmless, except in `1.000`, where they can be a group of thousands.
  const significantFraction =
    fractionText.length === 3 ? fractionText : fractionText.replace(/0+$/, '');
  const isFractionValid =
    /^\d*$/.test(fractionText) && significantFraction.length <= fractionDigits;
  if (extraParts.length > 0 || !isIntegerValid || !isFractionValid) return null;

  const amountMinor = Number(
    integerText.replace(/\D/g, '') + significantFraction.padEnd(fractionDigits, '0'),
  );
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/**
 * Returns minor units, or null for text that is not an amount in `currency`. The locale's decimal
 * separator is tried first, then the other one, since keypads do not always follow the locale.
 */
export function parseMoney(text, { currency, locale }) {
  const compactText = text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace(/−/g, '-')
    .replace(/^\((.*)\)$/, '-$1');
  const match =
    compactText.length <= 40 && /\d/.test(compactText) && AMOUNT_PATTERN.exec(compactText);
  if (!match) return null;

  const [, outerSign, prefix, innerSign, digits, suffix, trailingSign] = match;
  const sign = outerSign + innerSign + trailingSign;
  if (sign.length > 1 || !isCurrencyMarker(prefix + suffix, { currency, locale })) return null;

  const fractionDigits = getFractionDigits(currency);
  const localeSeparator = getDecimalSeparator(locale);
  const otherSeparator = localeSeparator === '.' ? ',' : '.';
  // A lone `localeSeparator` never groups thousands: `12.500` can be 12.50 with a surplus digit.
  const isLocaleDecimal = digits.replace(/\d/g, '') === localeSeparator;
  const amountMinor =
    parseUnsignedAmount(digits, localeSeparator, fractionDigits) ??
    (isLocaleDecimal ? null : parseUnsignedAmount(digits, otherSeparator, fractionDigits));
  return sign === '-' && amountMinor > 0 ? -amountMinor : amountMinor;
}

function convertToMajorUnits(amountMinor, currency) {
  return amountMinor / 10 ** getFractionDigits(currency);
}

/** `$6,400.00`, `−$420.00`. The sign is U+2212, since tabular numerals pad a hyphen. */
export function formatMoney(amountMinor, { currency, locale }) {
  return getFormatter(locale, currency, getFractionDigits(currency))
    .format(convertToMajorUnits(amountMinor, currency))
    .replace('-', '−');
}

/** `$6,400` */
export function formatRoundedMoney(amountMinor, { currency, locale }) {
  return getFormatter(locale, currency, 0).format(convertToMajorUnits(amountMinor, currency));
}

/** `$6.4k`. Hermes on iOS has no compact notation. */
export function formatCompactMoney(amountMinor, { currency, locale }) {
  const amount = convertToMajorUnits(amountMinor, currency);
  const magnitude = Math.abs(amount);
  // 999,600 rounds to 1,000 thousands, so it takes the next unit.
  const reachesUnit = ([unit]) => Math.round(magnitude / (unit / 1000)) >= 1000;
  const [divisor, suffix] = COMPACT_UNITS.find(reachesUnit) ?? [1, ''];
  const tenthCount = Math.round((magnitude * 10) / divisor);
  const hasFraction = divisor > 1 && tenthCount < 100 && tenthCount % 10 !== 0;
  return getFormatter(locale, currency, hasFraction ? 1 : 0)
    .format(amount / divisor)
    .replace(/\p{Nd}(?=\P{Nd}*$)/u, (lastDigit) => lastDigit + suffix);
}

/** `6400.00`, in every locale. */
export function formatPlainMoney(amountMinor, currency) {
  return convertToMajorUnits(amountMinor, currency).toFixed(getFractionDigits(currency));
}

/**
 * `6,400.00`, or `6400.00` without `isGrouped`: the text of an amount field, in the ASCII digits
 * that parseMoney reads back.
 */
export function formatEditableMoney(amountMinor, { currency, locale, isGrouped = true }) {
  const [integerText, fractionText] = formatPlainMoney(amountMinor, currency).split('.');
  const groupSeparator = isGrouped ? getGroupSeparator(locale) : '';
  const groupedText = integerText.replace(THOUSANDS_BOUNDARY_PATTERN, groupSeparator);
  return fractionText ? groupedText + getDecimalSeparator(locale) + fractionText : groupedText;
}
