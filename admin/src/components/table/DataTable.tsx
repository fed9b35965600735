import { clsx } from 'clsx';
import { useRef, type ReactNode } from 'react';
import type { PagedQuery } from '@/api/usePagedQuery';
import { Card } from '../Card';
import { QueryContent } from '../QueryContent';
import { EmptyList } from './EmptyList';
import { Pagination } from './Pagination';

const CELL_CLASSES = 'px-2 first:pl-4 last:pr-4 xl:px-4';

export interface Column<Row> {
  header: ReactNode;
  renderCell(row: Row): ReactNode;
  /** For numbers and actions. */
  isRightAligned?: boolean;
}

export interface DataTableProps<Row> {
  label: string;
  list: PagedQuery<Row>;
  columns: Column<Row>[];
  /** Filters and bulk actions. */
  toolbar?: ReactNode;
  /** The filters of `toolbar`, from `useUrlFilters`. */
  urlFilters?: object;
  emptyState: ReactNode;
}

export function DataTable<Row extends { id: string }>({
  label,
  list,
  columns,
  toolbar,
  urlFilters,
  emptyState,
}: DataTableProps<Row>): ReactNode {
  const cardRef = useRef<HTMLDivElement>(null);
  return (
    <Card ref={cardRef} className="shrink-0 scroll-mt-6 overflow-hidden">
      {toolbar && <div className="flex flex-wrap items-center gap-3 border-b p-4">{toolbar}</div>}
      <QueryContent query={list.query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyList urlFilters={urlFilters}>{emptyState}</EmptyList>
          ) : (
            <div className="relative overflow-x-auto">
              <table
                aria-label={label}
                aria-busy={list.query.isPlaceholderData}
                className="w-full text-left aria-busy:opacity-60"
              >
                <thead className="bg-page text-xs tracking-wider text-text-secondary uppercase">
                  <tr>
                    {columns.map(({ header, isRightAligned }, index) => (
                      <th
                        key={index}
                        scope="col"
                        className={clsx(
                          CELL_CLASSES,
                          'py-3 font-semibold',
                          isRightAligned && 'text-right',
                        )}
                      >
                        {header}
                      </th>
                    ))}
                  </tr>
                </thead>
                <tbody>
                  {items.map((row) => (
                    <tr key={row.id} className="border-t border-divider hover:bg-page">
                      {columns.map(({ renderCell, isRightAligned }, index) => (
                        <td
                          key={index}
                          className={clsx(
                            CELL_CLASSES,
                            'py-2.5',
                            isRightAligned &&
                              'text-right font-semibold whitespace-nowrap tabular-nums',
                          )}
                        >
                          {renderCell(row)}
                        </td>
                      ))}
                    </tr>
                  ))}
                </tbody>
              </table>
            </div>
          )
        }
      </QueryContent>
      <Pagination list={list} onPageChange={() => cardRef.current?.scrollIntoView()} />
    </Card>
  );
}
