import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ImportProgressProps {
  fileName: string;
  uploadedPct: number;
}

/** Follows the upload, and becomes indeterminate while the server checks the rows. */
export function ImportProgress({ fileName, uploadedPct }: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  const isUploaded = uploadedPct === 100;
  return (
    <div>
      <p className="mb-2 flex justify-between gap-4 text-sm">
        <span className="truncate font-semibold">{fileName}</span>
        <span className="shrink-0 text-text-secondary">
          {isUploaded
            ? t('factorySerials.import.checking')
            : t('factorySerials.import.uploading', { uploadedPct })}
        </span>
      </p>
      <div
        role="progressbar"
        aria-label={fileName}
        aria-valuenow={isUploaded ? undefined : uploadedPct}
        className="h-2 overflow-hidden rounded-full bg-divider"
      >
        <div
          className={clsx(
            'h-full rounded-full bg-accent transition-[width]',
            isUploaded && 'animate-pulse',
          )}
          style={{ width: `${uploadedPct}%` }}
        />
      </div>
    </div>
  );
}
