import { ImagePlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadImage } from '@/api/files';
import { FileButton, IMAGE_MEDIA_TYPES } from '@/components/FileButton';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/hooks/useToast';
import { createImageEdit, MARKDOWN_FORMATS, type TextEdit } from './markdownFormats';

export function MarkdownToolbar({ onEdit }: { onEdit(edit: TextEdit): void }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const upload = useUploadImage();

  function insertImage(file: File): void {
    upload.mutate(file, {
      onSuccess: ({ url }) => onEdit(createImageEdit(url)),
      onError: (error) => showError(error),
    });
  }

  return (
    <div className="flex items-center gap-0.5 rounded-t-control border border-b-0 border-input-border bg-page p-1.5">
      {MARKDOWN_FORMATS.map(({ name, icon, edit }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`news.formats.${name}`)}
          onClick={() => onEdit(edit)}
        />
      ))}
      <FileButton
        variant="outline"
        size="small"
        className="ml-auto"
        icon={ImagePlus}
        accept={IMAGE_MEDIA_TYPES}
        isBusy={upload.isPending}
        onFile={insertImage}
      >
        {t('news.formats.image')}
      </FileButton>
    </div>
  );
}
