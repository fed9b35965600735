import { colors } from '@mohir-usta/common/colors';
import { getThumbnailUrl } from '@mohir-usta/common/files';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, radii } from '../../constants/layout';
import { useImageSource, type PhotoReference } from '../../hooks/useImageSource';
import { Icon } from '../Icon';

interface PhotoProps {
  photo: PhotoReference;
  /** Loads the server's 320-pixel copy. */
  isThumbnail?: boolean;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** A cropped photo. The icon behind it shows until it loads, and offline if it is not cached. */
export function Photo({ photo, isThumbnail, style }: PhotoProps): ReactNode {
  const source = useImageSource(
    isThumbnail && 'url' in photo ? { url: getThumbnailUrl(photo.url) } : photo,
  );
  return (
    <View style={[layout.centered, styles.frame, style]}>
      <Icon name="image" color="inputBorder" />
      <Image
        source={source}
        recyclingKey={source.uri}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.tile, backgroundColor: colors.divider, overflow: 'hidden' },
});
