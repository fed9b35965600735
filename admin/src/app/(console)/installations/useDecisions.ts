import { getErrorText } from '@mohir-usta/common/apiErrors';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecisionRequests, type Decisions } from '@/api/installationDecisions';
import { ToastContext, useToast } from '@/hooks/useToast';

/** The page lists failed decisions itself; one that fails after the page has closed shows a toast. */
export function useDecisions(): Decisions {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const showToast = use(ToastContext);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useDecisionRequests({
    onSaved: ({ serial, rejectReason }) =>
      showSuccess(
        t(`installations.${rejectReason === null ? 'approve' : 'reject'}.done`, { serial }),
      ),
    onFailed: ({ serial }, error) => {
      if (!isMountedRef.current)
        showToast?.({ tone: 'danger', text: `${serial}: ${getErrorText(error)}` });
    },
  });
}
