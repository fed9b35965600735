import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { cachePosition } from '../../api/serviceRequestCache';
import { usePermission } from '../../hooks/usePermission';
import { useDependencies } from '../../services/dependencies';

export interface DevicePosition {
  /** Why distances are missing. */
  failure: 'denied' | 'blocked' | 'unavailable' | null;
  updatePosition(): void;
  requestPermission(): Promise<void>;
}

/** Reads the position in the background whenever the screen comes to the front. */
export function useDevicePosition(): DevicePosition {
  const queryClient = useQueryClient();
  const { locationProvider } = useDependencies();
  const { state, requestPermission } = usePermission(locationProvider);
  const isFocused = useIsFocused();
  const [isUnavailable, setIsUnavailable] = useState(false);

  const updatePosition = useCallback(() => {
    if (state === 'undetermined') return;
    if (state !== 'granted') return cachePosition(queryClient, null);
    void locationProvider.getCoordinates().then((position) => {
      setIsUnavailable(position === null);
      cachePosition(queryClient, position);
    });
  }, [state, locationProvider, queryClient]);

  useEffect(() => {
    if (!isFocused) return;
    updatePosition();
    return focusManager.subscribe((isAppActive) => isAppActive && updatePosition());
  }, [isFocused, updatePosition]);

  const permissionFailure = state === 'denied' || state === 'blocked' ? state : null;
  return {
    failure: permissionFailure ?? (isUnavailable ? 'unavailable' : null),
    updatePosition,
    requestPermission,
  };
}
