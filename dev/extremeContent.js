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

/** Gives a document long names with emoji and right-to-left text, and nine-digit amounts. */
export function applyExtremeContent(document) {
  return Object.fromEntries(
    Object.entries(document).map(([name, value]) => [
      name,
      value && (EXTREME_VALUES[name] ?? value),
    ]),
  );
}
