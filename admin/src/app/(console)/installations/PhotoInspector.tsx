import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Thumbnail } from '@/components/Thumbnail';

export function PhotoInspector({ photoUrls }: { photoUrls: string[] }): ReactNode {
  const { t } = useTranslation();
  const [photoIndex, setPhotoIndex] = useState(0);
  return (
    <Card className="flex min-w-0 flex-1 flex-col gap-4 p-4">
      <img
        src={photoUrls[photoIndex]}
        alt={t('installations.photo', { number: photoIndex + 1 })}
        className="min-h-0 flex-1 rounded-xl bg-image-background object-contain"
      />
      <div className="flex gap-3">
        {photoUrls.map((photoUrl, index) => (
          <button
            key={photoUrl}
            type="button"
            aria-label={t('installations.photo', { number: index + 1 })}
            aria-pressed={index === photoIndex}
            onClick={() => setPhotoIndex(index)}
            className="rounded-xl ring-accent aria-pressed:ring-2"
          >
            <Thumbnail fileUrl={photoUrl} className="size-14 xl:size-22" />
          </button>
        ))}
      </div>
    </Card>
  );
}
