import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createFileService } from './files.js';

const mockContentsByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...pathParts) => {
    const uri = pathParts.join('/');
    return {
      uri,
      create: () => mockContentsByUri.set(uri, ''),
      write: (content) => mockContentsByUri.set(uri, content),
      bytes: async () => mockContentsByUri.get(uri),
    };
  }),
}));

const files = createFileService();

test('pickFile returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('a picked file with an invalid UTF-8 byte is still read', async () => {
  mockContentsByUri.set('file:///picked', Uint8Array.of(0x61, 0xa0, 0x62));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///picked' }] });

  const file = await files.pickFile();

  expect(await file.readText()).toBe('a\uFFFDb');
});

test('shareCsv shares a file that holds the text', async () => {
  await files.shareCsv({ fileName: 'spend.csv', text: 'a,b' });

  expect(mockContentsByUri.get(shareAsync.mock.lastCall[0])).toBe('a,b');
});

test('sharePdf shares the printed file under the given name', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///printed' });

  await files.sharePdf({ fileName: 'status.pdf', html: '<p>Report</p>' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/status.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
