import { useMutation } from '@tanstack/react-query';
import { adminUploadFile } from './generated/sdk.gen';
import type { UploadedFile } from './generated/types.gen';
import type { Action } from './useAction';

export function useUploadImage(): Action<File, UploadedFile> {
  return useMutation({
    mutationFn: async (file) => (await adminUploadFile({ body: { file } })).data,
  });
}
