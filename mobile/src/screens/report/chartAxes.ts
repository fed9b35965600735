const INTERVAL_COUNT = 3;

const AMOUNT_UNITS = [
  { name: 'billion', divisor: 1_000_000_000 },
  { name: 'million', divisor: 1_000_000 },
  { name: 'thousand', divisor: 1_000 },
] as const;
const SMALLEST_AMOUNT_UNIT = { name: 'one', divisor: 1 } as const;

type AmountUnit = (typeof AMOUNT_UNITS)[number] | typeof SMALLEST_AMOUNT_UNIT;

/** Returns integer ticks from 0 to at least `maxValue`, with a step of one significant digit. */
export function calculateTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.ceil(minStep / magnitude) * magnitude;
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => index * step);
}

export function selectAmountUnit(ticks: number[]): AmountUnit {
  return AMOUNT_UNITS.find(({ divisor }) => Math.max(...ticks) >= divisor) ?? SMALLEST_AMOUNT_UNIT;
}

/** `1,2` for a `tick` of 1 200 000 and a `divisor` of 1 000 000. */
export function formatTick(tick: number, divisor: number): string {
  return String(tick / divisor).replace('.', ',');
}
