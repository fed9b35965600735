export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

export function addSeconds(time: Date, seconds: number): Date {
  return new Date(time.getTime() + seconds * 1000);
}
