import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/routes';

export function SupportButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="outline"
      icon="support-agent"
      label={t('wallet.contactSupport')}
      onPress={() => navigation.navigate('SupportChat')}
    />
  );
}
