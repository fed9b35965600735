import { useMutation } from '@tanstack/react-query';
import { downloadFile } from './downloadFile';
import {
  adminGetFactorySerialTemplate,
  adminImportFactorySerials,
  adminListFactorySerials,
} from './generated/sdk.gen';
import type { FactorySerial, SerialImportResult } from './generated/types.gen';
import { useAction, type Action } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useFactorySerials(search?: string): PagedQuery<FactorySerial> {
  return usePagedQuery(['factorySerials', search], (cursor) =>
    adminListFactorySerials({ query: { search, cursor } }),
  );
}

export function useImportFactorySerials(
  onUploadProgress: (uploadedPct: number) => void,
): Action<File, SerialImportResult> {
  return useAction((file: File) =>
    adminImportFactorySerials({
      body: { file },
      onUploadProgress: ({ progress = 0 }) => onUploadProgress(Math.floor(progress * 100)),
    }),
  );
}

export function useDownloadImportTemplate(): Action<void> {
  return useMutation({ mutationFn: () => downloadFile(adminGetFactorySerialTemplate()) });
}
