import { getThumbnailUrl } from '@mohir-usta/common/files';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

/** A plain `img`: Next.js's optimiser would request the private file without the session cookie. */
export function Thumbnail({
  fileUrl,
  className = 'size-10',
}: {
  fileUrl: string | null | undefined;
  className?: string;
}): ReactNode {
  return (
    fileUrl && (
      <img
        src={getThumbnailUrl(fileUrl)}
        alt=""
        loading="lazy"
        className={clsx('max-w-none shrink-0 rounded-xl bg-divider object-cover', className)}
      />
    )
  );
}
