import { formatNumber } from '@mohir-usta/common/amounts';
import { CircleAlert, CircleCheck, Copy, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportRowError, SerialImportResult } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { StatCard } from '@/components/StatCard';

const COUNTERS = [
  { name: 'importedCount', icon: CircleCheck, tone: 'success' },
  { name: 'duplicateCount', icon: Copy, tone: 'info' },
  { name: 'invalidCount', icon: CircleAlert, tone: 'danger' },
] as const;

function RowErrorList({ rowErrors }: { rowErrors: ImportRowError[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="overflow-hidden">
      <ul
        aria-label={t('factorySerials.result.invalidCount')}
        tabIndex={0}
        className="max-h-72 divide-y divide-divider overflow-y-auto -outline-offset-2"
      >
        {rowErrors.map(({ sheetName, rowNumber, code, value }) => (
          <li key={`${sheetName}:${rowNumber}`} className="flex gap-4 px-4 py-2.5 wrap-anywhere">
            <span className="w-28 shrink-0 font-semibold">
              {t('factorySerials.result.row', { rowNumber })}
              <span className="block text-sm font-normal text-text-secondary">{sheetName}</span>
            </span>
            <span className="w-44 shrink-0 xl:w-60">{value || '—'}</span>
            <span className="text-danger">{t(`factorySerials.rowErrors.${code}`)}</span>
          </li>
        ))}
      </ul>
    </Card>
  );
}

interface ImportResultProps {
  fileName: string;
  result: SerialImportResult;
  onClose(): void;
}

export function ImportResult({ fileName, result, onClose }: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  const { updatedCount, invalidCount, rowErrors, skippedSheetNames } = result;
  return (
    <Section
      title={t('factorySerials.result.title')}
      text={fileName}
      actions={<IconButton icon={X} label={t('general.close')} onClick={onClose} />}
    >
      <div role="status" className="grid grid-cols-3 gap-4">
        {COUNTERS.map(({ name, icon, tone }) => (
          <StatCard
            key={name}
            icon={icon}
            tone={result[name] > 0 ? tone : 'neutral'}
            label={t(`factorySerials.result.${name}`)}
            value={formatNumber(result[name])}
          />
        ))}
      </div>
      {updatedCount > 0 && (
        <Notice tone="info">
          {t('factorySerials.result.updated', { updatedCount: formatNumber(updatedCount) })}
        </Notice>
      )}
      {skippedSheetNames.length > 0 && (
        <Notice tone="pending">
          {t('factorySerials.result.skippedSheets', { names: skippedSheetNames.join(', ') })}
        </Notice>
      )}
      {invalidCount > 0 && (
        <>
          <RowErrorList rowErrors={rowErrors} />
          <p className="text-sm text-text-secondary">
            {invalidCount > rowErrors.length &&
              `${t('factorySerials.result.truncated', { shownCount: formatNumber(rowErrors.length) })} `}
            {t('factorySerials.result.fixRows')}
          </p>
        </>
      )}
    </Section>
  );
}
