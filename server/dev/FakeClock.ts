import type { Clock } from '../src/time/Clock.js';

/** A clock that can be moved. It keeps running, so consecutive records keep their order. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceSeconds(seconds: number): void {
    this.offsetMs += seconds * 1000;
  }
}
