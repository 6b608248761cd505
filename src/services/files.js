// Each function requires its native modules on first use, which keeps them off the start-up path.

/** Returns `{ name, byteCount, readText }`, or null if the user cancels. */
async function pickFile() {
  const { getDocumentAsync } = require('expo-document-picker');
  const { File } = require('expo-file-system');
  // No type filter: Android providers report CSV files under many MIME types.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;

  const file = new File(assets[0].uri);
  return {
    name: assets[0].name,
    byteCount: file.size,
    // On iOS, file.text() throws on a byte that is not valid UTF-8.
    readText: async () => new TextDecoder().decode(await file.bytes()),
  };
}

function shareFile(fileName, content, sharingOptions) {
  const { File, Paths } = require('expo-file-system');
  const { shareAsync } = require('expo-sharing');
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return shareAsync(file.uri, sharingOptions);
}

async function shareCsv({ fileName, text }) {
  await shareFile(fileName, text, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}

/** `pageSize` is `{ width, height }` in points. */
async function sharePdf({ fileName, html, pageSize }) {
  const { File } = require('expo-file-system');
  const { printToFileAsync } = require('expo-print');
  const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
  await shareFile(fileName, await new File(uri).bytes(), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}

export function createFileService() {
  return { pickFile, shareCsv, sharePdf };
}
