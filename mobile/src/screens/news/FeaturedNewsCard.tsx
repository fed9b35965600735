import { formatRelativeDay } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NewsSummary } from '../../api/generated/types.gen';
import { Card } from '../../components/Card';
import { Photo } from '../../components/photos/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/layout';

export function FeaturedNewsCard({
  item,
  onPress,
}: {
  item: NewsSummary;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.container}>
      <Card style={styles.card}>
        {item.imageUrl !== null && <Photo photo={{ url: item.imageUrl }} style={styles.cover} />}
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDay(item.publishedAt)}
          </Text>
          <Text variant="heading" color="primary">
            {item.title}
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {item.excerpt}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  card: { padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: 16 / 9, borderRadius: 0 },
  texts: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.md },
});
