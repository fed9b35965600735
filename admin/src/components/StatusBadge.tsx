import { Award } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatusLevel } from '@/api/generated/types.gen';
import { Badge } from './Badge';

export function StatusBadge({ level }: { level: StatusLevel }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge tone={level} icon={Award}>
      {t(`statusLevel.${level}`)}
    </Badge>
  );
}
