import currencyCodes from 'currency-codes';
import { getDecimalSeparator, getFractionDigits, parseMoney } from '../money.js';
import { CsvError, quoteCell } from './problems.js';

const MAX_AMOUNT_LENGTH = 40;
const CURRENCY_CODES = new Set(currencyCodes.codes());

// A spreadsheet writes a very small amount as `8E-07`.
const AMOUNT_PATTERN = /^([^\d.,]*)([\d.,]*\d)(?:e([+-]\d\d?))?(\D*)$/i;
const INTEGER_PATTERN = /^(\d*|\d{1,3}([.,]\d{2,3})*[.,]\d{3})$/;
const AMBIGUOUS_DIGITS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function splitAmount(cell) {
  if (cell.length > MAX_AMOUNT_LENGTH) return null;
  const match = AMOUNT_PATTERN.exec(cell.normalize('NFKC').replace(/[\s'’]/g, ''));
  if (!match) return null;
  const [, prefix, digits, exponent = 0, suffix] = match;
  return { prefix, digits, exponent: Number(exponent), suffix };
}

/** Returns the decimal separator that `digits` proves, or undefined for `12` and `1,234`. */
function inferDecimalSeparator(digits) {
  const separators = digits.match(/[.,]/g);
  if (!separators || AMBIGUOUS_DIGITS_PATTERN.test(digits)) return undefined;
  const lastSeparator = separators.at(-1);
  const otherSeparator = lastSeparator === '.' ? ',' : '.';
  return separators.at(-2) === lastSeparator ? otherSeparator : lastSeparator;
}

/** Returns the currency symbol in `text`, or the ISO code that ends it, or undefined. */
export function findCurrencyMarker(text) {
  const lastWord = /\b([a-z]{3})[)\]]?$/i.exec(text)?.[1];
  return CURRENCY_CODES.has(lastWord?.toUpperCase()) ? lastWord : /\p{Sc}/u.exec(text)?.[0];
}

export function isAmountCell(cell) {
  const amount = splitAmount(cell);
  const marker = amount && (amount.prefix + amount.suffix).replace(/[-−+()]/g, '');
  return amount !== null && marker === (findCurrencyMarker(marker) ?? '');
}

/**
 * Returns the decimal separator for a column's amounts such as `1,234`, or undefined if it has none.
 * Throws if neither the other amounts nor the locale settle it.
 */
export function detectDecimalSeparator(cells, { currency, locale }) {
  const digitTexts = cells.flatMap((cell) => splitAmount(cell)?.digits ?? []);
  const ambiguousTexts = digitTexts.filter((digits) => AMBIGUOUS_DIGITS_PATTERN.test(digits));
  if (ambiguousTexts.length === 0) return undefined;

  const provenSeparators = [...new Set(digitTexts.map(inferDecimalSeparator))].filter(Boolean);
  if (provenSeparators.length === 1) return provenSeparators[0];

  const localeSeparator = getDecimalSeparator(locale);
  const hasThreeDecimals = getFractionDigits(currency) === 3;
  const fitsLocale = (digits) => digits.includes(localeSeparator) === hasThreeDecimals;
  if (provenSeparators.length === 0 && ambiguousTexts.every(fitsLocale)) return localeSeparator;
  throw new CsvError(
    `Is the decimal mark a point or a comma in amounts like ${quoteCell(ambiguousTexts[0])}?`,
    { optionName: 'decimalSeparator' },
  );
}

/** Throws unless `marker`, a symbol or a code, is empty or stands for `currency`. */
export function assertCurrency(marker, fieldName, { currency, locale }) {
  if (marker && parseMoney(`1${marker.replaceAll('.', '')}`, { currency, locale }) === null) {
    throw new CsvError(
      `This is in ${quoteCell(marker)}, and the project is in ${currency}. Milepost doesn’t convert.`,
      { fieldName },
    );
  }
}

/** Returns minor units. Unlike parseMoney, it rounds the extra decimals that cloud bills have. */
export function parseAmountCell(cell, fieldName, { currency, locale, decimalSeparator = '.' }) {
  const createError = () =>
    new CsvError(cell ? `${quoteCell(cell)} isn’t an amount.` : 'The amount is empty.', {
      fieldName,
    });
  const amount = splitAmount(cell);
  if (!amount) throw createError();

  const { prefix, digits, exponent, suffix } = amount;
  const signedUnit = parseMoney(`${prefix}1${suffix}`, { currency, locale });
  if (signedUnit === null) {
    assertCurrency(findCurrencyMarker(prefix + suffix), fieldName, { currency, locale });
    throw createError();
  }

  const separator = inferDecimalSeparator(digits) ?? decimalSeparator;
  const [integerText, fractionText = '', ...extraParts] = digits.split(separator);
  if (extraParts.length > 0 || !INTEGER_PATTERN.test(integerText) || /\D/.test(fractionText)) {
    throw createError();
  }
  // Shifts the decimal point in the text, because 1.005 * 100 is below 100.5 in floating point.
  const shift = exponent + getFractionDigits(currency);
  const magnitude = Math.round(
    Number(`0${integerText.replace(/\D/g, '')}.${fractionText}e${shift}`),
  );
  return magnitude === 0 ? 0 : Math.sign(signedUnit) * magnitude;
}
