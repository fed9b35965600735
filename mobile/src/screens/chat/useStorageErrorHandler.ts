import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useDependencies } from '../../services/dependencies';

/** Reports and explains a failed write to the outbox. */
export function useStorageErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useDependencies();
  const showToast = useToast();
  return (error) => {
    crashReporter.reportError(error);
    showToast({ tone: 'danger', title: t('general.storageFull') });
  };
}
