import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatusLevel } from '../api/generated/types.gen';
import { Chip } from './Chip';

interface StatusBadgeProps {
  level: StatusLevel;
  statusPct?: number;
}

export function StatusBadge({ level, statusPct }: StatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`statusLevel.${level}`);
  return (
    <Chip
      icon="workspace-premium"
      label={statusPct ? `${name} · +${statusPct}%` : name}
      tone={{ text: 'primary', fill: level }}
    />
  );
}
