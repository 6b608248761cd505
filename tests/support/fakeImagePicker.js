/** The data URL that the fake picker returns for the entry `name` of `limitsByName`. */
export function createFakeDataUrl(name) {
  return `data:image/webp;base64,${Buffer.from(name).toString('base64')}`;
}

/** A photo library that holds one image. */
export function createFakeImagePicker({ isAccessGranted = true, isReadable = true } = {}) {
  async function encodeImage(uri, { limitsByName }) {
    if (!isReadable) throw new Error(`cannot decode ${uri}`);
    return Object.fromEntries(
      Object.keys(limitsByName).map((name) => [name, createFakeDataUrl(name)]),
    );
  }

  return {
    requestLibraryAccess: async () => isAccessGranted,
    chooseImage: async () => 'file:///photo.heic',
    encodeImage: jest.fn(encodeImage),
  };
}
