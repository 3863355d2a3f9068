export function PushConnection() {
  return null;
}
