import { clsx } from 'clsx';
import { ImageOff, LoaderCircle } from 'lucide-react';
import { useState, type PointerEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';

const ZOOM_FACTOR = 3;

interface PhotoViewportProps {
  photoUrl: string | undefined;
  label: string;
  rotationDegrees: number;
  isZoomed: boolean;
  onToggleZoom(): void;
  /** Called once the photo is decoded and drawn. */
  onShown(): void;
}

/** While zoomed, it magnifies the area under the pointer. */
export function PhotoViewport(props: PhotoViewportProps): ReactNode {
  const { photoUrl, label, rotationDegrees, isZoomed, onToggleZoom, onShown } = props;
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [zoomOrigin, setZoomOrigin] = useState('center');

  function moveZoomOrigin({ currentTarget, clientX, clientY }: PointerEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    setZoomOrigin(`${clientX - left}px ${clientY - top}px`);
  }

  function reportAfterNextFrame(): void {
    requestAnimationFrame(() => {
      setStatus('shown');
      onShown();
    });
  }

  if (status === 'failed') {
    return (
      <div
        role="alert"
        className="flex min-h-0 flex-1 flex-col items-center justify-center gap-3 rounded-xl bg-divider p-4 text-center font-semibold"
      >
        <ImageOff size={36} className="text-text-secondary" />
        {t('installations.photoFailed')}
        <Button variant="outline" onClick={() => setStatus('loading')}>
          {t('general.retry')}
        </Button>
      </div>
    );
  }
  return (
    <div
      onClick={onToggleZoom}
      onPointerMove={moveZoomOrigin}
      className={clsx(
        'relative grid min-h-0 flex-1 place-items-center overflow-hidden rounded-xl bg-image-background',
        isZoomed ? 'cursor-zoom-out' : 'cursor-zoom-in',
      )}
    >
      {status === 'loading' && (
        <span role="status" aria-label={t('general.loading')}>
          <LoaderCircle size={32} className="animate-spin text-accent" />
        </span>
      )}
      <div
        className="absolute inset-0 [container-type:size]"
        style={{ scale: isZoomed ? ZOOM_FACTOR : 1, transformOrigin: zoomOrigin }}
      >
        <img
          src={photoUrl}
          alt={label}
          draggable={false}
          onLoad={({ currentTarget }) =>
            currentTarget.decode().then(reportAfterNextFrame, () => setStatus('failed'))
          }
          onError={() => setStatus('failed')}
          style={{ rotate: `${rotationDegrees}deg` }}
          className={clsx(
            'absolute top-1/2 left-1/2 max-w-none -translate-1/2 object-contain',
            rotationDegrees % 180 === 0 ? 'size-full' : 'h-[100cqw] w-[100cqh]',
          )}
        />
      </div>
    </div>
  );
}
