const CUSTOM_CATEGORY_DETAILS = { icon: 'pricetag-outline', tone: 'neutral' };

const DETAILS_BY_CATEGORY = new Map([
  ['Salaries', { icon: 'cash-outline', tone: 'success' }],
  ['Contractors', { icon: 'people-outline', tone: 'accent' }],
  ['Hosting', { icon: 'cloud-outline', tone: 'primary' }],
  ['Licenses', { icon: 'key-outline', tone: 'success' }],
  ['Hardware', { icon: 'hardware-chip-outline', tone: 'warning' }],
  ['Travel', { icon: 'airplane-outline', tone: 'primary' }],
  ['Other', CUSTOM_CATEGORY_DETAILS],
]);

export const DEFAULT_SPEND_CATEGORIES = [...DETAILS_BY_CATEGORY.keys()];

/** Returns `{ icon, tone }`. A category is free text, so it may be none of the defaults. */
export function getCategoryDetails(category) {
  return DETAILS_BY_CATEGORY.get(category) ?? CUSTOM_CATEGORY_DETAILS;
}
