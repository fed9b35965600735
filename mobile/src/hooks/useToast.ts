import { createContext } from 'react';
import type { Toast } from '../components/ToastCard';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Shows a banner for a few seconds. A success banner, the default, also gives a haptic. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
