import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProducts } from '../../api/catalogue';
import { BonusCard } from '../../components/BonusCard';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import type { AppScreenProps } from '../../navigation/routes';
import { getExpectedBonus } from './getExpectedBonus';
import { InstallationPhotosField } from './InstallationPhotosField';
import { ModelField } from './ModelField';
import { findProductBySerial, normalizeSerial } from './serial';
import { SerialField } from './SerialField';
import { useDraftLocation } from './useDraftLocation';
import { useScanForm } from './useScanForm';
import { useSubmitDraft } from './useSubmitDraft';

export function ScanFormScreen({ route: { params } }: AppScreenProps<'ScanForm'>): ReactNode {
  const { t } = useTranslation();
  const productsQuery = useProducts();
  const { control, handleSubmit, setError, setValue, formState } = useScanForm();
  const submitDraft = useSubmitDraft(setError);
  useDraftLocation();

  useEffect(() => {
    if (params) setValue('serial', params.rescannedSerial, { shouldValidate: true });
  }, [params, setValue]);

  const [serial, productId] = useWatch({ control, name: ['serial', 'productId'] });
  const products = productsQuery.data ?? [];
  const detectedProduct = findProductBySerial(products, normalizeSerial(serial));
  const product = products.find(({ id }) => id === productId) ?? detectedProduct;
  const formErrorText = formState.errors.root?.message;

  return (
    <Screen
      title={t('scan.form.title')}
      query={productsQuery}
      footer={
        <>
          {formErrorText !== undefined && <Notice tone="danger" text={formErrorText} />}
          <Button
            label={t('scan.form.submit')}
            isBusy={formState.isSubmitting}
            onPress={handleSubmit((values) => product && submitDraft(values, product))}
          />
        </>
      }
    >
      <ScrollBody>
        <SerialField control={control} />
        <ModelField control={control} selectedProduct={product} detectedProduct={detectedProduct} />
        <InstallationPhotosField control={control} />
        {product && (
          <BonusCard bonus={getExpectedBonus(product)} totalLabel={t('scan.form.expectedBonus')} />
        )}
      </ScrollBody>
      {/* Blocks edits while the photos belong to the queue. */}
      {formState.isSubmitting && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Screen>
  );
}
