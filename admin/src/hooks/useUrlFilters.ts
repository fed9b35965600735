import { useSearchParams } from 'next/navigation';

/** Reads the named filters from the URL. The server validates their values. */
export function useUrlFilters<Filters>(names: (keyof Filters & string)[]): Filters {
  const searchParams = useSearchParams();
  return Object.fromEntries(
    names.map((name) => [name, searchParams.get(name) || undefined]),
  ) as Filters;
}

/** Writes one filter to the URL; an empty value removes it. */
export function setUrlFilter(name: string, value: string): void {
  const url = new URL(window.location.href);
  if (value) url.searchParams.set(name, value);
  else url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
}
