import { formatNumber } from './amounts';
import { programLabels } from './labels/program';

export interface BonusBreakdown {
  bonusBase: number;
  statusLevel: keyof typeof programLabels.statusLevel;
  statusPct: number;
  statusBonusUzs: number;
  promoTitle: string | null;
  promoPct: number;
  promoBonusUzs: number;
  bonusTotal: number;
}

/** The lines above the total. The server calculates every amount. */
export function listBonusLines(bonus: BonusBreakdown): { label: string; value: string }[] {
  const lines = [{ label: 'Model bonusi', value: formatNumber(bonus.bonusBase) }];
  if (bonus.statusPct > 0) {
    const label = `${programLabels.statusLevel[bonus.statusLevel]} daraja · +${bonus.statusPct}%`;
    lines.push({ label, value: formatNumber(bonus.statusBonusUzs) });
  }
  if (bonus.promoPct > 0) {
    const label = `${bonus.promoTitle} · +${bonus.promoPct}%`;
    lines.push({ label, value: formatNumber(bonus.promoBonusUzs) });
  }
  return lines;
}
