/** Returns a scene's `prepare` step that holds a finger on the middle of the chart with this name. */
export function touchChart(name) {
  return async (page) => {
    await page.getByRole('slider', { name }).last().hover();
    await page.mouse.down();
  };
}
