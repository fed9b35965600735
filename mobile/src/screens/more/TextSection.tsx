import type { Tone } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';

interface TextSectionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  items: readonly string[];
  isNumbered?: boolean;
}

/** A card with a heading and a list, for the rules and the policy. */
export function TextSection({
  icon,
  tone = 'accent',
  title,
  items,
  isNumbered,
}: TextSectionProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconTile icon={icon} tone={tone} size={36} />
        <Text role="heading" variant="bodyHeavy" color="primary" style={layout.fill}>
          {title}
        </Text>
      </View>
      {items.map((item, index) => (
        <View key={item} style={styles.item}>
          <Text aria-hidden={!isNumbered} variant="bodyStrong" color="textSecondary">
            {isNumbered ? `${index + 1}.` : '•'}
          </Text>
          <Text style={layout.fill}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.sm },
});
