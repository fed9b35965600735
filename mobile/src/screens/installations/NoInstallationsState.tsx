import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanButton } from '../../components/ScanButton';
import { StateView } from '../../components/StateView';

export function NoInstallationsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      subject="heater"
      title={t('installations.empty.title')}
      text={t('installations.empty.text')}
    >
      <ScanButton />
    </StateView>
  );
}
