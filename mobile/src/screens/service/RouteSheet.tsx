import { formatCoordinates } from '@mohir-usta/common/coordinates';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TakenServiceRequest } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import { useDependencies } from '../../services/dependencies';
import {
  createBrowserRouteUrl,
  listInstalledNavigationApps,
  type NavigationApp,
} from '../../services/linking/navigationApps';

const APP_ICONS: Record<
  NavigationApp['id'],
  Pick<ComponentProps<typeof MenuRow>, 'icon' | 'tone'>
> = {
  yandexNavigator: { icon: 'navigation', tone: 'pending' },
  yandexMaps: { icon: 'place', tone: 'accent' },
  twoGis: { icon: 'map', tone: 'success' },
  waze: { icon: 'directions-car', tone: 'info' },
  googleMaps: { icon: 'pin-drop', tone: 'info' },
  appleMaps: { icon: 'explore', tone: 'neutral' },
  defaultNavigator: { icon: 'directions', tone: 'neutral' },
};

interface RouteSheetProps {
  request: TakenServiceRequest;
  onClose(): void;
}

export function RouteSheet({ request, onClose }: RouteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useDependencies();
  const apps = useLoadedValue(() => listInstalledNavigationApps(linkOpener, request));
  const [hasFailed, setHasFailed] = useState(false);

  function openRoute(routeUrl: string): void {
    linkOpener.openUrl(routeUrl).then(onClose, () => setHasFailed(true));
  }

  return (
    <Sheet title={t('service.route.title')} onClose={onClose}>
      <Card>
        <Text selectable variant="bodyStrong">
          {request.address}
        </Text>
        <Text selectable color="textSecondary">
          {formatCoordinates(request)}
        </Text>
      </Card>
      {hasFailed && <Notice tone="danger" text={t('service.route.failed')} />}
      {apps === null && <Skeleton rowCount={2} />}
      {apps?.length === 0 && (
        <>
          <Notice
            tone="pending"
            title={t('service.route.noApps')}
            text={t('service.route.noAppsText')}
          />
          <Button
            icon="open-in-browser"
            label={t('service.route.openBrowser')}
            onPress={() => openRoute(createBrowserRouteUrl(request))}
          />
        </>
      )}
      {apps !== null && apps.length > 0 && (
        <RowGroup>
          {apps.map(({ id, routeUrl }) => (
            <MenuRow
              key={id}
              {...APP_ICONS[id]}
              title={t(`service.route.apps.${id}`)}
              subtitle={
                id === 'defaultNavigator' ? t('service.route.defaultNavigatorHint') : undefined
              }
              onPress={() => openRoute(routeUrl)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
