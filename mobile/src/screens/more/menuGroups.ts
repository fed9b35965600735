import type { Tone } from '@mohir-usta/common/colors';
import type { IconName } from '../../components/Icon';
import type { more } from '../../i18n/uz/more';

interface MenuGroup {
  name: keyof typeof more.groups;
  tone: Tone;
  links: { route: keyof typeof more.links; icon: IconName }[];
}

export const MENU_GROUPS: MenuGroup[] = [
  {
    name: 'work',
    tone: 'info',
    links: [
      { route: 'Installations', icon: 'fact-check' },
      { route: 'MonthlyReport', icon: 'bar-chart' },
      { route: 'Leaderboard', icon: 'emoji-events' },
      { route: 'Notifications', icon: 'notifications' },
    ],
  },
  {
    name: 'rewards',
    tone: 'success',
    links: [
      { route: 'Cards', icon: 'credit-card' },
      { route: 'Gifts', icon: 'redeem' },
      { route: 'GiftOrders', icon: 'inventory-2' },
    ],
  },
  {
    name: 'program',
    tone: 'accent',
    links: [
      { route: 'Catalogue', icon: 'menu-book' },
      { route: 'News', icon: 'article' },
      { route: 'ProgramRules', icon: 'rule' },
      { route: 'PrivacyPolicy', icon: 'privacy-tip' },
    ],
  },
];
