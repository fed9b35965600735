import Link from 'next/link';
import type { ReactNode } from 'react';

interface RecordSummaryProps {
  title: string;
  href?: string;
  caption?: ReactNode;
  leading?: ReactNode;
}

/** A picture, a title and a caption: the usual first cell of a table row. */
export function RecordSummary({ title, href, caption, leading }: RecordSummaryProps): ReactNode {
  return (
    <span className="flex min-w-0 items-center gap-3 text-left">
      {leading}
      <span className="min-w-0 wrap-break-word">
        {href ? (
          <Link
            href={href}
            prefetch={false}
            className="font-semibold hover:text-accent-text hover:underline"
          >
            {title}
          </Link>
        ) : (
          <span className="font-semibold">{title}</span>
        )}
        <span className="block text-sm text-text-secondary">{caption}</span>
      </span>
    </span>
  );
}
