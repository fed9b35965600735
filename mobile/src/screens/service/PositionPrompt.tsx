import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { useDependencies } from '../../services/dependencies';
import type { DevicePosition } from './useDevicePosition';

/** Explains missing distances and starts the remedy. */
export function PositionPrompt({ position }: { position: DevicePosition }): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useDependencies();
  if (!position.failure) return null;

  const remedies = {
    denied: position.requestPermission,
    blocked: linkOpener.openSettings,
    unavailable: position.updatePosition,
  };
  return (
    <RowGroup>
      <MenuRow
        icon="location-off"
        tone="pending"
        title={t('service.position.title')}
        subtitle={t(`service.position.${position.failure}`)}
        onPress={remedies[position.failure]}
      />
    </RowGroup>
  );
}
