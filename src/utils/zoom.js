// A transform is `{ scale, x, y }`. Scale 1 fits the image in its viewport, and offsets and focal
// points are measured from the viewport's center. Gestures call the worklets on the UI thread.
export const INITIAL_TRANSFORM = { scale: 1, x: 0, y: 0 };

const MIN_DOUBLE_TAP_SCALE = 2;
const MAX_SCALE_FACTOR = 4;

/** The scales grow with the one that fills the viewport, so a very tall image can still be read. */
export function calculateZoomBounds(viewport, imageAspectRatio) {
  const width = Math.min(viewport.width, viewport.height * imageAspectRatio);
  const content = { width, height: width / imageAspectRatio };
  const fillScale = Math.max(viewport.width / content.width, viewport.height / content.height);
  const doubleTapScale = Math.max(fillScale, MIN_DOUBLE_TAP_SCALE);
  return { viewport, content, doubleTapScale, maxScale: doubleTapScale * MAX_SCALE_FACTOR };
}

function clampOffset(offset, contentLength, viewportLength) {
  'worklet';
  const maxOffset = (contentLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Limits the offsets so that the image covers as much of the viewport as it can. */
export function clampTransform({ scale, x, y }, { viewport, content }) {
  'worklet';
  return {
    scale,
    x: clampOffset(x, content.width * scale, viewport.width),
    y: clampOffset(y, content.height * scale, viewport.height),
  };
}

export function panTransform({ scale, x, y }, delta, bounds) {
  'worklet';
  return clampTransform({ scale, x: x + delta.x, y: y + delta.y }, bounds);
}

/** Zooms to `requestedScale` and keeps the part of the image under `focalPoint` in position. */
export function zoomTransform(transform, requestedScale, focalPoint, bounds) {
  'worklet';
  const scale = Math.min(Math.max(requestedScale, 1), bounds.maxScale);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (transform.x - focalPoint.x) * growth,
    y: (transform.y - focalPoint.y) * growth,
  };
  return panTransform({ ...transform, scale }, delta, bounds);
}
