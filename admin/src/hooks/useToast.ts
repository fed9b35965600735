import { getErrorText } from '@mohir-usta/common/apiErrors';
import { createContext, use } from 'react';

export interface Toast {
  text: string;
  tone: 'success' | 'danger';
}

interface ToastActions {
  showSuccess(text: string): void;
  /** Shows the Uzbek text of a failed request. */
  showError(error: unknown): void;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): ToastActions {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('ToastContext has no provider above this component');
  return {
    showSuccess: (text) => showToast({ text, tone: 'success' }),
    showError: (error) => showToast({ text: getErrorText(error), tone: 'danger' }),
  };
}
