import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';

interface PageTabsProps {
  label: string;
  tabs: { href: string; label: string }[];
}

/** Links between the sibling pages of one sidebar entry. */
export function PageTabs({ label, tabs }: PageTabsProps): ReactNode {
  const pathname = usePathname();
  return (
    <nav aria-label={label} className="flex h-11 shrink-0 rounded-control border bg-card p-1">
      {tabs.map((tab) => (
        <Link
          key={tab.href}
          href={tab.href}
          prefetch={false}
          aria-current={tab.href === pathname ? 'page' : undefined}
          className="grid place-items-center rounded-[10px] px-3.5 text-sm font-semibold text-text-secondary aria-[current]:bg-primary aria-[current]:text-on-primary"
        >
          {tab.label}
        </Link>
      ))}
    </nav>
  );
}
