import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/routes';
import { Button } from './Button';

/** `serial` starts the message with the installation that it is about. */
export function SupportButton({ serial }: { serial?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      variant="outline"
      icon="support-agent"
      label={t('general.contactSupport')}
      onPress={() => navigation.navigate('SupportChat', { serial })}
    />
  );
}
