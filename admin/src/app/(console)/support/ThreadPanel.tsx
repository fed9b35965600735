import { formatInstallerName } from '@mohir-usta/common/names';
import { formatPhone } from '@mohir-usta/common/phone';
import { UserX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstaller } from '@/api/installers';
import { Avatar } from '@/components/Avatar';
import { QueryContent } from '@/components/QueryContent';
import { RecordSummary } from '@/components/RecordSummary';
import { StateView } from '@/components/StateView';
import { AccountStateBadge } from '../installers/AccountStateBadge';
import { InstallerSummary } from './InstallerSummary';
import { MessageLog } from './MessageLog';

interface ThreadPanelProps {
  threadId: string;
  /** The reply form. */
  children: ReactNode;
}

export function ThreadPanel({ threadId, children }: ThreadPanelProps): ReactNode {
  const { t } = useTranslation();
  const installerQuery = useInstaller(threadId);

  if (installerQuery.data?.accountState === 'deleted') {
    return (
      <StateView
        icon={UserX}
        tone="neutral"
        title={t('support.thread.deletedTitle')}
        text={t('support.thread.deletedText')}
      />
    );
  }
  return (
    <QueryContent query={installerQuery}>
      {(installer) => (
        <>
          <div className="flex min-w-0 flex-1 flex-col">
            <div className="flex items-center justify-between gap-3 border-b px-4 py-3">
              <RecordSummary
                title={formatInstallerName(installer.fullName)}
                href={`/installers/${installer.id}`}
                caption={`${formatPhone(installer.phone)} · ${installer.regionName}`}
                leading={<Avatar fullName={installer.fullName} />}
              />
              <AccountStateBadge state={installer.accountState} />
            </div>
            <MessageLog threadId={threadId} />
            {children}
          </div>
          <InstallerSummary installer={installer} />
        </>
      )}
    </QueryContent>
  );
}
