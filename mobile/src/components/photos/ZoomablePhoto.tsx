import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../constants/layout';
import { useImageSource, type PhotoReference } from '../../hooks/useImageSource';
import { createZoomGesture } from './createZoomGesture';

interface ZoomablePhotoProps {
  photo: PhotoReference;
  onSwipe(step: 1 | -1): void;
}

/** Give it a `key` per photo: the zoom and `onSwipe` are fixed at mount. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactNode {
  const source = useImageSource(photo);
  const viewport = useWindowDimensions();
  const [{ gesture, scale, translation }] = useState(() => createZoomGesture(viewport, onSwipe));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={layout.fill}>
        <Animated.View
          style={[layout.fill, { transform: [...translation.getTranslateTransform(), { scale }] }]}
        >
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            style={layout.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
