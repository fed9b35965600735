import type { FailureCode } from '@mohir-usta/common/apiErrors';
import { onlineManager } from '@tanstack/react-query';
import type { UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { CatalogueProduct } from '../../api/generated/types.gen';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../services/dependencies';
import { useAccount } from '../../store/accountContext';
import type { QueuedInstallation } from '../../store/submissions/submissionStore';
import { getExpectedBonus } from './getExpectedBonus';
import { normalizeSerial } from './serial';
import type { ScanFormValues } from './useScanForm';

/** After this long the installer moves on, and the upload continues in the queue. */
const UPLOAD_WAIT_MS = 8_000;

const FIELD_BY_REFUSAL: Partial<Record<FailureCode, keyof ScanFormValues>> = {
  serial_already_registered: 'serial',
  product_unavailable: 'productId',
  invalid_photo: 'photoNames',
  photo_too_large: 'photoNames',
};

function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(resolve).finally(() => clearTimeout(timer));
  });
}

/** Online and offline, a submission enters the queue first. A prompt refusal returns it to the form. */
export function useSubmitDraft(
  setError: UseFormSetError<ScanFormValues>,
): (values: ScanFormValues, product: CatalogueProduct) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { generateUuid, haptics, crashReporter } = useDependencies();
  const { submissionStore, uploadQueue, scanDraft } = useAccount();

  async function submitItem(item: QueuedInstallation): Promise<void> {
    await uploadQueue.enqueueItem(item);
    await waitWithTimeout(uploadQueue.sendItems(), onlineManager.isOnline() ? UPLOAD_WAIT_MS : 0);
    if (!navigation.isFocused()) return;

    const refusalCode = submissionStore
      .getState()
      .queuedItems.find(({ clientId }) => clientId === item.clientId)?.refusalCode;
    if (refusalCode) {
      await scanDraft.editQueuedItem(item);
      setError(FIELD_BY_REFUSAL[refusalCode] ?? 'root', { message: t(`errors.${refusalCode}`) });
    } else {
      haptics.signalSuccess();
      navigation.replace('ScanResult', { clientId: item.clientId });
    }
  }

  return async ({ serial, photoNames }, product) => {
    Keyboard.dismiss();
    try {
      await submitItem({
        clientId: generateUuid(),
        serial: normalizeSerial(serial),
        productId: product.id,
        modelName: product.modelName,
        photoNames,
        coordinates: submissionStore.getState().draft.coordinates,
        submittedAt: new Date().toISOString(),
        expectedBonus: getExpectedBonus(product),
        refusalCode: null,
      });
    } catch (error) {
      // Only a write to the phone's storage can fail here.
      crashReporter.reportError(error);
      setError('root', { message: t('general.storageFull') });
    }
  };
}
