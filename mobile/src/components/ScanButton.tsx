import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../navigation/useOpenTab';
import { Button } from './Button';

/** The next action of every empty state that an installation would fill. */
export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Button
      icon="qr-code-scanner"
      label={t('installations.empty.action')}
      onPress={() => openTab('Scan')}
    />
  );
}
