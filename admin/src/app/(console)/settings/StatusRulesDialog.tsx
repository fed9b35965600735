import { MAX_BONUS_PCT, MAX_STATUS_THRESHOLD } from '@mohir-usta/common/limits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StatusRule } from '@/api/generated/types.gen';
import { useUpdateStatusRules } from '@/api/statusRules';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { IntegerField } from '@/components/form/IntegerField';

export function StatusRulesDialog({
  rules,
  onClose,
}: {
  rules: StatusRule[];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateStatusRules();
  const form = useForm({ defaultValues: { items: rules } });
  return (
    <FormDialog
      form={form}
      title={t('statusRules.edit')}
      text={t('statusRules.editText')}
      successText={t('statusRules.saved')}
      onSubmit={({ items }) => update.mutateAsync(items)}
      onClose={onClose}
    >
      {rules.map((rule, index) => {
        const level = t(`statusLevel.${rule.level}`);
        return (
          <div key={rule.level} className="grid grid-cols-2 gap-4">
            <IntegerField
              name={`items.${index}.minConfirmed`}
              label={t('statusRules.minConfirmed', { level })}
              max={MAX_STATUS_THRESHOLD}
              readOnly={rule.level === 'bronze'}
            />
            <IntegerField
              name={`items.${index}.bonusMultiplierPct`}
              label={t('statusRules.bonusPct', { level })}
              max={MAX_BONUS_PCT}
            />
          </div>
        );
      })}
    </FormDialog>
  );
}
