import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminServiceRequest } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';

export function CompletionSection({ request }: { request: AdminServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const { completedPhotoUrl, note } = request;
  if (!completedPhotoUrl) return null;
  return (
    <Section title={t('service.completion.title')}>
      <Card className="p-4">
        <a href={completedPhotoUrl} target="_blank" rel="noreferrer" className="block">
          <img
            src={completedPhotoUrl}
            alt={t('service.completion.photo')}
            className="h-72 w-full rounded-xl bg-image-background object-contain"
          />
        </a>
        <p className="mt-3 text-sm text-text-secondary">{t('service.completion.note')}</p>
        <p className="wrap-anywhere whitespace-pre-line">{note}</p>
      </Card>
    </Section>
  );
}
