import { formatNumber, formatUzs } from '@mohir-usta/common/amounts';
import { formatDate, formatDateTime, formatMonth } from '@mohir-usta/common/dates';
import { formatPhone } from '@mohir-usta/common/phone';
import type { AuditAction, StatusRule } from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';
import { uz } from '@/i18n/uz';
import type { AuditField } from './listChanges';

const LABELS_BY_FIELD: Partial<Record<AuditField, Record<string, string>>> = {
  accountState: uz.accountState,
  feeState: uz.feeState,
  feePayer: uz.feePayer,
  series: uz.productSeries,
};

function getStateLabels(action: AuditAction): Record<string, string> {
  if (action.startsWith('payout.')) return uz.payoutState;
  if (action.startsWith('gift_order.')) return uz.giftOrderState;
  if (action.startsWith('service_request.')) return uz.serviceRequestState;
  return uz.installationState;
}

function formatStatusRule({ level, minConfirmed, bonusMultiplierPct }: StatusRule): string {
  return i18n.t('audit.values.statusRule', {
    level: i18n.t(`statusLevel.${level}`),
    count: minConfirmed,
    pct: bonusMultiplierPct,
  });
}

function formatNumberValue(field: AuditField, value: number): string {
  if (field.endsWith('Uzs')) return formatUzs(value);
  if (field.endsWith('Pct')) return `+${value}%`;
  return field === 'lat' || field === 'lng' ? `${value}°` : formatNumber(value);
}

function formatTextValue(action: AuditAction, field: AuditField, value: string): string {
  switch (field) {
    case 'phone':
    case 'customerPhone':
    case 'backupPhone':
      return formatPhone(value);
    case 'startsAt':
    case 'endsAt':
    case 'fromDay':
    case 'toDay':
      return formatDate(value);
    case 'publishedAt':
      return formatDateTime(value);
    case 'month':
      return formatMonth(value);
    case 'state':
      return getStateLabels(action)[value] ?? value;
    default:
      return LABELS_BY_FIELD[field]?.[value] ?? value;
  }
}

/** Formats a recorded value that is not the id of another record. */
export function formatAuditValue(action: AuditAction, field: AuditField, value: unknown): string {
  if (field === 'rules' && Array.isArray(value)) return value.map(formatStatusRule).join('; ');
  if (typeof value === 'boolean') return i18n.t(value ? 'audit.values.yes' : 'audit.values.no');
  if (typeof value === 'number') return formatNumberValue(field, value);
  return formatTextValue(action, field, String(value));
}
