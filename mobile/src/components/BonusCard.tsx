import { formatUzs } from '@mohir-usta/common/amounts';
import { listBonusLines, type BonusBreakdown } from '@mohir-usta/common/bonusLines';
import type { ReactNode } from 'react';
import { RowGroup } from './RowGroup';
import { ValueRow } from './ValueRow';

interface BonusCardProps {
  bonus: BonusBreakdown;
  totalLabel: string;
}

export function BonusCard({ bonus, totalLabel }: BonusCardProps): ReactNode {
  return (
    <RowGroup>
      {listBonusLines(bonus).map((line) => (
        <ValueRow key={line.label} {...line} />
      ))}
      <ValueRow isTotal label={totalLabel} value={formatUzs(bonus.bonusTotal)} />
    </RowGroup>
  );
}
