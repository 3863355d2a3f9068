import type { Clock } from '@tandian/server/infrastructure/clock';

/** Runs at the real rate, from a time that can be moved. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceSeconds(seconds: number): void {
    this.offsetMs += seconds * 1000;
  }
}
