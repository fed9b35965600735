import { INSTALLATION_STATE_TONES } from '@mohir-usta/common/labels/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import type { InstallationSummary } from './useInstallationSummaries';

export function InstallationStateChip({ state }: Pick<InstallationSummary, 'state'>): ReactNode {
  const { t } = useTranslation();
  if (state === 'queued')
    return <Chip tone="neutral" icon="cloud-off" label={t('installations.queued')} />;
  if (state === 'refused')
    return <Chip tone="danger" icon="error-outline" label={t('installations.refused')} />;
  return <Chip tone={INSTALLATION_STATE_TONES[state]} label={t(`installationState.${state}`)} />;
}
