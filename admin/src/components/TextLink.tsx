import Link from 'next/link';
import type { ComponentProps, ReactNode } from 'react';

export function TextLink(props: ComponentProps<typeof Link>): ReactNode {
  return (
    <Link prefetch={false} className="font-semibold text-accent-text hover:underline" {...props} />
  );
}
