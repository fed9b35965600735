import { getErrorText } from '@mohir-usta/common/apiErrors';
import { MAX_IMPORT_BYTES } from '@mohir-usta/common/limits';
import { Download, FileSpreadsheet, Upload } from 'lucide-react';
import { useState, type DragEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadImportTemplate, useImportFactorySerials } from '@/api/factorySerials';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FileButton } from '@/components/FileButton';
import { Notice } from '@/components/Notice';
import { useToast } from '@/hooks/useToast';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';

export function SerialImport(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [file, setFile] = useState<File>();
  const [uploadedPct, setUploadedPct] = useState(0);
  const serialImport = useImportFactorySerials(setUploadedPct);
  const templateDownload = useDownloadImportTemplate();

  function importFile(selectedFile: File): void {
    setFile(selectedFile);
    setUploadedPct(0);
    if (selectedFile.size > MAX_IMPORT_BYTES) serialImport.reset();
    else serialImport.mutate(selectedFile);
  }

  function importDroppedFile(event: DragEvent): void {
    event.preventDefault();
    const [droppedFile] = event.dataTransfer.files;
    if (droppedFile && !serialImport.isPending) importFile(droppedFile);
  }

  const errorText =
    file && file.size > MAX_IMPORT_BYTES
      ? t('factorySerials.import.tooLarge')
      : serialImport.error && getErrorText(serialImport.error);

  return (
    <>
      <Card
        className="flex flex-col gap-4 p-5"
        onDragOver={(event) => event.preventDefault()}
        onDrop={importDroppedFile}
      >
        <div className="flex items-center gap-3">
          <span className="mr-1 grid size-12 shrink-0 place-items-center rounded-control bg-accent-tint text-accent-text">
            <FileSpreadsheet size={24} />
          </span>
          <div className="min-w-0 flex-1">
            <h2 className="text-lg font-extrabold text-primary">
              {t('factorySerials.import.title')}
            </h2>
            <p className="max-w-xl text-sm text-text-secondary">
              {t('factorySerials.import.text')}
            </p>
          </div>
          <Button
            variant="outline"
            icon={Download}
            isBusy={templateDownload.isPending}
            onClick={() => templateDownload.mutate(undefined, { onError: showError })}
          >
            {t('factorySerials.import.template')}
          </Button>
          <FileButton
            variant="accent"
            icon={Upload}
            accept=".xlsx,.csv,.tsv,.txt"
            isBusy={serialImport.isPending}
            onFile={importFile}
          >
            {t('factorySerials.import.choose')}
          </FileButton>
        </div>
        {file && serialImport.isPending && (
          <ImportProgress fileName={file.name} uploadedPct={uploadedPct} />
        )}
        {file && errorText && (
          <Notice tone="danger" title={t('factorySerials.import.failed', { fileName: file.name })}>
            {errorText}
          </Notice>
        )}
      </Card>
      {file && serialImport.data && (
        <ImportResult
          fileName={file.name}
          result={serialImport.data}
          onClose={serialImport.reset}
        />
      )}
    </>
  );
}
