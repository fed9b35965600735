import type { ReactNode } from 'react';
import type { AuditAction } from '@/api/generated/types.gen';
import { useAllProducts } from '@/api/products';
import { useRegionOptions } from '@/api/regions';
import { formatAuditValue } from './formatAuditValue';
import { ImageLink } from './ImageLink';
import type { AuditField } from './listChanges';

function RegionName({ regionId }: { regionId: unknown }): ReactNode {
  return useRegionOptions().find(({ value }) => value === regionId)?.label;
}

function ModelNames({ productIds }: { productIds: unknown[] }): ReactNode {
  const { data: products = [] } = useAllProducts();
  return products
    .filter(({ id }) => productIds.includes(id))
    .map(({ modelName }) => modelName)
    .join(', ');
}

interface AuditValueProps {
  action: AuditAction;
  field: AuditField;
  value: unknown;
}

export function AuditValue({ action, field, value }: AuditValueProps): ReactNode {
  if (value === null || value === '') return '—';
  switch (field) {
    case 'regionId':
      return <RegionName regionId={value} />;
    case 'productId':
    case 'productIds':
      return <ModelNames productIds={[value].flat()} />;
    case 'imageId':
      return <ImageLink fileId={String(value)} />;
    default:
      return formatAuditValue(action, field, value);
  }
}
