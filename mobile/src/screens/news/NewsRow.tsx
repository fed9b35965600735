import { formatRelativeDay } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NewsSummary } from '../../api/generated/types.gen';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/photos/Photo';

const THUMBNAIL_SIZE = 68;

export function NewsRow({ item, onPress }: { item: NewsSummary; onPress(): void }): ReactNode {
  const thumbnail = item.imageUrl ? (
    <Photo isThumbnail photo={{ url: item.imageUrl }} style={styles.thumbnail} />
  ) : (
    <IconTile icon="campaign" tone="accent" size={THUMBNAIL_SIZE} />
  );
  return (
    <ListRow
      title={item.title}
      subtitle={formatRelativeDay(item.publishedAt)}
      leading={thumbnail}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE } });
