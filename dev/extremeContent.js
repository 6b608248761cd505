const LONG_NAME =
  'Zoé 🚀 مشروع الدفع السريع Donaudampfschifffahrtsgesellschaft international rollout';
const NINE_DIGIT_AMOUNT_MINOR = 98_765_432_100;

const EXTREME_VALUES = {
  name: LONG_NAME,
  title: LONG_NAME,
  category: LONG_NAME,
  displayName: 'Maximiliane Featherstonehaugh-Cholmondeley 🌻 עברית שלום',
  amountMinor: NINE_DIGIT_AMOUNT_MINOR,
  budgetTotalMinor: NINE_DIGIT_AMOUNT_MINOR,
  costMinor: NINE_DIGIT_AMOUNT_MINOR,
  spentMinor: NINE_DIGIT_AMOUNT_MINOR / 2,
};

function mapValues(source, mapValue) {
  return Object.fromEntries(
    Object.entries(source).map(([name, value]) => [name, mapValue(value, name)]),
  );
}

/** Gives a document long names with emoji and right-to-left text, and nine-digit amounts. */
export function applyExtremeContent(document) {
  if (document.people) {
    return { ...document, people: mapValues(document.people, applyExtremeContent) };
  }
  return mapValues(document, (value, name) => value && (EXTREME_VALUES[name] ?? value));
}
