import { BRAND_MARK } from '@mohir-usta/common/brandMark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <span className="flex items-center gap-2 text-lg font-extrabold">
      <svg aria-hidden viewBox={BRAND_MARK.viewBox} className="size-8">
        <path d={BRAND_MARK.dropPath} className="fill-accent" />
        <path
          d={BRAND_MARK.checkPath}
          strokeWidth={BRAND_MARK.checkWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          className="fill-none stroke-primary"
        />
      </svg>
      {t('general.appName')}
    </span>
  );
}
