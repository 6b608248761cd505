import fc from 'fast-check';
import { calculateSquareCrop, encodeWithinLimits, RECORD_IMAGE_LIMITS } from './images.js';

const MOCKUP_SIZE = { width: 1170, height: 2532 };
const PHOTO_SIZE = { width: 4000, height: 3000 };

/** Stands in for an encoder. Its result has a data URL's `length` and records its arguments. */
function createFakeEncoder(charactersPerPixel) {
  return async ({ width, height }, quality) => ({
    length: 100 + width * height * charactersPerPixel * quality,
    width,
    height,
    quality,
  });
}

function encodeFullSize(sourceSize, charactersPerPixel) {
  const encodeImage = createFakeEncoder(charactersPerPixel);
  return encodeWithinLimits(encodeImage, sourceSize, RECORD_IMAGE_LIMITS.fullSize);
}

describe('encodeWithinLimits', () => {
  test('keeps every pixel of a phone mockup', async () => {
    const result = await encodeFullSize(MOCKUP_SIZE, 0.1);

    expect(result).toMatchObject({ width: 1170, height: 2532, quality: 0.9 });
  });

  test('reduces quality before size', async () => {
    const result = await encodeFullSize(MOCKUP_SIZE, 0.4);

    expect(result).toMatchObject({ width: 1170, height: 2532, quality: 0.7 });
  });

  test('reduces a 12-megapixel photo to 6 megapixels', async () => {
    expect(await encodeFullSize(PHOTO_SIZE, 0.1)).toMatchObject({ width: 2828, height: 2121 });
  });

  test('keeps the aspect ratio of a photo that it shrinks to fit', async () => {
    const { width, height } = await encodeFullSize(PHOTO_SIZE, 2);

    expect(width / height).toBeCloseTo(1.333, 2);
  });

  test('limits the long side of a very tall image', async () => {
    const result = await encodeFullSize({ width: 400, height: 16_384 }, 0.1);

    expect(result).toMatchObject({ width: 200, height: 8192 });
  });

  test('never enlarges a small image', async () => {
    const result = await encodeFullSize({ width: 40, height: 30 }, 1);

    expect(result).toMatchObject({ width: 40, height: 30 });
  });

  test('rejects when even one pixel exceeds maxLength', async () => {
    const limits = { maxPixelCount: 10_000, maxLength: 50 };

    await expect(
      encodeWithinLimits(createFakeEncoder(1), PHOTO_SIZE, limits),
    ).rejects.toMatchObject({
      code: 'image-unreadable',
    });
  });

  test('fits an image of any size and detail within maxLength', () => {
    const dimension = fc.integer({ min: 1, max: 30_000 });
    const property = fc.asyncProperty(
      fc.record({ width: dimension, height: dimension }),
      fc.double({ min: 0.01, max: 6, noNaN: true }),
      fc.integer({ min: 200, max: 950_000 }),
      async (sourceSize, charactersPerPixel, maxLength) => {
        const limits = { maxPixelCount: 6_000_000, maxLength };
        const encodeImage = createFakeEncoder(charactersPerPixel);

        const { length } = await encodeWithinLimits(encodeImage, sourceSize, limits);

        expect(length).toBeLessThanOrEqual(maxLength);
      },
    );
    return fc.assert(property, { seed: 5 });
  });
});

test.each([
  [
    { width: 400, height: 300 },
    { originX: 50, originY: 0, width: 300, height: 300 },
  ],
  [
    { width: 300, height: 401 },
    { originX: 0, originY: 50, width: 300, height: 300 },
  ],
])('calculateSquareCrop centers the square in %j', (size, expectedCrop) => {
  expect(calculateSquareCrop(size)).toEqual(expectedCrop);
});
