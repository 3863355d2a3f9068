export function LiveTickets() {
  return null;
}
