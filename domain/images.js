import { AppError } from './errors.js';

// Many phones cannot draw a texture with a longer side.
const MAX_DIMENSION = 8192;
const HIGH_QUALITY = 0.9;
const REDUCED_QUALITY = 0.7;
// Encoded length falls more slowly than pixel count, so each reduction aims below the limit.
const SCALE_MARGIN = 0.9;

/** The two stored sizes of a design's or a bug's image. `maxLength` counts data URL characters. */
export const RECORD_IMAGE_LIMITS = {
  fullSize: { maxPixelCount: 6_000_000, maxLength: 950_000 },
  thumbnail: { maxPixelCount: 400_000, maxLength: 30_000 },
};

export function getThumbnailId(imageId) {
  return `${imageId}-thumbnail`;
}

/** Returns the largest centered square of an image. */
export function calculateSquareCrop({ width, height }) {
  const sideLength = Math.min(width, height);
  return {
    originX: Math.floor((width - sideLength) / 2),
    originY: Math.floor((height - sideLength) / 2),
    width: sideLength,
    height: sideLength,
  };
}

function scaleSize({ width, height }, scale) {
  return {
    width: Math.max(Math.floor(width * scale), 1),
    height: Math.max(Math.floor(height * scale), 1),
  };
}

function limitSize({ width, height }, maxPixelCount) {
  const pixelCountScale = Math.sqrt(maxPixelCount / (width * height));
  const dimensionScale = MAX_DIMENSION / Math.max(width, height);
  return scaleSize({ width, height }, Math.min(pixelCountScale, dimensionScale, 1));
}

/**
 * Calls `encodeImage(size, quality)` until it returns a data URL of at most `maxLength` characters.
 * Quality is reduced before size, which keeps small text legible. An image is never enlarged.
 */
export async function encodeWithinLimits(encodeImage, sourceSize, { maxPixelCount, maxLength }) {
  let size = limitSize(sourceSize, maxPixelCount);
  let dataUrl = await encodeImage(size, HIGH_QUALITY);
  if (dataUrl.length > maxLength) dataUrl = await encodeImage(size, REDUCED_QUALITY);

  while (dataUrl.length > maxLength) {
    if (size.width === 1 && size.height === 1) {
      throw new AppError('image-unreadable', `a 1×1 image exceeds maxLength ${maxLength}`);
    }
    size = scaleSize(size, Math.sqrt(maxLength / dataUrl.length) * SCALE_MARGIN);
    dataUrl = await encodeImage(size, REDUCED_QUALITY);
  }
  return dataUrl;
}
