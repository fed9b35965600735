import {
  BadgePercent,
  ChartColumn,
  ClipboardCheck,
  CreditCard,
  Factory,
  Gift,
  History,
  LayoutDashboard,
  MessageSquareText,
  Newspaper,
  Package,
  Settings,
  Users,
  Wrench,
  type LucideIcon,
} from 'lucide-react';
import type { Queues } from '@/api/generated/types.gen';
import type { shell } from '@/i18n/uz/shell';

export interface NavigationEntry {
  page: keyof typeof shell.pages;
  href: string;
  icon: LucideIcon;
  /** The queue whose count the entry shows. */
  queue?: keyof Queues;
}

export const NAVIGATION_GROUPS: { name: keyof typeof shell.groups; entries: NavigationEntry[] }[] =
  [
    {
      name: 'work',
      entries: [
        { page: 'dashboard', href: '/', icon: LayoutDashboard },
        {
          page: 'installations',
          href: '/installations/review',
          icon: ClipboardCheck,
          queue: 'installations',
        },
        { page: 'installers', href: '/installers', icon: Users, queue: 'installers' },
        { page: 'service', href: '/service-requests', icon: Wrench, queue: 'serviceRequests' },
        { page: 'support', href: '/support', icon: MessageSquareText, queue: 'chatThreads' },
      ],
    },
    {
      name: 'finance',
      entries: [
        { page: 'payouts', href: '/payouts', icon: CreditCard, queue: 'payouts' },
        { page: 'gifts', href: '/gifts/orders', icon: Gift, queue: 'giftOrders' },
        { page: 'statements', href: '/statements', icon: ChartColumn },
      ],
    },
    {
      name: 'program',
      entries: [
        { page: 'catalogue', href: '/catalogue', icon: Package },
        { page: 'factorySerials', href: '/factory-serials', icon: Factory },
        { page: 'promos', href: '/promos', icon: BadgePercent },
        { page: 'news', href: '/news', icon: Newspaper },
        { page: 'audit', href: '/audit-log', icon: History },
        { page: 'settings', href: '/settings', icon: Settings },
      ],
    },
  ];
