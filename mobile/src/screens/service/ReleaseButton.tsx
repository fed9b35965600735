import { getErrorText } from '@mohir-usta/common/apiErrors';
import { MAX_NOTE_LENGTH } from '@mohir-usta/common/limits';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReleaseRequest } from '../../api/serviceRequests';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { useToast } from '../../hooks/useToast';
import { useOpenTab } from '../../navigation/useOpenTab';

export function ReleaseButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const openTab = useOpenTab();
  const { mutateAsync } = useReleaseRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { reason: '' } });
  const errorText = formState.errors.root?.message;

  // A release unmounts this component, so the callbacks of `mutate` might not run.
  const releaseRequest = handleSubmit(({ reason }) =>
    mutateAsync({ id: requestId, reason }).then(
      () => {
        showToast({ title: t('service.release.done') });
        openTab('Service');
      },
      (error: unknown) => setError('root', { message: getErrorText(error) }),
    ),
  );

  return (
    <>
      <Button
        variant="dangerText"
        label={t('service.release.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          isDestructive
          title={t('service.release.title')}
          text={t('service.release.text')}
          confirmLabel={t('service.release.confirm')}
          isBusy={formState.isSubmitting}
          onConfirm={releaseRequest}
          onClose={() => setIsSheetOpen(false)}
        >
          <TextField
            multiline
            control={control}
            name="reason"
            label={t('service.release.reason')}
            maxLength={MAX_NOTE_LENGTH}
            rules={{
              validate: (reason) => reason.trim() !== '' || t('service.release.reasonRequired'),
            }}
          />
          {errorText !== undefined && <Notice tone="danger" text={errorText} />}
        </ConfirmSheet>
      )}
    </>
  );
}
