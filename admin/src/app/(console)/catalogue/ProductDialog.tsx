import { MAX_NAME_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Product, ProductInput } from '@/api/generated/types.gen';
import { useSaveProduct } from '@/api/products';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { Checkbox } from '@/components/form/Checkbox';
import { IntegerField } from '@/components/form/IntegerField';
import { createOptions } from '@/components/form/Select';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';

export function ProductDialog({
  product,
  onClose,
}: {
  product?: Product;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: saveProduct } = useSaveProduct(product?.id);
  const form = useForm<ProductInput>({
    defaultValues: product ?? { series: 'classic', modelName: '', serialPrefix: '', active: true },
  });
  return (
    <FormDialog
      form={form}
      title={t(product ? 'catalogue.editTitle' : 'catalogue.add')}
      text={product && t('catalogue.editText')}
      successText={t('catalogue.saved')}
      onSubmit={saveProduct}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-4">
        <TextField name="modelName" label={t('catalogue.modelName')} maxLength={MAX_NAME_LENGTH} />
        <SelectField
          name="series"
          label={t('catalogue.series')}
          options={createOptions(t('productSeries', { returnObjects: true }))}
        />
        <IntegerField name="priceUzs" label={t('catalogue.price')} />
        <IntegerField name="baseBonusUzs" label={t('catalogue.baseBonus')} />
      </div>
      <TextField
        name="serialPrefix"
        label={t('catalogue.serialPrefix')}
        hint={t('catalogue.serialPrefixHint')}
      />
      <Checkbox {...form.register('active')}>{t('catalogue.isActive')}</Checkbox>
    </FormDialog>
  );
}
