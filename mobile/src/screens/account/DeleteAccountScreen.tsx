import { formatUzs } from '@mohir-usta/common/amounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionPreview } from '../../api/accountDeletion';
import type { DeletionPreview } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { ValueRow } from '../../components/ValueRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueuedItems } from '../../store/submissions/submissionHooks';
import { PolicySection } from '../more/PolicySection';
import { DeleteAccountSheet } from './DeleteAccountSheet';

function DeletionEffects({ preview }: { preview: DeletionPreview }): ReactNode {
  const { t } = useTranslation();
  const { availableUzs, pendingUzs, blockers } = preview;
  const unsentCount = useQueuedItems().length;
  return (
    <>
      {blockers.length > 0 ? (
        <Notice
          tone="pending"
          icon="hourglass-top"
          title={t('account.deletion.blockedTitle')}
          text={blockers.map((blocker) => t(`account.deletion.blockers.${blocker}`)).join('\n\n')}
        />
      ) : (
        <Notice tone="danger" text={t('account.deletion.warning')} />
      )}
      <SectionLabel title={t('account.deletion.losses')} />
      <RowGroup>
        <ValueRow label={t('account.deletion.balance')} value={formatUzs(availableUzs)} />
        <ValueRow label={t('account.deletion.pendingBonus')} value={formatUzs(pendingUzs)} />
        {unsentCount > 0 && (
          <ValueRow label={t('account.deletion.unsentCount')} value={String(unsentCount)} />
        )}
      </RowGroup>
      <PolicySection name="erasedData" tone="danger" />
      <PolicySection name="retainedData" tone="neutral" />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The confirmation states the balance, so a cached one is not enough.
  const isPreviewCurrent = useIsOnline() && query.isSuccess && !query.isFetching;

  return (
    <Screen
      title={t('account.deletion.action')}
      query={query}
      footer={
        query.data && (
          <Button
            variant="danger"
            icon="delete-forever"
            label={t('account.deletion.action')}
            isDisabled={!isPreviewCurrent || query.data.blockers.length > 0}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(preview) => <DeletionEffects preview={preview} />}
        </QueryContent>
      </ScrollBody>
      {isSheetOpen && query.data && (
        <DeleteAccountSheet
          availableUzs={query.data.availableUzs}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
