import { formatDateTime } from '@mohir-usta/common/dates';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Installation } from '../../api/generated/types.gen';
import { useInstallation } from '../../api/installations';
import { BonusCard } from '../../components/BonusCard';
import { Notice } from '../../components/Notice';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SupportButton } from '../../components/SupportButton';
import { Timeline, type TimelineStep } from '../../components/Timeline';
import type { AppScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/accountContext';
import { InstallationStateChip } from './InstallationStateChip';
import { ReplaceDraftButton } from './ReplaceDraftButton';
import { SerialCard } from './SerialCard';

function listSteps({ state, submittedAt, reviewedAt }: Installation, t: TFunction): TimelineStep[] {
  const submitted: TimelineStep = {
    state: 'done',
    title: t('installations.steps.submitted'),
    caption: formatDateTime(submittedAt),
  };
  const caption = reviewedAt ? formatDateTime(reviewedAt) : t('installations.steps.reviewCaption');
  switch (state) {
    case 'pending':
      return [
        submitted,
        { state: 'current', title: t('installations.steps.review'), caption },
        {
          state: 'upcoming',
          title: t('installations.steps.credit'),
          icon: 'account-balance-wallet',
        },
      ];
    case 'approved':
      return [
        submitted,
        { state: 'done', title: t('installations.steps.approved'), caption },
        { state: 'done', title: t('installations.steps.credited'), icon: 'account-balance-wallet' },
      ];
    case 'rejected':
      return [submitted, { state: 'failed', title: t('installations.steps.rejected'), caption }];
  }
}

export function InstallationScreen({
  navigation,
  route,
}: AppScreenProps<'Installation'>): ReactNode {
  const { t } = useTranslation();
  const { scanDraft } = useAccount();
  const query = useInstallation(route.params.id);

  async function resubmitInstallation({ serial, productId }: Installation): Promise<void> {
    await scanDraft.resetDraft(serial);
    await scanDraft.updateDraft({ productId });
    navigation.navigate('ScanForm');
  }

  return (
    <Screen
      title={query.data?.modelName ?? t('installations.detailTitle')}
      headerTrailing={query.data && <InstallationStateChip state={query.data.state} />}
      query={query}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(installation) => (
            <>
              {installation.rejectReason !== null && (
                <Notice
                  tone="danger"
                  title={t('installations.rejectReason')}
                  text={installation.rejectReason}
                />
              )}
              <PhotoGallery photos={installation.photoUrls.map((url) => ({ url }))} />
              <SerialCard serial={installation.serial} />
              <BonusCard bonus={installation} totalLabel={t('installations.total')} />
              <Timeline steps={listSteps(installation, t)} />
              {installation.state === 'rejected' && (
                <ReplaceDraftButton
                  icon="refresh"
                  label={t('installations.resubmit')}
                  onReplace={() => resubmitInstallation(installation)}
                />
              )}
              <SupportButton serial={installation.serial} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
