/** Returns a scene's `prepare` step that scrolls the last element with `text` to the middle. */
export function scrollToText(text) {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
