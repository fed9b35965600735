import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../services/dependencies';
import type { PhotoSource } from '../../services/photos/PhotoPicker';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

export interface PhotoSourceSheetProps {
  maxCount: number;
  /** Receives the names of the photos, which are already in `PhotoStorage`. */
  onPicked(photoNames: string[]): void;
  /** Awaited before the system picker opens and after it returns. */
  onPickingChange?(isPicking: boolean): Promise<void>;
  onClose(): void;
}

/** Stays open during the pick: iOS cannot present the picker while a modal is being dismissed. */
export function PhotoSourceSheet({
  maxCount,
  onPicked,
  onPickingChange,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { photoPicker, photoStorage, linkOpener, crashReporter } = useDependencies();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<'cameraDenied' | 'galleryDenied' | 'saveFailed' | null>(
    null,
  );

  async function pickPhotos(source: PhotoSource): Promise<void> {
    if (activeSource) return;
    setActiveSource(source);
    setFailure(null);
    await onPickingChange?.(true);
    try {
      const uris = await photoPicker.pickPhotos(source, maxCount);
      if (uris === 'permissionDenied') {
        setFailure(`${source}Denied`);
      } else if (uris.length > 0) {
        onPicked(await Promise.all(uris.map(photoStorage.savePhoto)));
        onClose();
      }
    } catch (error) {
      crashReporter.reportError(error);
      setFailure('saveFailed');
    }
    await onPickingChange?.(false);
    setActiveSource(null);
  }

  return (
    <Sheet title={t('photos.addTitle')} onClose={onClose}>
      {failure && (
        <Notice
          tone={failure === 'saveFailed' ? 'danger' : 'pending'}
          text={t(`photos.${failure}`)}
        />
      )}
      {failure && failure !== 'saveFailed' && (
        <Button
          icon="settings"
          label={t('general.openSettings')}
          onPress={linkOpener.openSettings}
        />
      )}
      <Button
        variant="primary"
        icon="photo-camera"
        label={t('photos.camera')}
        isBusy={activeSource === 'camera'}
        onPress={() => pickPhotos('camera')}
      />
      <Button
        variant="outline"
        icon="photo-library"
        label={t('photos.gallery')}
        isBusy={activeSource === 'gallery'}
        onPress={() => pickPhotos('gallery')}
      />
    </Sheet>
  );
}
