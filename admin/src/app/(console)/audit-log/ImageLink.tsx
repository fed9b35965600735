import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '@/components/TextLink';

export function ImageLink({ fileId }: { fileId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextLink href={`/api/v1/files/${fileId}`} target="_blank">
      {t('audit.values.openImage')}
    </TextLink>
  );
}
