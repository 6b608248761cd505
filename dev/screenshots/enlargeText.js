/** Runs in the page, and approximates a phone's 200% text size. Icons, charts and tab labels keep theirs. */
export function enlargeText() {
  const MAX_FONT_SIZE = 44;
  const tabBar = document.querySelector('[role="tablist"]:has([aria-label="Dashboard"])');
  const sizes = [...document.querySelectorAll('[dir], [dir] span, input, textarea')]
    .filter((element) => !element.closest('[aria-hidden="true"]') && !tabBar?.contains(element))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });

  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(2, MAX_FONT_SIZE / fontSize);
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}
