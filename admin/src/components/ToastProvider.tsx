import * as RadixToast from '@radix-ui/react-toast';
import { clsx } from 'clsx';
import { CircleAlert, CircleCheck } from 'lucide-react';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToastContext, type Toast } from '@/hooks/useToast';

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [toast, setToast] = useState<(Toast & { id: number }) | null>(null);
  const showToast = useCallback(
    (nextToast: Toast) => setToast({ ...nextToast, id: Date.now() }),
    [],
  );

  return (
    <RadixToast.Provider label={t('general.notifications')}>
      <ToastContext value={showToast}>{children}</ToastContext>
      {toast && (
        <RadixToast.Root
          key={toast.id}
          onOpenChange={() => setToast(null)}
          className={clsx(
            'flex items-center gap-3 rounded-control px-4 py-3 font-semibold text-on-primary shadow-lg',
            toast.tone === 'danger' ? 'bg-danger' : 'bg-primary',
          )}
        >
          {toast.tone === 'danger' ? (
            <CircleAlert size={20} className="shrink-0" />
          ) : (
            <CircleCheck size={20} className="shrink-0 text-accent" />
          )}
          <RadixToast.Description>{toast.text}</RadixToast.Description>
        </RadixToast.Root>
      )}
      <RadixToast.Viewport
        label={t('general.notifications')}
        className="fixed bottom-6 left-1/2 z-50 max-w-lg -translate-x-1/2"
      />
    </RadixToast.Provider>
  );
}
