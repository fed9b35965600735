import { formatCoordinates, parseCoordinates } from '@mohir-usta/common/coordinates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { RequestFormValues } from './requestFormValues';

export function LocationField(): ReactNode {
  const { t } = useTranslation();
  const coordinates = parseCoordinates(
    useWatch<RequestFormValues, 'location'>({ name: 'location' }),
  );
  return (
    <TextField
      name="location"
      label={t('service.form.location')}
      placeholder="41.2995, 69.2401"
      hint={
        coordinates
          ? t('service.form.locationFound', { coordinates: formatCoordinates(coordinates) })
          : t('service.form.locationHint')
      }
      validate={(text) => parseCoordinates(text) !== null || t('service.form.locationInvalid')}
    />
  );
}
