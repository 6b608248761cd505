function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, byteCount: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

function downloadFile(fileName, content, type) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Downloads what a phone would share. A PDF downloads as the HTML that the phone would print. */
export function createFakeBrowserFileService() {
  return {
    pickFile,
    shareCsv: async ({ fileName, text }) => downloadFile(fileName, text, 'text/csv'),
    sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
  };
}
