let offsetMs = 0;

export function recordServerTime(epochMs: number): void {
  offsetMs = epochMs - Date.now();
}

/** The time on the server, as of its last response. Deadlines use it, because the phone's clock can be wrong. */
export function getServerTime(): Date {
  return new Date(Date.now() + offsetMs);
}
