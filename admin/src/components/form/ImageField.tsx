import { getErrorText } from '@mohir-usta/common/apiErrors';
import { MAX_PHOTO_BYTES } from '@mohir-usta/common/limits';
import { ImagePlus, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUploadImage } from '@/api/files';
import { Button } from '../Button';
import { FileButton, IMAGE_MEDIA_TYPES } from '../FileButton';
import { Thumbnail } from '../Thumbnail';
import { Field, type FieldProps } from './Field';

/** Uploads the chosen image at once. The form's value is its URL, or null. */
export function ImageField({
  isOptional,
  ...fieldProps
}: FieldProps & { isOptional?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { name } = fieldProps;
  const { setError, clearErrors } = useFormContext();
  const { field } = useController({
    name,
    rules: { required: !isOptional && t('general.image.required') },
  });
  const upload = useUploadImage();

  function uploadImage(file: File): void {
    if (file.size > MAX_PHOTO_BYTES)
      return setError(name, { message: t('errors.payload_too_large') });
    clearErrors(name);
    upload.mutate(file, {
      onSuccess: ({ url }) => field.onChange(url),
      onError: (error) => setError(name, { message: getErrorText(error) }),
    });
  }

  return (
    <Field hint={t('general.image.hint')} {...fieldProps}>
      {(attributes) => (
        <div className="flex items-center gap-3">
          <Thumbnail fileUrl={field.value} className="size-20" />
          {!field.value && (
            <span className="grid size-20 place-items-center rounded-xl border border-dashed border-primary bg-primary-tint">
              <ImagePlus size={26} />
            </span>
          )}
          <FileButton
            {...attributes}
            variant="outline"
            icon={Upload}
            accept={IMAGE_MEDIA_TYPES}
            isBusy={upload.isPending}
            onFile={uploadImage}
          >
            {t(field.value ? 'general.image.replace' : 'general.image.choose')}
          </FileButton>
          {isOptional && field.value && (
            <Button variant="dangerOutline" onClick={() => field.onChange(null)}>
              {t('general.image.remove')}
            </Button>
          )}
        </div>
      )}
    </Field>
  );
}
