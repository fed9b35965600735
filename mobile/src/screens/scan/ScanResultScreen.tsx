import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import type { AppScreenProps } from '../../navigation/routes';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAccount } from '../../store/accountContext';
import { useQueuedItems } from '../../store/submissions/submissionHooks';
import { InstallationRow } from '../installations/InstallationRow';
import {
  summarizeInstallation,
  summarizeQueuedItem,
} from '../installations/useInstallationSummaries';

/** Follows the item as the queue sends it. */
function SubmissionOutcome({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const queuedItem = useQueuedItems().find((item) => item.clientId === clientId);
  const installation = useAccount().uploadQueue.findAcceptedInstallation(clientId);
  const summary = installation
    ? summarizeInstallation(installation)
    : queuedItem && summarizeQueuedItem(queuedItem);
  const row = <RowGroup>{summary && <InstallationRow summary={summary} />}</RowGroup>;

  if (installation) {
    return (
      <StateView
        subject="check-circle"
        tone="success"
        title={t('scan.result.sent.title')}
        text={t('scan.result.sent.text')}
      >
        {row}
      </StateView>
    );
  }
  if (summary?.state === 'queued') {
    return (
      <StateView
        subject="cloud-upload"
        tone="info"
        title={t('scan.result.queued.title')}
        text={t('scan.result.queued.text')}
      >
        {row}
      </StateView>
    );
  }
  const refusalCode = queuedItem?.refusalCode;
  return (
    <StateView
      subject="error-outline"
      tone="danger"
      title={t('installations.refused')}
      text={refusalCode ? t(`errors.${refusalCode}`) : undefined}
    >
      {row}
    </StateView>
  );
}

export function ScanResultScreen({ route }: AppScreenProps<'ScanResult'>): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen
      footer={
        <>
          <Button
            icon="qr-code-scanner"
            label={t('scan.result.scanNext')}
            onPress={() => openTab('Scan')}
          />
          <Button
            variant="outline"
            label={t('scan.result.goHome')}
            onPress={() => openTab('Home')}
          />
        </>
      }
    >
      <ScrollBody>
        <SubmissionOutcome clientId={route.params.clientId} />
      </ScrollBody>
    </Screen>
  );
}
