export function IncomingTakeoutSection() {
  return null;
}
