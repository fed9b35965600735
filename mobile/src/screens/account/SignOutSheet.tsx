import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useSessionStore } from '../../store/SessionProvider';
import { useQueuedItems } from '../../store/submissions/submissionHooks';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const sessionStore = useSessionStore();
  const unsentCount = useQueuedItems().length;
  return (
    <ConfirmSheet
      isDestructive
      title={t('account.signOut.title')}
      text={t('account.signOut.text')}
      confirmLabel={t('account.signOut.confirm')}
      onConfirm={sessionStore.signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="pending"
          icon="cloud-off"
          text={t('account.signOut.unsentWarning', { count: unsentCount })}
        />
      )}
    </ConfirmSheet>
  );
}
