import { colors } from '@mohir-usta/common/colors';
import { formatTime } from '@mohir-usta/common/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Photo } from '../../components/photos/Photo';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/layout';
import type { PhotoReference } from '../../hooks/useImageSource';
import type { ChatItem, DeliveryState } from './useChatItems';

const DELIVERY_ICONS: Record<DeliveryState, IconName> = {
  waiting: 'cloud-off',
  sending: 'schedule',
  sent: 'done',
  failed: 'error-outline',
};

function MessagePhoto({ photo }: { photo: PhotoReference }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('chat.openPhoto')} onPress={() => setIsOpen(true)}>
        <Photo isThumbnail photo={photo} style={styles.photo} />
      </Touchable>
      {isOpen && <PhotoViewer photos={[photo]} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DeliveryStatus({ state, time }: { state: DeliveryState; time: string }): ReactNode {
  const { t } = useTranslation();
  const label = t(`chat.delivery.${state}`);
  return (
    <View accessible role="img" aria-label={`${label}, ${time}`} style={styles.status}>
      <Text variant="small" color="onPrimaryMuted">
        {state === 'sent' ? time : label}
      </Text>
      <Icon name={DELIVERY_ICONS[state]} size={15} color="onPrimaryMuted" />
    </View>
  );
}

export function MessageBubble({ item }: { item: ChatItem }): ReactNode {
  const { text, photo, createdAt, authorName, deliveryState } = item;
  const isReply = deliveryState === undefined;
  return (
    <View style={[styles.bubble, isReply ? styles.reply : styles.own, photo && styles.withPhoto]}>
      {isReply && (
        <Text variant="small" color="accentText" numberOfLines={1}>
          {authorName}
        </Text>
      )}
      {photo && <MessagePhoto photo={photo} />}
      {text !== '' && (
        <Text selectable color={isReply ? 'text' : 'onPrimary'}>
          {text}
        </Text>
      )}
      {isReply ? (
        <Text variant="small" color="textSecondary" align="right">
          {formatTime(createdAt)}
        </Text>
      ) : (
        <DeliveryStatus state={deliveryState} time={formatTime(createdAt)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withPhoto: { width: 228 },
  photo: { aspectRatio: 1, marginVertical: spacing.xs, borderRadius: radii.tile },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
});
