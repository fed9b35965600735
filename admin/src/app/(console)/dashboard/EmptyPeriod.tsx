import { ChartNoAxesColumn } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function EmptyPeriod(): ReactNode {
  const { t } = useTranslation();
  return (
    <p className="flex min-h-52 flex-1 flex-col items-center justify-center gap-3 text-center text-text-secondary">
      <span className="grid size-14 place-items-center rounded-full bg-accent-tint text-accent-text">
        <ChartNoAxesColumn size={26} />
      </span>
      {t('dashboard.noInstallations')}
    </p>
  );
}
