import { formatUzs } from '@mohir-usta/common/amounts';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProducts } from '../../api/catalogue';
import type { CatalogueProduct } from '../../api/generated/types.gen';
import { HeaterTile } from '../../components/artwork/HeaterTile';
import { SelectField } from '../../components/form/SelectField';
import { Notice } from '../../components/Notice';
import { OptionRow } from '../../components/OptionRow';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { getExpectedBonus } from './getExpectedBonus';
import type { ScanFormValues } from './useScanForm';

interface ModelFieldProps {
  control: Control<ScanFormValues>;
  selectedProduct: CatalogueProduct | undefined;
  /** The product that the serial's prefix indicates. */
  detectedProduct: CatalogueProduct | undefined;
}

export function ModelField({
  control,
  selectedProduct,
  detectedProduct,
}: ModelFieldProps): ReactNode {
  const { t } = useTranslation();
  const productsQuery = useProducts();
  const { field, fieldState, formState } = useController({ control, name: 'productId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDetected = detectedProduct !== undefined && detectedProduct === selectedProduct;

  function selectProduct(product: CatalogueProduct): void {
    field.onChange(product.id === detectedProduct?.id ? null : product.id);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('scan.form.model')}
        placeholder={t('scan.form.modelPlaceholder')}
        valueText={selectedProduct?.modelName}
        errorText={
          formState.isSubmitted && !selectedProduct
            ? t('scan.form.modelRequired')
            : fieldState.error?.message
        }
        leading={<HeaterTile />}
        caption={
          isDetected && (
            <Text variant="caption" color="success">
              {t('scan.form.modelDetected')}
            </Text>
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {detectedProduct && !isDetected && (
        <Notice
          tone="pending"
          icon="warning-amber"
          text={t('scan.form.modelMismatch', { modelName: detectedProduct.modelName })}
        />
      )}
      {isSheetOpen && (
        <Sheet title={t('scan.form.modelPlaceholder')} onClose={() => setIsSheetOpen(false)}>
          <QueryContent query={productsQuery}>
            {(products) =>
              products.length === 0 ? (
                <StateView subject="heater" title={t('scan.form.noModels')} />
              ) : (
                <RowGroup>
                  {products.map((product) => (
                    <OptionRow
                      key={product.id}
                      title={product.modelName}
                      subtitle={t('scan.form.modelBonus', {
                        amount: formatUzs(getExpectedBonus(product).bonusTotal),
                      })}
                      leading={<HeaterTile size={40} />}
                      isSelected={product.id === selectedProduct?.id}
                      onSelect={() => selectProduct(product)}
                    />
                  ))}
                </RowGroup>
              )
            }
          </QueryContent>
        </Sheet>
      )}
    </>
  );
}
