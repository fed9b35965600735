import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRegions } from '../../api/regions';
import { SelectField } from '../../components/form/SelectField';
import type { FormBinding } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';

export function RegionField<Values extends FieldValues>(binding: FormBinding<Values>): ReactNode {
  const { t } = useTranslation();
  const regionsQuery = useRegions();
  const { field, fieldState } = useController({
    ...binding,
    rules: { required: t('auth.regionRequired') },
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRegion(regionId: string): void {
    field.onChange(regionId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('auth.region')}
        placeholder={t('auth.regionPlaceholder')}
        valueText={regionsQuery.data?.find((region) => region.id === field.value)?.nameUz}
        errorText={fieldState.error?.message}
        leading={<Icon name="place" color="textSecondary" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('auth.regionPlaceholder')} onClose={() => setIsSheetOpen(false)}>
          <QueryContent query={regionsQuery}>
            {(regions) => (
              <RowGroup>
                {regions.map(({ id, nameUz }) => (
                  <OptionRow
                    key={id}
                    title={nameUz}
                    isSelected={id === field.value}
                    onSelect={() => selectRegion(id)}
                  />
                ))}
              </RowGroup>
            )}
          </QueryContent>
        </Sheet>
      )}
    </>
  );
}
