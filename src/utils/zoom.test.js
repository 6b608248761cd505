import { calculateZoomBounds, INITIAL_TRANSFORM, panTransform, zoomTransform } from './zoom.js';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 0, y: 0 };
// The image is fitted at 300×600.
const bounds = calculateZoomBounds(VIEWPORT, 0.5);

test('a wide image is fitted to the viewport’s width', () => {
  expect(calculateZoomBounds(VIEWPORT, 2).content).toEqual({ width: 400, height: 200 });
});

test('a double tap makes a very tall image fill the width', () => {
  expect(calculateZoomBounds(VIEWPORT, 1 / 12).doubleTapScale).toBe(8);
});

test('zooming keeps the focal point in position', () => {
  expect(zoomTransform(INITIAL_TRANSFORM, 3, { x: 50, y: -100 }, bounds)).toEqual({
    scale: 3,
    x: -100,
    y: 200,
  });
});

test('zooming in stops at maxScale', () => {
  expect(zoomTransform(INITIAL_TRANSFORM, 100, CENTER, bounds).scale).toBe(8);
});

test('zooming out stops with the image fitted and centered', () => {
  const transform = { scale: 4, x: 300, y: -500 };

  expect(zoomTransform(transform, 0.2, CENTER, bounds)).toEqual({ scale: 1, x: 0, y: 0 });
});

test('panning stops at the image’s edges', () => {
  const transform = panTransform({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, bounds);

  expect(transform).toEqual({ scale: 2, x: 100, y: -300 });
});

test('an image narrower than the viewport stays centered while it is panned', () => {
  const transform = panTransform({ scale: 1.25, x: 0, y: 0 }, { x: 40, y: 40 }, bounds);

  expect(transform).toEqual({ scale: 1.25, x: 0, y: 40 });
});
