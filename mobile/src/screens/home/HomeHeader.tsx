import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeader } from '../../components/BrandHeader';
import { useCurrentUser } from '../../store/accountContext';
import { NotificationBell } from '../notifications/NotificationBell';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandHeader caption={t('home.greeting')} title={useCurrentUser().fullName}>
      <NotificationBell />
    </BrandHeader>
  );
}
