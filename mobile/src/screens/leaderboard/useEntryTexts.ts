import { formatNumber } from '@mohir-usta/common/amounts';
import { useTranslation } from 'react-i18next';
import type { LeaderboardEntry } from '../../api/generated/types.gen';
import { useCurrentUser } from '../../store/accountContext';

interface EntryTexts {
  isCurrentUser: boolean;
  name: string;
  countText: string;
  accessibilityLabel: string;
}

export function useEntryTexts({ userId, fullName, rank, count }: LeaderboardEntry): EntryTexts {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === userId;
  const name = isCurrentUser ? t('program.leaderboard.you') : fullName;
  return {
    isCurrentUser,
    name,
    countText: t('program.installationCount', { value: formatNumber(count) }),
    accessibilityLabel: t('program.leaderboard.entry', { rank, name, count }),
  };
}
