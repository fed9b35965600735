import { colors, toneColors, type Tone } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { radii } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { Icon, type IconName } from '../Icon';
import { HeaterTile } from './HeaterTile';

const REGULAR_SIZE = 160;
/** Leaves room for the state's action on a small phone. */
const COMPACT_SIZE = 116;

export interface IllustrationProps {
  subject: IconName | 'heater';
  tone?: Tone;
}

/** The picture of an empty, error or result state: the heater, or a card that bears an icon. */
export function Illustration({ subject, tone = 'accent' }: IllustrationProps): ReactNode {
  const size = useIsCompactWidth() ? COMPACT_SIZE : REGULAR_SIZE;
  if (subject === 'heater')
    return <HeaterTile size={size} fill="accentBorder" borderRadius={radii.pill} />;

  const { text } = toneColors[tone];
  const toneColor = tone === 'accent' ? colors.accent : colors[text];
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={78} fill={toneColor} opacity={0.15} />
        <Rect
          x={44}
          y={34}
          width={76}
          height={94}
          rx={16}
          fill={colors.primary}
          transform="rotate(11 82 81)"
        />
        <Rect x={40} y={32} width={80} height={98} rx={16} fill={colors.card} />
        <Rect x={56} y={101} width={48} height={6} rx={3} fill={colors.border} />
        <Rect x={66} y={112} width={28} height={6} rx={3} fill={colors.accent} />
        <Path
          d="M23 60v12M17 66h12"
          stroke={colors.accent}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Circle cx={139} cy={98} r={4} fill={toneColor} />
      </Svg>
      <View style={[styles.icon, { top: size * 0.28 }]}>
        <Icon name={subject} size={size * 0.29} color={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
