import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAccount } from '../../store/accountContext';
import type { ScanDraft } from '../../store/submissions/submissionStore';

export type ScanFormValues = Pick<ScanDraft, 'serial' | 'productId' | 'photoNames'>;

/** A form that starts from the stored draft and saves every change to it. */
export function useScanForm(): UseFormReturn<ScanFormValues> {
  const { submissionStore, scanDraft } = useAccount();
  const { serial, productId, photoNames } = submissionStore.getState().draft;
  const form = useForm<ScanFormValues>({ defaultValues: { serial, productId, photoNames } });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void scanDraft.updateDraft({ ...values }),
      }),
    [subscribe, scanDraft],
  );
  return form;
}
