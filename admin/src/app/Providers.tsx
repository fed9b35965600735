'use client';

import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createQueryClient } from '@/api/createQueryClient';
import { ToastProvider } from '@/components/ToastProvider';
import { i18n } from '@/i18n/i18n';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          {/* Pages that read the URL's query need a Suspense boundary to be prerendered. */}
          <Suspense>{children}</Suspense>
        </ToastProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
