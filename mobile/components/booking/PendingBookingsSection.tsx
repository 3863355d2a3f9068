export function PendingBookingsSection() {
  return null;
}
