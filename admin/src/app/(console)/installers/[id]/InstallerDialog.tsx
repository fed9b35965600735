import { formatPhone } from '@mohir-usta/common/phone';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InstallerDetail } from '@/api/generated/types.gen';
import { useUpdateInstaller } from '@/api/installers';
import { useRegionOptions } from '@/api/regions';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { PhoneField } from '@/components/form/PhoneField';
import { SelectField } from '@/components/form/SelectField';

export function InstallerDialog({
  installer,
  onClose,
}: {
  installer: InstallerDetail;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const regionOptions = useRegionOptions();
  const update = useUpdateInstaller(installer.id);
  const form = useForm({
    defaultValues: { phone: formatPhone(installer.phone), regionId: installer.regionId },
  });
  return (
    <FormDialog
      form={form}
      title={t('installers.edit.title')}
      text={installer.fullName}
      successText={t('installers.edit.done')}
      onSubmit={update.mutateAsync}
      onClose={onClose}
    >
      <PhoneField name="phone" label={t('general.phone')} hint={t('installers.edit.phoneHint')} />
      <SelectField name="regionId" label={t('general.region')} options={regionOptions} />
    </FormDialog>
  );
}
