export function createImagePicker() {
  return {};
}
