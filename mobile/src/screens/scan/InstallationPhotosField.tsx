import { MAX_INSTALLATION_PHOTO_COUNT } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/photos/PhotoField';
import { useDependencies } from '../../services/dependencies';
import { useAccount } from '../../store/accountContext';
import type { ScanFormValues } from './useScanForm';

export function InstallationPhotosField({
  control,
}: {
  control: Control<ScanFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { photoStorage } = useDependencies();
  const { scanDraft } = useAccount();
  const { field, fieldState } = useController({
    control,
    name: 'photoNames',
    rules: { required: t('scan.form.photosRequired') },
  });

  return (
    <PhotoField
      label={t('scan.form.photos')}
      hint={t('scan.form.photosHint')}
      errorText={fieldState.error?.message}
      photoNames={field.value}
      maxCount={MAX_INSTALLATION_PHOTO_COUNT}
      onPickingChange={(isPickingPhoto) => scanDraft.updateDraft({ isPickingPhoto })}
      onPicked={(photoNames) => field.onChange([...field.value, ...photoNames])}
      onRemove={(photoName) => {
        field.onChange(field.value.filter((name) => name !== photoName));
        photoStorage.deletePhoto(photoName);
      }}
    />
  );
}
