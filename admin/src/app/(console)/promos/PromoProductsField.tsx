import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Product, PromoInput } from '@/api/generated/types.gen';
import { useAllProducts } from '@/api/products';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/form/Checkbox';
import { QueryContent } from '@/components/QueryContent';

/** One checkbox per model, and one that selects a whole series. */
export function PromoProductsField(): ReactNode {
  const { t } = useTranslation();
  const productsQuery = useAllProducts();
  const { field, fieldState } = useController<PromoInput, 'productIds'>({
    name: 'productIds',
    rules: { required: t('promos.productsRequired') },
  });

  function renderCheckbox(products: Product[], label: ReactNode): ReactNode {
    const ids = products.map((product) => product.id);
    const otherIds = field.value.filter((id) => !ids.includes(id));
    return (
      <Checkbox
        key={ids.join()}
        checked={ids.every((id) => field.value.includes(id))}
        onChange={({ target }) => field.onChange(target.checked ? [...otherIds, ...ids] : otherIds)}
      >
        {label}
      </Checkbox>
    );
  }

  return (
    <fieldset>
      <legend className="mb-1.5 text-sm font-semibold">{t('promos.products')}</legend>
      <QueryContent query={productsQuery}>
        {(products) => (
          <div className="grid grid-cols-3 gap-3">
            {[...Map.groupBy(products, (product) => product.series)].map(
              ([series, seriesProducts]) => (
                <Card key={series} className="p-3">
                  <div className="mb-1 border-b border-divider pb-1 font-semibold">
                    {renderCheckbox(seriesProducts, t(`productSeries.${series}`))}
                  </div>
                  {seriesProducts.map((product) => renderCheckbox([product], product.modelName))}
                </Card>
              ),
            )}
          </div>
        )}
      </QueryContent>
      <p aria-live="polite" className="mt-1.5 text-sm font-semibold text-danger">
        {fieldState.error?.message}
      </p>
    </fieldset>
  );
}
