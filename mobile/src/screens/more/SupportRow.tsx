import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadReplyCount } from '../../api/chat';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';

export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadReplyCount();
  return (
    <ListRow
      title={t('account.support')}
      subtitle={unreadCount > 0 ? undefined : t('more.supportHint')}
      leading={<IconTile icon="support-agent" tone="accent" size={36} />}
      trailing={
        unreadCount > 0 ? (
          <Chip
            tone={{ text: 'primary', fill: 'accent' }}
            label={t('chat.unreadCount', { count: unreadCount })}
          />
        ) : (
          <Icon name="chevron-right" color="textSecondary" />
        )
      }
      onPress={() => navigation.navigate('SupportChat')}
    />
  );
}
