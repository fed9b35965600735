import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext } from '../hooks/useToast';
import { useDependencies } from '../services/dependencies';
import { ToastCard, type Toast } from './ToastCard';

const TOAST_DURATION_MS = 4_000;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { haptics } = useDependencies();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback(
    (nextToast: Toast) => {
      if ((nextToast.tone ?? 'success') === 'success') haptics.signalSuccess();
      AccessibilityInfo.announceForAccessibility(nextToast.title);
      setToast(nextToast);
    },
    [haptics],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastCard toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
