export function createFakeViolationSource() {
  return {};
}
