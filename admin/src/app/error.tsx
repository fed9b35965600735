'use client';

import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';

export default function ErrorPage({ error, reset }: { error: Error; reset(): void }): ReactNode {
  return (
    <main className="grid min-h-screen place-items-center">
      <ErrorState error={error} onRetry={reset} />
    </main>
  );
}
