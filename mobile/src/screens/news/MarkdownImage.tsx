import { colors } from '@mohir-usta/common/colors';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/layout';
import { useImageSource } from '../../hooks/useImageSource';

const INITIAL_ASPECT_RATIO = 16 / 9;

/** An uploaded image at full width. Unlike `Photo`, it is never cropped: it may be a diagram. */
export function MarkdownImage({ url, alt }: { url: string; alt: string }): ReactNode {
  const source = useImageSource({ url });
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  return (
    <Image
      source={source}
      accessible={alt !== ''}
      accessibilityLabel={alt}
      onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radii.card, backgroundColor: colors.divider },
});
