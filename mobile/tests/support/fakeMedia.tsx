export function createFakeMedia() {
  return {};
}
