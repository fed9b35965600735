import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { layout, radii } from '../../constants/layout';
import { useImageSource } from '../../hooks/useImageSource';

/** The list's cached thumbnail shows until the full image loads, and while offline. */
export function GiftPhoto({ imageUrl }: { imageUrl: string }): ReactNode {
  const source = useImageSource({ url: imageUrl });
  return (
    <View style={styles.frame}>
      <Photo isThumbnail photo={{ url: imageUrl }} style={layout.fill} />
      <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.35, borderRadius: radii.hero, overflow: 'hidden' },
});
