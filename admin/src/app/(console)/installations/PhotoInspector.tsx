import { RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/Thumbnail';
import { PhotoViewport } from './PhotoViewport';
import { useShortcuts } from './useShortcuts';

const INITIAL_VIEW = { photoIndex: 0, rotationDegrees: 0, isZoomed: false };

interface PhotoInspectorProps {
  photoUrls: string[];
  onPhotoShown(): void;
}

export function PhotoInspector({ photoUrls, onPhotoShown }: PhotoInspectorProps): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState(INITIAL_VIEW);
  const { photoIndex, rotationDegrees, isZoomed } = view;

  function showPhoto(index: number): void {
    setView({ ...INITIAL_VIEW, photoIndex: (index + photoUrls.length) % photoUrls.length });
  }

  function toggleZoom(): void {
    setView({ ...view, isZoomed: !isZoomed });
  }

  function rotatePhoto(): void {
    setView({ ...view, rotationDegrees: (rotationDegrees + 90) % 360 });
  }

  useShortcuts({
    ArrowLeft: () => showPhoto(photoIndex - 1),
    ArrowRight: () => showPhoto(photoIndex + 1),
    KeyZ: toggleZoom,
    KeyB: rotatePhoto,
  });

  return (
    <Card className="flex min-w-0 flex-1 flex-col gap-2 p-2 xl:gap-4 xl:p-4">
      <PhotoViewport
        key={photoIndex}
        photoUrl={photoUrls[photoIndex]}
        label={t('installations.photo', { number: photoIndex + 1 })}
        rotationDegrees={rotationDegrees}
        isZoomed={isZoomed}
        onToggleZoom={toggleZoom}
        onShown={onPhotoShown}
      />
      <div className="flex items-center gap-2 xl:gap-3">
        {photoUrls.map((photoUrl, index) => (
          <button
            key={photoUrl}
            type="button"
            aria-label={t('installations.photo', { number: index + 1 })}
            aria-pressed={index === photoIndex}
            onClick={() => showPhoto(index)}
            className="rounded-xl ring-accent aria-pressed:ring-2"
          >
            <Thumbnail fileUrl={photoUrl} className="size-14 min-[87.5rem]:size-22" />
          </button>
        ))}
        <div className="ml-auto flex">
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={t(isZoomed ? 'installations.zoomOut' : 'installations.zoomIn')}
            onClick={toggleZoom}
          />
          <IconButton icon={RotateCw} label={t('installations.rotate')} onClick={rotatePhoto} />
        </div>
      </div>
    </Card>
  );
}
