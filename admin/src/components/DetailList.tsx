import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Card } from './Card';

interface DetailListProps {
  rows: { label: string; value: ReactNode; isTotal?: boolean }[];
}

/** A card of labelled values. A row whose value is null is omitted. */
export function DetailList({ rows }: DetailListProps): ReactNode {
  return (
    <Card className="px-4">
      <dl className="divide-y divide-divider">
        {rows
          .filter((row) => row.value !== null)
          .map(({ label, value, isTotal }) => (
            <div key={label} className="flex items-center justify-between gap-4 py-2.5">
              <dt className={clsx(isTotal && 'font-semibold')}>{label}</dt>
              <dd
                className={clsx(
                  'text-right',
                  isTotal ? 'text-lg font-extrabold text-primary' : 'font-semibold',
                )}
              >
                {value}
              </dd>
            </div>
          ))}
      </dl>
    </Card>
  );
}
