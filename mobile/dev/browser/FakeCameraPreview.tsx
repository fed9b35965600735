import { colors } from '@mohir-usta/common/colors';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { CameraPreviewProps } from '../../src/services/scanner/Scanner';

const FRAME_COUNT = 3;

/** Shows a label with a random serial. A click reports it as a camera would, once per frame. */
export function FakeCameraPreview({ isTorchOn, onBarcode }: CameraPreviewProps): ReactNode {
  const [serial] = useState(() => `PR80A${Math.floor(3_000_000 + Math.random() * 6_000_000)}`);
  const barWidths = [...serial.repeat(3)].map(
    (character, index) => 1 + ((character.charCodeAt(0) + index) % 4),
  );

  function reportFrames(): void {
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1)
      onBarcode({ type: 'code128', data: serial });
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: isTorchOn ? colors.inputBorder : colors.neutral },
      ]}
    >
      <Pressable
        role="button"
        aria-label="Sample barcode"
        onPress={reportFrames}
        style={styles.label}
      >
        <View style={styles.bars}>
          {barWidths.map((width, index) => (
            <View key={index} style={{ width, backgroundColor: colors.viewfinder }} />
          ))}
        </View>
        <Text>{`S/N ${serial}`}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    top: '31%',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    padding: 14,
    borderRadius: 6,
    backgroundColor: colors.page,
    transform: [{ rotate: '-2deg' }],
  },
  bars: { height: 54, flexDirection: 'row', gap: 3 },
});
