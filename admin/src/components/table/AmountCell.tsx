import { formatNumber } from '@mohir-usta/common/amounts';
import { formatAge, formatDateTime } from '@mohir-usta/common/dates';
import type { ReactNode } from 'react';

interface AmountCellProps {
  amountUzs: number;
  createdAt: string;
}

/** A request's amount above its age. */
export function AmountCell({ amountUzs, createdAt }: AmountCellProps): ReactNode {
  return (
    <>
      {formatNumber(amountUzs)}
      <time
        dateTime={createdAt}
        title={formatDateTime(createdAt)}
        className="block text-sm font-normal text-text-secondary"
      >
        {formatAge(createdAt)}
      </time>
    </>
  );
}
