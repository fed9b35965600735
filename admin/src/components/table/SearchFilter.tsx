import { MAX_NAME_LENGTH } from '@mohir-usta/common/limits';
import { clsx } from 'clsx';
import { Search } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { setUrlFilter } from '@/hooks/useUrlFilters';
import { CONTROL_CLASSES } from '../form/Field';

const DEBOUNCE_MS = 250;

/** Edits the URL's `search` filter. */
export function SearchFilter({ label }: { label: string }): ReactNode {
  const search = useSearchParams().get('search') ?? '';
  /** Typed text that the URL does not hold yet. */
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === search) setPendingText(null);

  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => setUrlFilter('search', pendingText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <span className="relative max-w-sm min-w-72 flex-1">
      <Search size={18} className="absolute top-3.5 left-3.5 text-text-secondary" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_NAME_LENGTH}
        value={pendingText ?? search}
        onChange={(event) => setPendingText(event.target.value)}
        className={clsx(CONTROL_CLASSES, 'h-11 w-full pl-10')}
      />
    </span>
  );
}
