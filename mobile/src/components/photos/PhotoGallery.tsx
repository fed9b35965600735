import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, radii } from '../../constants/layout';
import type { PhotoReference } from '../../hooks/useImageSource';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

/** A row of photos, each of which opens the full-screen viewer. */
export function PhotoGallery({ photos }: { photos: PhotoReference[] }): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isSingle = photos.length === 1;
  return (
    <View style={layout.row}>
      {photos.map((photo, index) => (
        <Touchable
          key={index}
          aria-label={t('photos.open', { number: index + 1 })}
          onPress={() => setOpenIndex(index)}
          style={layout.fill}
        >
          <Photo
            photo={photo}
            isThumbnail={!isSingle}
            style={[styles.photo, isSingle && styles.singlePhoto]}
          />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { height: 150, borderRadius: radii.card },
  singlePhoto: { height: 220 },
});
