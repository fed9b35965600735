import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '../../components/photos/Photo';

export function GiftThumbnail({ imageUrl }: { imageUrl: string }): ReactNode {
  return <Photo isThumbnail photo={{ url: imageUrl }} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56 } });
