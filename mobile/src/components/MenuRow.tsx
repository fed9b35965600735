import type { Tone } from '@mohir-usta/common/colors';
import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A row that opens a screen or starts an action. */
export function MenuRow({ icon, tone = 'neutral', ...props }: MenuRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      trailing={<Icon name="chevron-right" color="textSecondary" />}
    />
  );
}
