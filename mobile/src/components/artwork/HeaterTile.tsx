import { colors, type ColorName } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/layout';
import { Heater } from './Heater';

interface HeaterTileProps {
  size?: number;
  fill?: ColorName;
  borderRadius?: number;
}

/** The picture of a product. */
export function HeaterTile({
  size = 48,
  fill = 'imageBackground',
  borderRadius = radii.tile,
}: HeaterTileProps): ReactNode {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      <Heater height={size * 0.86} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
});
