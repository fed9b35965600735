'use client';

import { useParams } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallation } from '@/api/installations';
import { Page } from '@/components/Page';
import { DecisionFailures } from '../DecisionFailures';
import { InstallationStateBadge } from '../InstallationStateBadge';
import { ReviewPanel } from '../ReviewPanel';
import { useDecisions } from '../useDecisions';

export default function InstallationPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<{ id: string }>();
  const installation = useInstallation(id).data;
  const decisions = useDecisions();
  const sentDecisions = decisions.sentDecisions.filter(({ decision }) => decision.id === id);
  return (
    <Page
      title={installation?.serial ?? t('installations.unit')}
      subtitle={installation?.modelName}
      parent={{ href: '/installations', label: t('shell.pages.installations') }}
      actions={installation && <InstallationStateBadge state={installation.state} />}
    >
      <DecisionFailures decisions={{ ...decisions, sentDecisions }} />
      <ReviewPanel
        key={id}
        installationId={id}
        isSending={sentDecisions.some(({ status }) => status === 'sending')}
        onDecide={decisions.sendDecision}
      />
    </Page>
  );
}
