'use client';

import type { ReactNode } from 'react';
import { useCurrentAdministrator } from '@/api/auth';
import { QueryContent } from '@/components/QueryContent';
import { Sidebar } from '@/components/shell/Sidebar';
import { SignInPage } from '@/components/shell/SignInPage';

/** Without a session, every address shows the sign-in form and then the page that was asked for. */
export default function ConsoleLayout({ children }: { children: ReactNode }): ReactNode {
  const administratorQuery = useCurrentAdministrator();
  return (
    <QueryContent query={administratorQuery}>
      {(administrator) =>
        administrator ? (
          <div className="flex h-screen min-w-5xl">
            <Sidebar administrator={administrator} />
            {children}
          </div>
        ) : (
          <SignInPage />
        )
      }
    </QueryContent>
  );
}
