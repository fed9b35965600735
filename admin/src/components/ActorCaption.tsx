import { formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';

interface ActorCaptionProps {
  name: string | null;
  time: string | null;
}

/** Which administrator acted and when, under a state badge. Renders nothing before the action. */
export function ActorCaption({ name, time }: ActorCaptionProps): ReactNode {
  return (
    time && (
      <span className="mt-0.5 block text-sm font-normal text-text-secondary">
        {name}
        <span className="block">{formatDateTime(time)}</span>
      </span>
    )
  );
}
