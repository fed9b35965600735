import { useTranslation } from 'react-i18next';
import { useDependencies } from '../services/dependencies';
import { useToast } from './useToast';

/** Reports and explains a failed write to the phone's storage. */
export function useStorageErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useDependencies();
  const showToast = useToast();
  return (error) => {
    crashReporter.reportError(error);
    showToast({ tone: 'danger', title: t('general.storageFull') });
  };
}
