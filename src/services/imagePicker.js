import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { calculateSquareCrop, encodeWithinLimits } from '../../domain/images.js';

async function requestLibraryAccess() {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  return granted;
}

/** Resolves with the chosen image's URI, or null if the user cancels. */
async function chooseImage({ isSquare }) {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: isSquare,
    aspect: [1, 1],
    quality: 1,
  });
  return canceled ? null : assets[0].uri;
}

/** Renders `context`, passes the bitmap to `operation`, and then frees the native memory of both. */
async function runWithBitmap(context, operation) {
  let bitmap;
  try {
    bitmap = await context.renderAsync();
    return await operation(bitmap);
  } finally {
    bitmap?.release();
    context.release();
  }
}

// WebP keeps transparency, which JPEG would turn black. Re-encoding drops EXIF data such as GPS tags.
function encodeBitmap(source, size, quality) {
  return runWithBitmap(ImageManipulator.manipulate(source).resize(size), async (resized) => {
    const options = { format: SaveFormat.WEBP, compress: quality, base64: true };
    const { base64 } = await resized.saveAsync(options);
    return `data:image/webp;base64,${base64}`;
  });
}

async function encodeVariants(source, { limitsByName, onVariantStart }) {
  const encodeSource = (size, quality) => encodeBitmap(source, size, quality);
  const dataUrlsByName = {};
  for (const [name, limits] of Object.entries(limitsByName)) {
    onVariantStart(name);
    dataUrlsByName[name] = await encodeWithinLimits(encodeSource, source, limits);
  }
  return dataUrlsByName;
}

/**
 * Resolves with one data URL per entry of `limitsByName`, and calls `onVariantStart(name)` before it
 * encodes each. Rejects if the file is not an image.
 */
function encodeImage(uri, { isSquare, ...variantOptions }) {
  return runWithBitmap(ImageManipulator.manipulate(uri), (source) => {
    if (!isSquare) return encodeVariants(source, variantOptions);
    const cropContext = ImageManipulator.manipulate(source).crop(calculateSquareCrop(source));
    return runWithBitmap(cropContext, (square) => encodeVariants(square, variantOptions));
  });
}

export function createImagePicker() {
  return { requestLibraryAccess, chooseImage, encodeImage };
}
