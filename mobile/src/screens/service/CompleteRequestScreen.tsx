import { MAX_NOTE_LENGTH } from '@mohir-usta/common/limits';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssignedRequests, useCompleteRequest } from '../../api/serviceRequests';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../services/dependencies';
import { useAccount } from '../../store/accountContext';
import { ProblemCard } from './ProblemCard';

export function CompleteRequestScreen({
  navigation,
  route,
}: AppScreenProps<'CompleteServiceRequest'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const { photoStorage } = useDependencies();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const drafts = useAccount().completionDrafts;
  const { data: requests } = useAssignedRequests();
  const request = requests?.find((item) => item.id === id);
  const { mutate, error, isPending } = useCompleteRequest();
  const { control, handleSubmit } = useForm({ defaultValues: drafts.getDraft(id) });
  const { field: photoField, fieldState: photoState } = useController({
    control,
    name: 'photoNames',
    rules: { required: t('service.complete.photoRequired') },
  });

  // The request's own screen shows the outcome: completed here, or cancelled or released meanwhile.
  const hasOutcome = requests !== undefined && request?.state !== 'taken' && !isPending;
  useEffect(() => {
    if (hasOutcome && isFocused) navigation.popTo('ServiceRequest', { id });
  }, [hasOutcome, isFocused, navigation, id]);

  function setPhotoNames(photoNames: string[]): void {
    photoField.onChange(photoNames);
    void drafts.updateDraft(id, { photoNames });
  }

  function removePhoto(photoName: string): void {
    if (isPending) return;
    setPhotoNames([]);
    photoStorage.deletePhoto(photoName);
  }

  const completeRequest = handleSubmit(({ photoNames: [photoName], note }) => {
    if (!photoName) return;
    mutate(
      { id, note, photo: photoStorage.getUploadFile(photoName) },
      { onSuccess: () => showToast({ title: t('service.complete.done') }) },
    );
  });

  return (
    <Screen
      title={t('service.complete.title')}
      footer={
        <>
          {isOnline ? (
            <ErrorNotice error={error} />
          ) : (
            <Notice tone="pending" icon="cloud-off" text={t('service.complete.offline')} />
          )}
          <Button
            label={t('service.complete.submit')}
            isBusy={isPending}
            onPress={completeRequest}
          />
        </>
      }
    >
      <ScrollBody>
        <PhotoField
          label={t('service.complete.photo')}
          hint={t('service.complete.photoHint')}
          errorText={photoState.error?.message}
          photoNames={photoField.value}
          maxCount={1}
          onPickingChange={(isPickingPhoto) => drafts.updateDraft(id, { isPickingPhoto })}
          onPicked={setPhotoNames}
          onRemove={removePhoto}
        />
        <TextField
          multiline
          control={control}
          name="note"
          label={t('service.complete.note')}
          placeholder={t('service.complete.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          readOnly={isPending}
          rules={{ validate: (note) => note.trim() !== '' || t('service.complete.noteRequired') }}
          onChangeText={(note) => drafts.updateDraft(id, { note })}
        />
        {request && <ProblemCard request={request} />}
      </ScrollBody>
    </Screen>
  );
}
