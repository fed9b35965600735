import { getErrorText } from '@mohir-usta/common/apiErrors';
import { colors } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useUpdateProfile } from '../../api/currentUser';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../hooks/useToast';
import { useCurrentUser } from '../../store/accountContext';

export function PushSwitchRow(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateProfile();

  function savePushEnabled(pushEnabled: boolean): void {
    mutate(
      { pushEnabled },
      { onError: (error) => showToast({ tone: 'danger', title: getErrorText(error) }) },
    );
  }

  return (
    <ListRow
      title={t('more.push.title')}
      subtitle={t('more.push.hint')}
      leading={<IconTile icon="notifications-active" tone="neutral" size={36} />}
      trailing={
        <Switch
          aria-label={t('more.push.title')}
          value={isPending ? variables.pushEnabled : user.pushEnabled}
          disabled={isPending}
          trackColor={{ false: colors.inputBorder, true: colors.success }}
          thumbColor={colors.card}
          onValueChange={savePushEnabled}
        />
      }
    />
  );
}
