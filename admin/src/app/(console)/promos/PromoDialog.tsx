import { formatDate, getTashkentDay } from '@mohir-usta/common/dates';
import { MAX_BONUS_PCT, MAX_NAME_LENGTH } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Promo, PromoInput } from '@/api/generated/types.gen';
import { useSavePromo } from '@/api/promos';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { IntegerField } from '@/components/form/IntegerField';
import { TextField } from '@/components/form/TextField';
import { PromoProductsField } from './PromoProductsField';

function createDefaultValues(promo: Promo | undefined): Partial<PromoInput> {
  if (!promo)
    return { title: '', productIds: [], startsAt: getTashkentDay(Date.now()), endsAt: '' };
  return {
    ...promo,
    startsAt: getTashkentDay(promo.startsAt),
    endsAt: getTashkentDay(promo.endsAt),
  };
}

/** The browser orders day and month by its own language, so a hint repeats the day in words. */
function formatTypedDay(day: string): string {
  return /^\d{4}-/.test(day) ? formatDate(day) : '';
}

export function PromoDialog({ promo, onClose }: { promo?: Promo; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: savePromo } = useSavePromo(promo?.id);
  const form = useForm<PromoInput>({ defaultValues: createDefaultValues(promo) });
  const [startsAt, endsAt] = useWatch({ control: form.control, name: ['startsAt', 'endsAt'] });
  return (
    <FormDialog
      form={form}
      width="medium"
      title={t(promo ? 'promos.editTitle' : 'promos.add')}
      successText={t('promos.saved')}
      onSubmit={savePromo}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-4">
        <TextField name="title" label={t('promos.name')} maxLength={MAX_NAME_LENGTH} />
        <IntegerField name="extraPct" label={t('promos.extraPct')} min={1} max={MAX_BONUS_PCT} />
        <TextField
          name="startsAt"
          type="date"
          label={t('promos.startsAt')}
          hint={formatTypedDay(startsAt)}
        />
        <TextField
          name="endsAt"
          type="date"
          label={t('promos.endsAt')}
          hint={endsAt && t('promos.endsAtHint', { day: formatTypedDay(endsAt) })}
          validate={(day) => day >= form.getValues('startsAt') || t('promos.endBeforeStart')}
        />
      </div>
      <PromoProductsField />
    </FormDialog>
  );
}
