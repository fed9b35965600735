import { ArrowLeft } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { DocumentTitle } from './DocumentTitle';
import { StaleDataNotice } from './StaleDataNotice';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** The list that a detail page belongs to. */
  parent?: { href: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, parent, actions, children }: PageProps): ReactNode {
  return (
    <main id="content" className="flex min-w-0 flex-1 flex-col">
      <DocumentTitle title={title} />
      <header className="flex h-18 shrink-0 items-center gap-3 border-b bg-card px-6">
        {parent && (
          <Link
            href={parent.href}
            prefetch={false}
            aria-label={parent.label}
            title={parent.label}
            className="-ml-2 rounded-xl p-2 hover:bg-divider"
          >
            <ArrowLeft size={22} />
          </Link>
        )}
        <div className="min-w-0 flex-1">
          <h1 className="truncate text-xl font-extrabold tracking-tight text-primary">{title}</h1>
          <p className="truncate text-sm text-text-secondary">{subtitle}</p>
        </div>
        {actions}
      </header>
      <div className="px-6 pt-4 empty:hidden">
        <StaleDataNotice />
      </div>
      <div
        tabIndex={0}
        className="relative flex min-h-0 flex-1 flex-col gap-4 overflow-y-auto p-6 -outline-offset-2"
      >
        {children}
      </div>
    </main>
  );
}
