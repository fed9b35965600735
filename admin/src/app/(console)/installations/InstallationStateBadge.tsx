import { INSTALLATION_STATE_TONES } from '@mohir-usta/common/labels/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallationState } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';

export function InstallationStateBadge({ state }: { state: InstallationState }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={INSTALLATION_STATE_TONES[state]}>{t(`installationState.${state}`)}</Badge>;
}
