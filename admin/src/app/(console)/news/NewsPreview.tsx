import { formatDateTime } from '@mohir-usta/common/dates';
import { Smartphone } from 'lucide-react';
import { useId, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NewsInput } from '@/api/generated/types.gen';
import { MarkdownBody } from './MarkdownBody';

/** Shows the surrounding form's values at a phone's width. */
export function NewsPreview({ publishedAt }: { publishedAt?: string | null }): ReactNode {
  const { t } = useTranslation();
  const labelId = useId();
  const [openedAt] = useState(Date.now);
  const { title, bodyMd = '', imageUrl } = useWatch<NewsInput>();

  return (
    <div className="flex flex-col gap-1.5">
      <span id={labelId} className="text-sm font-semibold">
        {t('news.preview.label')}
      </span>
      <section
        aria-labelledby={labelId}
        tabIndex={0}
        className="h-0 grow overflow-y-auto rounded-3xl border-4 border-primary bg-page p-4"
      >
        {title || bodyMd || imageUrl ? (
          <article className="flex flex-col gap-3 wrap-anywhere">
            {imageUrl && (
              <img
                src={imageUrl}
                alt=""
                className="aspect-video w-full rounded-[20px] object-cover"
              />
            )}
            <p className="text-sm text-text-secondary">{formatDateTime(publishedAt ?? openedAt)}</p>
            <p className="text-2xl leading-7.5 font-extrabold tracking-tight text-primary">
              {title}
            </p>
            <MarkdownBody bodyMd={bodyMd} />
          </article>
        ) : (
          <div className="flex h-full flex-col items-center justify-center gap-3 px-6 text-center text-text-secondary">
            <Smartphone size={36} />
            {t('news.preview.empty')}
          </div>
        )}
      </section>
    </div>
  );
}
