import { colors } from '@mohir-usta/common/colors';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout, spacing } from '../../constants/layout';
import type { PhotoReference } from '../../hooks/useImageSource';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: PhotoReference[];
  initialIndex?: number;
  onClose(): void;
}

export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];

  function moveIndex(step: number): void {
    setIndex((index + step + photos.length) % photos.length);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={isScreenFocused}
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        {photo && <ZoomablePhoto key={index} photo={photo} onSwipe={moveIndex} />}
        <View style={[layout.spreadRow, styles.bar, { top: insets.top + spacing.sm }]}>
          <Text variant="button" color="onPrimary">{`${index + 1} / ${photos.length}`}</Text>
          <IconButton
            variant="onPrimary"
            icon="close"
            label={t('general.close')}
            onPress={onClose}
          />
        </View>
        {photos.length > 1 && (
          <View style={[layout.spreadRow, styles.bar, { bottom: insets.bottom + spacing.xl }]}>
            <IconButton
              variant="onPrimary"
              icon="chevron-left"
              label={t('photos.previous')}
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              variant="onPrimary"
              icon="chevron-right"
              label={t('photos.next')}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewfinder, overflow: 'hidden' },
  bar: { position: 'absolute', left: GUTTER, right: GUTTER },
});
