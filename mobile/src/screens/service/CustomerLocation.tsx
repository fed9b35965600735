import { formatCoordinates } from '@mohir-usta/common/coordinates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TakenServiceRequest } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../constants/layout';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDependencies } from '../../services/dependencies';
import { useCurrentUser } from '../../store/accountContext';
import { formatDistance } from './formatDistance';
import { RouteSheet } from './RouteSheet';

export function CustomerLocation({ request }: { request: TakenServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const { LocationMap } = useDependencies();
  const { regionName } = useCurrentUser();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { address, lat, lng, distanceKm } = request;
  const isMapVisible = LocationMap !== null && isOnline && !hasMapFailed;

  return (
    <Card style={styles.card}>
      {isMapVisible && (
        <View style={styles.map}>
          <LocationMap
            coordinates={{ lat, lng }}
            marker={<Icon name="place" size={48} color="accent" />}
            onLoadError={() => setHasMapFailed(true)}
          />
        </View>
      )}
      <View style={[!isCompact && layout.row, styles.details]}>
        <View style={!isCompact && layout.fill}>
          <Text selectable variant="bodyStrong">
            {address}
          </Text>
          <Text variant="caption" color="textSecondary">
            {distanceKm === null ? regionName : `${regionName} · ${formatDistance(distanceKm)}`}
          </Text>
          {!isMapVisible && (
            <Text selectable variant="captionStrong">
              {formatCoordinates(request)}
            </Text>
          )}
        </View>
        <Button
          variant="primary"
          icon="directions"
          label={t('service.route.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && <RouteSheet request={request} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 190 },
  details: { gap: spacing.md, padding: spacing.lg },
});
