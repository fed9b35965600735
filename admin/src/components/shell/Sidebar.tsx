import { formatNumber } from '@mohir-usta/common/amounts';
import { LogOut } from 'lucide-react';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/api/auth';
import type { CurrentAdministrator } from '@/api/generated/types.gen';
import { useQueues } from '@/api/queues';
import { useToast } from '@/hooks/useToast';
import { Avatar } from '../Avatar';
import { Brand } from '../Brand';
import { IconButton } from '../IconButton';
import { NAVIGATION_GROUPS, type NavigationEntry } from './navigationGroups';

function getFirstSegment(path: string): string | undefined {
  return path.split(/[/?]/)[1];
}

function SidebarLink({
  page,
  href,
  icon: Icon,
  count,
}: NavigationEntry & { count: number }): ReactNode {
  const { t } = useTranslation();
  const isCurrent = getFirstSegment(usePathname()) === getFirstSegment(href);
  return (
    <Link
      href={href}
      prefetch={false}
      aria-current={isCurrent ? 'page' : undefined}
      className="flex h-9.5 items-center gap-3 rounded-xl px-3 text-[0.875rem] font-semibold text-neutral hover:bg-divider aria-[current]:bg-primary aria-[current]:text-on-primary"
    >
      <Icon size={19} />
      <span className="flex-1">{t(`shell.pages.${page}`)}</span>
      {count > 0 && (
        <span className="rounded-full bg-accent-tint px-2 py-0.5 text-xs text-accent-text">
          {formatNumber(count)}
        </span>
      )}
    </Link>
  );
}

export function Sidebar({ administrator }: { administrator: CurrentAdministrator }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const queues = useQueues().data;
  const signOut = useSignOut();
  return (
    <aside className="flex w-56 shrink-0 flex-col border-r bg-card xl:w-62">
      <a href="#content" className="sr-only font-semibold focus:not-sr-only focus:p-3">
        {t('shell.skipToContent')}
      </a>
      <div className="px-5 py-4.5 text-primary">
        <Brand />
      </div>
      <nav
        aria-label={t('shell.navigation')}
        className="flex flex-1 flex-col gap-4 overflow-y-auto px-3 pb-3"
      >
        {NAVIGATION_GROUPS.map(({ name, entries }) => (
          <div key={name}>
            <p className="px-3 pb-1.5 text-xs font-semibold tracking-wider text-text-secondary uppercase">
              {t(`shell.groups.${name}`)}
            </p>
            {entries.map((entry) => (
              <SidebarLink
                key={entry.page}
                {...entry}
                count={entry.queue && queues ? queues[entry.queue].count : 0}
              />
            ))}
          </div>
        ))}
      </nav>
      <div className="flex items-center gap-2.5 border-t p-3">
        <Avatar fullName={administrator.fullName} />
        <span className="line-clamp-2 flex-1 text-sm font-semibold">{administrator.fullName}</span>
        <IconButton
          icon={LogOut}
          label={t('shell.signOut')}
          onClick={() => signOut.mutate(undefined, { onError: showError })}
        />
      </div>
    </aside>
  );
}
