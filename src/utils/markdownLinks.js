const SAFE_LINK_PATTERN = /^(?:https?:\/\/|mailto:|tel:|#)/i;
const SAFE_IMAGE_PATTERN = /^(?:https:\/\/|data:image\/(?:gif|jpeg|png|webp);)/i;
const LINK_DESTINATION_PATTERN = /\]\([^)]*\)/g;

export function isSafeLink(url) {
  return SAFE_LINK_PATTERN.test(url);
}

export function isSafeImage(url) {
  return SAFE_IMAGE_PATTERN.test(url);
}

/** Returns a heading's slug, as GitHub forms it: `Roll back (EU)` gives `roll-back-eu`. */
function formatSlug(headingText) {
  return headingText
    .replace(LINK_DESTINATION_PATTERN, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N} _-]/gu, '')
    .replaceAll(' ', '-');
}

/** A repeated slug gets a numeric suffix: `#steps`, `#steps-1`. */
function listAnchors(headingTexts) {
  const countsBySlug = new Map();
  return headingTexts.map((headingText) => {
    if (headingText === null) return null;
    const slug = formatSlug(headingText);
    const previousCount = countsBySlug.get(slug) ?? 0;
    countsBySlug.set(slug, previousCount + 1);
    return encodeURI(previousCount === 0 ? `#${slug}` : `#${slug}-${previousCount}`);
  });
}

/**
 * Returns the index of the heading that a link such as `#roll-back` points to, or -1.
 * `headingTexts` has one entry per block, which is null for a block that is not a heading.
 */
export function findAnchorIndex(headingTexts, url) {
  return listAnchors(headingTexts).findIndex(
    (anchor) => anchor?.toLowerCase() === url.toLowerCase(),
  );
}
