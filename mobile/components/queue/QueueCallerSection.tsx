export function QueueCallerSection() {
  return null;
}
