import { formatDateTime } from '@mohir-usta/common/dates';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BonusCard } from '../../components/BonusCard';
import { Notice } from '../../components/Notice';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Timeline } from '../../components/Timeline';
import { useStorageErrorHandler } from '../../hooks/useStorageErrorHandler';
import type { AppScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/accountContext';
import { useQueuedItems } from '../../store/submissions/submissionHooks';
import { DiscardButton } from './DiscardButton';
import { InstallationStateChip } from './InstallationStateChip';
import { ReplaceDraftButton } from './ReplaceDraftButton';
import { SerialCard } from './SerialCard';
import { summarizeQueuedItem } from './useInstallationSummaries';

/** The detail of an item in the upload queue. Once it is accepted, the server's record replaces it. */
export function QueuedInstallationScreen({
  navigation,
  route,
}: AppScreenProps<'QueuedInstallation'>): ReactNode {
  const { t } = useTranslation();
  const handleStorageError = useStorageErrorHandler();
  const { uploadQueue, scanDraft } = useAccount();
  const item = useQueuedItems().find(({ clientId }) => clientId === route.params.clientId);
  const acceptedId = uploadQueue.findAcceptedInstallation(route.params.clientId)?.id;

  useEffect(() => {
    if (acceptedId) navigation.replace('Installation', { id: acceptedId });
  }, [acceptedId, navigation]);

  if (!item) return null;
  const { state, photos } = summarizeQueuedItem(item);
  const refusalActions = (
    <>
      <ReplaceDraftButton
        icon="edit"
        label={t('installations.edit.action')}
        onReplace={() =>
          scanDraft
            .editQueuedItem(item)
            .then(() => navigation.replace('ScanForm'), handleStorageError)
        }
      />
      <DiscardButton
        onDiscard={() => uploadQueue.discardItem(item).then(navigation.goBack, handleStorageError)}
      />
    </>
  );

  return (
    <Screen
      title={item.modelName}
      headerTrailing={<InstallationStateChip state={state} />}
      footer={item.refusalCode && refusalActions}
    >
      <ScrollBody>
        {item.refusalCode && <Notice tone="danger" text={t(`errors.${item.refusalCode}`)} />}
        <PhotoGallery photos={photos} />
        <SerialCard serial={item.serial} />
        <BonusCard bonus={item.expectedBonus} totalLabel={t('scan.form.expectedBonus')} />
        {!item.refusalCode && (
          <Timeline
            steps={[
              {
                state: 'done',
                title: t('installations.steps.saved'),
                caption: formatDateTime(item.submittedAt),
              },
              {
                state: 'current',
                title: t('installations.steps.upload'),
                caption: t('installations.steps.uploadCaption'),
                icon: 'cloud-upload',
              },
              {
                state: 'upcoming',
                title: t('installations.steps.credit'),
                icon: 'account-balance-wallet',
              },
            ]}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
