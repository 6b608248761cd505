/** The file service as Jest mocks, plus `setPickedFile` for the test to call. */
export function createFakeFileService() {
  let pickedFile = null;

  return {
    pickFile: jest.fn(async () => pickedFile),
    shareCsv: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    setPickedFile({ name = 'export.csv', text, byteCount = Buffer.byteLength(text) }) {
      pickedFile = { name, byteCount, readText: async () => text };
    },
  };
}
