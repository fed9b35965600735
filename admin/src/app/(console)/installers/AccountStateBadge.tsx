import { ACCOUNT_STATE_TONES } from '@mohir-usta/common/labels/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountState } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';

export function AccountStateBadge({ state }: { state: AccountState }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={ACCOUNT_STATE_TONES[state]}>{t(`accountState.${state}`)}</Badge>;
}
