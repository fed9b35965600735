import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AdminServiceRequest } from '@/api/generated/types.gen';
import { useAllProducts } from '@/api/products';
import { useRegionOptions } from '@/api/regions';
import { useSaveServiceRequest } from '@/api/serviceRequests';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { IntegerField } from '@/components/form/IntegerField';
import { PhoneField } from '@/components/form/PhoneField';
import { createOptions, type SelectOption } from '@/components/form/Select';
import { SelectField } from '@/components/form/SelectField';
import { TextAreaField } from '@/components/form/TextAreaField';
import { TextField } from '@/components/form/TextField';
import { LocationField } from './LocationField';
import {
  createDefaultValues,
  createRequestInput,
  type RequestFormValues,
} from './requestFormValues';

interface RequestDialogProps {
  request?: AdminServiceRequest;
  onClose(): void;
}

/** The fields follow the order of a phone call with the customer. */
export function RequestDialog({ request, onClose }: RequestDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: saveRequest } = useSaveServiceRequest(request?.id);
  const form = useForm<RequestFormValues>({ defaultValues: createDefaultValues(request) });
  const regionOptions = [
    { value: '', label: t('service.form.chooseRegion') },
    ...useRegionOptions(),
  ];
  const { data: products = [] } = useAllProducts();
  const productOptions = [
    { value: '', label: t('service.form.unknownModel') },
    ...products.map(({ id, modelName }) => ({ value: id, label: modelName })),
  ];
  const isTaken = request?.state === 'taken';

  function restrictFrozenOptions(
    field: 'regionId' | 'feePayer',
    options: SelectOption[],
  ): SelectOption[] {
    return isTaken ? options.filter(({ value }) => value === request[field]) : options;
  }

  return (
    <FormDialog
      form={form}
      width="medium"
      title={t(request ? 'service.form.editTitle' : 'service.add')}
      text={t(isTaken ? 'service.form.takenText' : 'service.form.addText')}
      successText={t(request ? 'service.form.updated' : 'service.form.created')}
      onSubmit={(values) => saveRequest(createRequestInput(values))}
      onClose={onClose}
    >
      <div className="grid grid-cols-3 gap-4">
        <TextField
          name="customerName"
          label={t('service.customerName')}
          maxLength={MAX_NAME_LENGTH}
        />
        <PhoneField name="customerPhone" label={t('general.phone')} />
        <PhoneField
          isOptional
          name="backupPhone"
          label={t('service.backupPhone')}
          placeholder={t('service.form.optional')}
        />
        <SelectField
          name="regionId"
          label={t('general.region')}
          options={restrictFrozenOptions('regionId', regionOptions)}
        />
        <div className="col-span-2">
          <TextField name="address" label={t('service.address')} maxLength={MAX_NOTE_LENGTH} />
        </div>
      </div>
      <LocationField />
      <TextAreaField
        name="problem"
        rows={2}
        label={t('service.problem')}
        hint={t('service.form.problemHint')}
        maxLength={MAX_NOTE_LENGTH}
      />
      <div className="grid grid-cols-3 gap-4">
        <SelectField
          isOptional
          name="productId"
          label={t('service.model')}
          options={productOptions}
        />
        <IntegerField name="feeUzs" label={t('service.form.fee')} readOnly={isTaken} />
        <SelectField
          name="feePayer"
          label={t('service.feePayer')}
          options={restrictFrozenOptions(
            'feePayer',
            createOptions(t('feePayer', { returnObjects: true })),
          )}
        />
      </div>
    </FormDialog>
  );
}
