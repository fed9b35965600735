import { Ban } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminPayout } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';

interface HoldBadgeProps {
  holdReason: NonNullable<AdminPayout['holdReason']>;
}

export function HoldBadge({ holdReason }: HoldBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge tone="danger" icon={Ban}>
      {t(`payouts.holdReasons.${holdReason}`)}
    </Badge>
  );
}
