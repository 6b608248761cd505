export function createFakeBrowserFileService(files) {
  return files;
}
