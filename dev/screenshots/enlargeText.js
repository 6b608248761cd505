export const LARGE_FONT_SCALE = 2;

/** Runs in the page, and scales each text as a phone does at the system setting `fontScale`. */
export function enlargeText(fontScale) {
  // react-native-web ignores the props that limit scaling, so they are read from React's tree.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const sizes = [...document.querySelectorAll('[dir], [dir] span, input, textarea')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    },
  );

  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}
