import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PermissionGate, PermissionState } from '../services/permissions';

interface Permission {
  /** `undetermined` also while the state is being read or the system dialog is open. */
  state: PermissionState;
  requestPermission(): Promise<void>;
}

/** Asks on first use, and reads the state again when the user returns from the system settings. */
export function usePermission(gate: PermissionGate): Permission {
  const [state, setState] = useState<PermissionState>('undetermined');

  useEffect(() => {
    void gate
      .getPermission()
      .then((currentState) =>
        currentState === 'undetermined' ? gate.requestPermission() : currentState,
      )
      .then(setState);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void gate.getPermission().then(setState);
    });
  }, [gate]);

  return { state, requestPermission: () => gate.requestPermission().then(setState) };
}
