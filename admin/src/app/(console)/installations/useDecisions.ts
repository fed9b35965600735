import { useTranslation } from 'react-i18next';
import { useDecisionRequests, type Decisions } from '@/api/installationDecisions';
import { useToast } from '@/hooks/useToast';

/** Each outcome shows a toast, also after the reviewer has opened another page. */
export function useDecisions(): Decisions {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  return useDecisionRequests({
    onSaved: ({ serial, rejectReason }) =>
      showSuccess(
        t(`installations.${rejectReason === null ? 'approve' : 'reject'}.done`, { serial }),
      ),
    onFailed: showError,
  });
}
