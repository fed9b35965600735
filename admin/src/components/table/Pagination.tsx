import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '@/api/usePagedQuery';
import { IconButton } from '../IconButton';

export function Pagination({
  list: { pageNumber, showPreviousPage, showNextPage },
  onPageChange,
}: {
  list: PagedQuery<unknown>;
  onPageChange(): void;
}): ReactNode {
  const { t } = useTranslation();
  if (!showPreviousPage && !showNextPage) return null;

  function changePage(showPage?: () => void): void {
    showPage?.();
    onPageChange();
  }

  return (
    <div
      role="group"
      aria-label={t('general.pagination.label')}
      className="flex items-center justify-end gap-2 border-t px-4 py-2"
    >
      <IconButton
        icon={ChevronLeft}
        label={t('general.pagination.previous')}
        disabled={!showPreviousPage}
        onClick={() => changePage(showPreviousPage)}
      />
      <span className="text-sm font-semibold">
        {t('general.pagination.page', { number: pageNumber })}
      </span>
      <IconButton
        icon={ChevronRight}
        label={t('general.pagination.next')}
        disabled={!showNextPage}
        onClick={() => changePage(showNextPage)}
      />
    </div>
  );
}
