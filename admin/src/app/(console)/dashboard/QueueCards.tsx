import { formatNumber } from '@mohir-usta/common/amounts';
import { formatAge } from '@mohir-usta/common/dates';
import { clsx } from 'clsx';
import {
  ChevronRight,
  ClipboardCheck,
  CreditCard,
  Gift,
  MessageSquareText,
  UserPlus,
  Wrench,
  type LucideIcon,
} from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Queues, QueueSummary } from '@/api/generated/types.gen';
import { useQueues } from '@/api/queues';
import { QueryContent } from '@/components/QueryContent';
import { TONE_CLASSES } from '@/components/toneClasses';

const OVERDUE_AGE_MS = 24 * 60 * 60 * 1_000;

interface QueueLink {
  name: keyof Queues;
  href: string;
  icon: LucideIcon;
}

const QUEUE_LINKS: QueueLink[] = [
  { name: 'installations', href: '/installations/review', icon: ClipboardCheck },
  { name: 'installers', href: '/installers?accountState=pending', icon: UserPlus },
  { name: 'payouts', href: '/payouts', icon: CreditCard },
  { name: 'giftOrders', href: '/gifts/orders', icon: Gift },
  { name: 'serviceRequests', href: '/service-requests', icon: Wrench },
  { name: 'chatThreads', href: '/support', icon: MessageSquareText },
];

interface QueueCardProps extends QueueLink {
  queue: QueueSummary;
  fetchedAt: number;
}

function QueueCard({ name, href, icon: Icon, queue, fetchedAt }: QueueCardProps): ReactNode {
  const { t } = useTranslation();
  const { count, oldestAt } = queue;
  const isOverdue = oldestAt !== null && fetchedAt - Date.parse(oldestAt) >= OVERDUE_AGE_MS;
  return (
    <Link
      href={href}
      prefetch={false}
      className="flex flex-col justify-between gap-2 rounded-2xl border bg-card p-4 shadow-xs transition hover:border-accent hover:shadow-md"
    >
      <span className="flex items-center gap-3">
        <span
          className={clsx(
            'grid size-10 shrink-0 place-items-center rounded-xl',
            TONE_CLASSES[count > 0 ? 'accent' : 'success'],
          )}
        >
          <Icon size={20} />
        </span>
        <span className="flex-1 text-2xl font-extrabold tracking-tight text-primary">
          {formatNumber(count)}
        </span>
        <ChevronRight size={18} className="text-text-secondary" />
      </span>
      <span>
        <span className="block font-semibold">{t(`dashboard.queues.names.${name}`)}</span>
        <span
          className={clsx(
            'text-sm',
            isOverdue ? 'font-semibold text-danger' : 'text-text-secondary',
          )}
        >
          {oldestAt
            ? t('dashboard.queues.oldest', { age: formatAge(oldestAt, fetchedAt) })
            : t('dashboard.queues.empty')}
        </span>
      </span>
    </Link>
  );
}

export function QueueCards(): ReactNode {
  const { t } = useTranslation();
  const query = useQueues();
  return (
    <QueryContent query={query}>
      {(queues) => (
        <section aria-label={t('dashboard.queues.title')} className="grid grid-cols-3 gap-4">
          {QUEUE_LINKS.map((link) => (
            <QueueCard
              key={link.name}
              {...link}
              queue={queues[link.name]}
              fetchedAt={query.dataUpdatedAt}
            />
          ))}
        </section>
      )}
    </QueryContent>
  );
}
