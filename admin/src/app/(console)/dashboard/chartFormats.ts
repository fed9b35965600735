import { formatNumber, formatUzs } from '@mohir-usta/common/amounts';
import { formatDate, formatMonth, getTashkentMonth } from '@mohir-usta/common/dates';
import type { InstallationStatistics, InstallationTotals } from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';

export type Metric = keyof InstallationTotals;

const SCALES = [
  { name: 'billion', divisor: 1_000_000_000 },
  { name: 'million', divisor: 1_000_000 },
  { name: 'thousand', divisor: 1_000 },
] as const;

/** `1 240 ta` */
export function formatUnitCount(count: number): string {
  return i18n.t('dashboard.unitCount', { value: formatNumber(count) });
}

export function formatMetric(metric: Metric, value: number): string {
  return metric === 'bonusUzs' ? formatUzs(value) : formatUnitCount(value);
}

/** `1,5 mln` */
export function formatAxisNumber(value: number): string {
  const scale = SCALES.find(({ divisor }) => value >= divisor);
  if (!scale) return String(value);
  const scaledValue = Number((value / scale.divisor).toFixed(2));
  return i18n.t(`dashboard.scales.${scale.name}`, { value: String(scaledValue).replace('.', ',') });
}

/** `14-yanvar` or `Yanvar 2027` */
export function formatInterval(
  startDay: string,
  interval: InstallationStatistics['interval'],
): string {
  return interval === 'day'
    ? formatDate(startDay, startDay)
    : formatMonth(getTashkentMonth(startDay));
}
