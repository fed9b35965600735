import { formatDateTime } from '@mohir-usta/common/dates';
import { formatPhone } from '@mohir-usta/common/phone';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadReplyCount } from '../../api/chat';
import { useCurrentUserQuery } from '../../api/currentUser';
import { BrandHeader } from '../../components/BrandHeader';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { Timeline } from '../../components/Timeline';
import type { AppScreenProps } from '../../navigation/routes';
import { useCurrentUser } from '../../store/accountContext';
import { NotificationBell } from '../notifications/NotificationBell';
import { AccountActionsMenu } from './AccountActionsMenu';

function AccountStateView(): ReactNode {
  const { t } = useTranslation();
  const { accountState, stateReason, createdAt } = useCurrentUser();

  if (accountState === 'pending') {
    return (
      <StateView
        subject="hourglass-top"
        title={t('account.pending.title')}
        text={t('account.pending.text')}
      >
        <Timeline
          steps={[
            {
              state: 'done',
              title: t('account.steps.registered'),
              caption: formatDateTime(createdAt),
            },
            { state: 'current', title: t('account.steps.review') },
            { state: 'upcoming', title: t('account.steps.ready'), icon: 'qr-code-scanner' },
          ]}
        />
      </StateView>
    );
  }
  const state = accountState === 'rejected' ? 'rejected' : 'blocked';
  return (
    <StateView
      subject={state === 'rejected' ? 'person-off' : 'lock'}
      tone="danger"
      title={t(`account.${state}.title`)}
      text={t(`account.${state}.text`)}
    >
      {stateReason !== null && (
        <Notice tone="danger" title={t('account.reason')} text={stateReason} />
      )}
    </StateView>
  );
}

/** Replaces the tabs for a pending, rejected or blocked account. */
export function AccountStateScreen({ navigation }: AppScreenProps<'AccountState'>): ReactNode {
  const { t } = useTranslation();
  const { fullName, phone } = useCurrentUser();
  const userQuery = useCurrentUserQuery();
  const unreadCount = useUnreadReplyCount();

  return (
    <Screen
      query={userQuery}
      header={
        <BrandHeader caption={formatPhone(phone)} title={fullName}>
          <NotificationBell />
        </BrandHeader>
      }
      footer={
        <Button
          variant="primary"
          icon="support-agent"
          label={
            unreadCount > 0
              ? `${t('account.support')} · ${t('chat.unreadCount', { count: unreadCount })}`
              : t('account.support')
          }
          onPress={() => navigation.navigate('SupportChat')}
        />
      }
    >
      <ScrollBody onRefresh={userQuery.refetch}>
        <AccountStateView />
        <Button
          variant="text"
          icon="refresh"
          label={t('account.checkState')}
          isBusy={userQuery.isFetching}
          onPress={userQuery.refetch}
        />
        <RowGroup>
          <MenuRow
            icon="rule"
            title={t('more.links.ProgramRules')}
            onPress={() => navigation.navigate('ProgramRules')}
          />
          <MenuRow
            icon="privacy-tip"
            title={t('more.links.PrivacyPolicy')}
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
        </RowGroup>
        <AccountActionsMenu />
      </ScrollBody>
    </Screen>
  );
}
